import { createFormatter } from '../formatter';
import { describeReminder } from './reminderText';

const formatter = createFormatter('en-US', 'metric');

function getBody(kind, date, expiryDates = []) {
  const expiries = expiryDates.map((expiresOn, itemId) => ({ itemId, expiresOn }));
  return describeReminder({ kind, date, expiries }, formatter).body;
}

it.each([
  [['2027-03-30'], '1 item expires on March 30.'],
  [['2027-03-30', '2027-03-30'], '2 items expire on March 30.'],
  [['2027-03-10', '2027-03-30'], '2 items expire by March 30.'],
  [
    ['2027-03-30', '2027-03-31', '2027-04-02'],
    '1 item expires on March 30, and 2 more soon after.',
  ],
  [['2027-02-27'], '1 item expired on February 27.'],
])('describes the expiries %j on 28 February', (expiryDates, expected) => {
  expect(getBody('expiry', '2027-02-28', expiryDates)).toBe(expected);
});

it('adds the expiries to a digest prompt', () => {
  expect(getBody('digest', '2027-02-28', ['2027-03-30', '2027-04-05'])).toMatch(
    /Also, 2 items expire by April 5\.$/,
  );
});

it('changes the nudge from one week to the next', () => {
  expect(getBody('nudge', '2027-01-18')).not.toBe(getBody('nudge', '2027-01-25'));
});
