import { buildFoodItem, TODAY } from '../../test/support/builders';
import { countExpiries, describeExpiry } from './expiry';

it.each([
  ['2027-01-10', 1, { expiredCount: 1, expiringCount: 0 }],
  ['2027-01-11', 1, { expiredCount: 0, expiringCount: 1 }],
  ['2027-02-10', 1, { expiredCount: 0, expiringCount: 1 }],
  ['2027-02-11', 1, { expiredCount: 0, expiringCount: 0 }],
  ['2027-01-20', 0, { expiredCount: 0, expiringCount: 0 }],
  [null, 1, { expiredCount: 0, expiringCount: 0 }],
])('counts expiresOn %p with quantity %p as %j', (expiresOn, quantity, expected) => {
  expect(countExpiries([buildFoodItem({ expiresOn, quantity })], TODAY)).toEqual(expected);
});

it.each([
  ['2027-01-10', 'Expired'],
  ['2027-01-11', 'Expires today'],
  ['2027-01-12', 'Expires tomorrow'],
  ['2027-01-23', 'Expires in 12 days'],
])('describes %s as %p', (expiresOn, expected) => {
  expect(describeExpiry(expiresOn, TODAY)).toBe(expected);
});
