import type { CalendarDate } from '@/types/primitives';

import { addCalendarMonths } from './calendar';
import { isExpired } from './expiry';
import type { Formatter } from './formatter';
import type { WaterAndEnergy } from './needs';
import { convertStockToRunway, sumStock, type CountedItem, type Runway } from './runway';

const FORECAST_MONTHS = 12;

/** A fall in the runway. `runway` applies from the day after `expiresOn`. */
interface ForecastDrop {
  expiresOn: CalendarDate;
  runway: Runway;
}

/** The runway from `startDate` to `endDate` when nothing is added or used. */
export interface Forecast {
  startDate: CalendarDate;
  endDate: CalendarDate;
  startRunway: Runway;
  endRunway: Runway;
  /** In date order. */
  drops: ForecastDrop[];
}

/** The items that count on `startDate` but not on `endDate`, by expiry date, latest first. */
function groupByExpiryDate(
  supplies: readonly CountedItem[],
  startDate: CalendarDate,
  endDate: CalendarDate,
): [CalendarDate, CountedItem[]][] {
  const itemsByDate = new Map<CalendarDate, CountedItem[]>();
  for (const item of supplies) {
    if (item.expiresOn === null || isExpired(item, startDate) || !isExpired(item, endDate))
      continue;
    const items = itemsByDate.get(item.expiresOn);
    if (items) items.push(item);
    else itemsByDate.set(item.expiresOn, [item]);
  }
  return [...itemsByDate].sort(([first], [second]) => (first < second ? 1 : -1));
}

export function calculateForecast(
  dailyNeeds: WaterAndEnergy,
  supplies: readonly CountedItem[],
  today: CalendarDate,
): Forecast {
  const endDate = addCalendarMonths(today, FORECAST_MONTHS);
  // Adds backward from endDate: subtracting forward would leave floating-point error at zero.
  const stock = sumStock(supplies, endDate);
  const endRunway = convertStockToRunway(stock, dailyNeeds);
  const drops: ForecastDrop[] = [];
  let runway = endRunway;

  for (const [expiresOn, items] of groupByExpiryDate(supplies, today, endDate)) {
    const expiringStock = sumStock(items, today);
    stock.liters += expiringStock.liters;
    stock.kcal += expiringStock.kcal;
    const earlierRunway = convertStockToRunway(stock, dailyNeeds);
    if (earlierRunway.waterDays > runway.waterDays || earlierRunway.foodDays > runway.foodDays) {
      drops.push({ expiresOn, runway });
    }
    runway = earlierRunway;
  }
  return { startDate: today, endDate, startRunway: runway, endRunway, drops: drops.reverse() };
}

export function isForecastEmpty({ startRunway }: Forecast): boolean {
  return startRunway.waterDays === 0 && startRunway.foodDays === 0;
}

/** "Water drops to 3.0 days after January 23." */
export function describeFirstDrop(forecast: Forecast, formatter: Formatter): string {
  if (isForecastEmpty(forecast)) {
    return 'Once you log some water or food, you will see here how it holds up over the next year.';
  }
  const [drop] = forecast.drops;
  if (!drop) return `Your water and food hold steady for ${FORECAST_MONTHS} months.`;

  const water = formatter.formatDays(drop.runway.waterDays);
  const food = formatter.formatDays(drop.runway.foodDays);
  const isThisYear = drop.expiresOn.slice(0, 4) === forecast.startDate.slice(0, 4);
  const date = isThisYear
    ? formatter.formatMonthDay(drop.expiresOn)
    : formatter.formatDate(drop.expiresOn);
  if (drop.runway.foodDays === forecast.startRunway.foodDays) {
    return `Water drops to ${water} after ${date}.`;
  }
  if (drop.runway.waterDays === forecast.startRunway.waterDays) {
    return `Food drops to ${food} after ${date}.`;
  }
  return `Water drops to ${water} and food to ${food} after ${date}.`;
}

/** The text equivalent of the chart: the days of water and food at each of `monthOffsets`. */
export function describeForecast(
  { startDate, startRunway, drops }: Forecast,
  monthOffsets: readonly number[],
  { formatDays }: Formatter,
): string {
  return monthOffsets
    .map((monthOffset) => {
      const date = addCalendarMonths(startDate, monthOffset);
      const runway = drops.filter((drop) => isExpired(drop, date)).at(-1)?.runway ?? startRunway;
      const time = monthOffset === 0 ? 'Now' : `In ${monthOffset} months`;
      return `${time}: ${formatDays(runway.waterDays)} of water, ${formatDays(runway.foodDays)} of food.`;
    })
    .join(' ');
}
