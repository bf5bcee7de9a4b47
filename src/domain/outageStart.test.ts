import { resolveStartTime } from './outageStart';

const NOW = new Date('2027-01-11T07:00');

describe('resolveStartTime', () => {
  it.each([
    ['2027-01-11', '01:00', '2027-01-11T01:00'],
    ['2027-01-11', '07:00', '2027-01-11T07:00'],
    ['2027-01-11', '07:01', '2027-01-10T07:01'],
    ['2027-01-08', '22:30', '2027-01-08T22:30'],
  ])('resolves day %s and time %s to %s at 07:00', (day, time, expectedStart) => {
    const start = resolveStartTime(
      new Date(`${day}T12:00:45`),
      new Date(`2000-01-01T${time}`),
      NOW,
    );

    expect(start).toEqual(new Date(expectedStart));
  });
});
