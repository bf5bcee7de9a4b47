import * as fc from 'fast-check';

import { LABEL_HEIGHT, layOutForecast, PLOT_HEIGHT } from './forecastLayout';

const days = fc.oneof(fc.nat(150), fc.nat(9000)).map((value) => value / 10);
const layout = fc.record({ waterDays: days, foodDays: days }).map((runway) =>
  layOutForecast(
    {
      startDate: '2027-01-11',
      endDate: '2028-01-11',
      startRunway: runway,
      endRunway: runway,
      drops: [],
    },
    240,
  ),
);

it('keeps the two series labels apart', () => {
  fc.assert(
    fc.property(layout, ({ water, food }) => Math.abs(water.labelY - food.labelY) >= LABEL_HEIGHT),
  );
});

it('keeps the series labels inside the plot', () => {
  fc.assert(
    fc.property(layout, ({ water, food }) =>
      [water, food].every(({ labelY }) => labelY >= 0 && labelY <= PLOT_HEIGHT),
    ),
  );
});

it('keeps the tick labels apart', () => {
  fc.assert(
    fc.property(layout, ({ ticks }) =>
      ticks.slice(1).every(({ y }, index) => ticks[index].y - y >= LABEL_HEIGHT),
    ),
  );
});

it('steps down on the day after an expiry', () => {
  const endRunway = { waterDays: 7, foodDays: 0 };
  const forecast = {
    startDate: '2027-01-11',
    endDate: '2028-01-11',
    startRunway: { waterDays: 14, foodDays: 0 },
    endRunway,
    drops: [{ expiresOn: '2027-01-20', runway: endRunway }],
  };

  expect(layOutForecast(forecast, 365).water.path).toBe('M0 0H10.0V64H365');
});
