import { getNextSort, moveRow } from './ordering';

const rows = [
  { id: 1, sort: 0 },
  { id: 2, sort: 1 },
  { id: 3, sort: 2 },
];

it('changes only the two rows that swap positions', () => {
  expect(moveRow(rows, 3, 'up')).toEqual([
    { id: 3, sort: 1 },
    { id: 2, sort: 2 },
  ]);
});

it.each([
  [1, 'up'],
  [3, 'down'],
  [99, 'down'],
])('changes nothing when row %p cannot move %s', (id, direction) => {
  expect(moveRow(rows, id, direction)).toEqual([]);
});

it('appends after the highest sort value', () => {
  expect(getNextSort([{ id: 1, sort: 7 }])).toBe(8);
});
