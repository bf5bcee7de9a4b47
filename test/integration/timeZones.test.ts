import { execFileSync } from 'node:child_process';

describe.each([
  ['America/Los_Angeles', -7],
  ['Europe/Berlin', 2],
  ['Pacific/Auckland', 13],
])('an expiry of 2027-03-31 in %s', (timeZone, utcOffsetHours) => {
  let figures;

  beforeAll(() => {
    const script = require.resolve('../support/printExpiryFigures.ts');
    const env = { ...process.env, TZ: timeZone };
    figures = JSON.parse(
      execFileSync(process.execPath, [require.resolve('tsx/cli'), script], {
        env,
        encoding: 'utf8',
      }),
    );
  });

  it('is evaluated at the UTC offset of that zone', () => {
    expect(figures.utcOffsetHours).toBe(utcOffsetHours);
  });

  it('still counts at 23:59', () => {
    expect(figures.daysAtLastMinute).toBe(4);
  });

  it('stops counting at midnight', () => {
    expect(figures.daysAtMidnight).toBe(0);
  });

  it('is shown as March 31', () => {
    expect(figures.formattedDate).toBe('March 31, 2027');
  });

  it('uses date arithmetic that ignores daylight saving', () => {
    expect(figures.dateAcrossDaylightSaving).toBe('2027-04-09');
  });
});
