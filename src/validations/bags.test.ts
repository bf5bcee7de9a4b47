import { createBagItemFormSchema } from './bags';

const schema = createBagItemFormSchema('en-US');

it('accepts a quantity of 0', () => {
  expect(schema.parse({ name: ' Whistle ', qty: '0' })).toEqual({ name: 'Whistle', qty: 0 });
});

it.each([
  ['', 'Enter a number.'],
  ['-1', 'Enter 0 or more.'],
  ['1.5', 'Enter a whole number.'],
  ['1000001', 'Enter a number up to 1 million.'],
])('refuses the quantity "%s"', (qty, message) => {
  const { error } = schema.safeParse({ name: 'Whistle', qty });

  expect(error.issues).toMatchObject([{ path: ['qty'], message }]);
});
