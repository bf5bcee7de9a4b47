import * as fc from 'fast-check';

import { buildFoodItem, buildHousehold, buildWaterItem, TODAY } from '../../test/support/builders';
import { addCalendarDays } from './calendar';
import { calculateForecast, describeFirstDrop, describeForecast } from './forecast';
import { createFormatter } from './formatter';
import { calculateDailyNeeds } from './needs';
import { calculateRunway } from './runway';

const household = buildHousehold();
const formatter = createFormatter('en-US', 'metric');

function buildForecast(supplies) {
  return calculateForecast(calculateDailyNeeds(household), supplies, TODAY);
}

it('equals the runway on every day of the next 12 months', () => {
  const item = fc.record({
    quantity: fc.nat(400).map((value) => value / 10),
    litersPerUnit: fc.option(fc.constantFrom(0.7, 1.5, 3.785411784)),
    kcalPerUnit: fc.option(fc.nat(4000)),
    expiresOn: fc.option(
      fc.integer({ min: -10, max: 400 }).map((dayCount) => addCalendarDays(TODAY, dayCount)),
    ),
  });

  fc.assert(
    fc.property(fc.array(item, { maxLength: 30 }), fc.nat(365), (supplies, dayCount) => {
      const date = addCalendarDays(TODAY, dayCount);
      const { startRunway, drops } = buildForecast(supplies);

      const runway = drops.findLast(({ expiresOn }) => expiresOn < date)?.runway ?? startRunway;

      expect(runway).toEqual(calculateRunway(household, supplies, date));
    }),
  );
});

describe('describeFirstDrop', () => {
  const lastingWater = buildWaterItem({ quantity: 33 });
  const expiringWater = buildWaterItem({ quantity: 11, expiresOn: '2027-01-23' });
  const expiringFood = buildFoodItem({ quantity: 27, expiresOn: '2027-01-23' });
  const nextYearWater = buildWaterItem({ quantity: 11, expiresOn: '2028-01-05' });
  const negligibleWater = buildWaterItem({ quantity: 0.1, expiresOn: '2027-01-12' });

  it.each([
    [[lastingWater, expiringWater], 'Water drops to 3.0 days after January 23.'],
    [[lastingWater, expiringFood], 'Food drops to 0.0 days after January 23.'],
    [
      [lastingWater, expiringWater, expiringFood],
      'Water drops to 3.0 days and food to 0.0 days after January 23.',
    ],
    [[lastingWater, nextYearWater], 'Water drops to 3.0 days after January 5, 2028.'],
    [[lastingWater, negligibleWater], 'Your water and food hold steady for 12 months.'],
    [[], 'Once you log some water or food, you will see here how it holds up over the next year.'],
  ])('describes case %#', (supplies, expected) => {
    expect(describeFirstDrop(buildForecast(supplies), formatter)).toBe(expected);
  });
});

it('states the runway at each month offset', () => {
  const forecast = buildForecast([buildWaterItem({ quantity: 44, expiresOn: '2027-03-01' })]);

  expect(describeForecast(forecast, [0, 3], formatter)).toBe(
    'Now: 4.0 days of water, 0.0 days of food. In 3 months: 0.0 days of water, 0.0 days of food.',
  );
});
