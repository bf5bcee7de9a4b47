import { FOOD_GUIDANCE } from '@/content/foodSafety';

import { searchFoodGuidance } from './foodGuidanceSearch';

const searchNames = (query) => searchFoodGuidance(FOOD_GUIDANCE, query).map((row) => row.name);

it('returns every row for a blank query', () => {
  expect(searchFoodGuidance(FOOD_GUIDANCE, '  ')).toEqual(FOOD_GUIDANCE);
});

it.each([
  ['the start of a word', 'yog', 'Yogurt'],
  ['an alias', 'brie', 'Soft cheese'],
  ['other case and accents', 'PÍZZA', 'Pizza'],
  ['a plural', 'yogurts', 'Yogurt'],
  ['words in any order', 'cheese hard', 'Hard cheese'],
])('matches %s', (_description, query, expectedName) => {
  expect(searchNames(query)).toContain(expectedName);
});

it('does not match inside a word', () => {
  expect(searchNames('ice')).toEqual(['Ice cream']);
});

it('does not match a food that only the detail names', () => {
  expect(searchNames('fruit juice')).not.toContain('Opened vegetable juice');
});
