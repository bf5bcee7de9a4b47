import { appendPrompt, listUnusedPrompts } from './planPrompts';

it('starts an empty plan with the prompt', () => {
  expect(appendPrompt(' ', 'Where we meet')).toBe('Where we meet:\n');
});

it('appends the prompt after existing text', () => {
  expect(appendPrompt('Stay in.\n', 'Where we meet')).toBe('Stay in.\n\nWhere we meet:\n');
});

it('omits a prompt that the plan already has', () => {
  expect(listUnusedPrompts('Where we meet:\nThe oak')).not.toContain('Where we meet');
});
