import { searchCatalog } from './catalogItems';

it.each([
  ['rice white', 'White rice'],
  ['beans baked', 'Baked beans'],
  ['torch', 'Flashlight'],
])('finds %p as %p', (query, expected) => {
  expect(searchCatalog(query).map(({ name }) => name)).toContain(expected);
});
