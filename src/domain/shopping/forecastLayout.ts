import { countDaysBetween } from '../calendar';
import type { Forecast } from '../forecast';

export const PLOT_HEIGHT = 128;
export const LABEL_HEIGHT = 14;

/** The ticks of each vertical scale, at least `LABEL_HEIGHT` apart. The last is the maximum. */
const LARGEST_SCALE = [0, 90, 180, 360] as const;
const SCALES = [
  [0, 3, 7, 14],
  [0, 7, 14, 30],
  [0, 14, 30, 60],
  [0, 30, 60, 120],
  LARGEST_SCALE,
] as const;

interface SeriesLayout {
  /** The SVG path of the step line. */
  path: string;
  /** The vertical center of the label at the end of the line. */
  labelY: number;
}

/** Coordinates from the top left corner of the plot. */
export interface ForecastLayout {
  ticks: { label: string; y: number }[];
  water: SeriesLayout;
  food: SeriesLayout;
}

/** Moves two label centers apart until they are `LABEL_HEIGHT` apart, inside the plot. */
function separateLabels(upperY: number, lowerY: number): [number, number] {
  if (lowerY - upperY >= LABEL_HEIGHT) return [upperY, lowerY];
  const centeredY = (upperY + lowerY - LABEL_HEIGHT) / 2;
  const topY = Math.min(Math.max(centeredY, 0), PLOT_HEIGHT - LABEL_HEIGHT);
  return [topY, topY + LABEL_HEIGHT];
}

export function layOutForecast(forecast: Forecast, plotWidth: number): ForecastLayout {
  const { startDate, endDate, startRunway, endRunway, drops } = forecast;
  const peakDays = Math.max(startRunway.waterDays, startRunway.foodDays);
  const scale = SCALES.find((ticks) => peakDays <= ticks[3]) ?? LARGEST_SCALE;
  const maxDays = scale[3];
  const dayWidth = plotWidth / countDaysBetween(startDate, endDate);
  const getY = (days: number): number =>
    Math.round(PLOT_HEIGHT * (1 - Math.min(days / maxDays, 1)));

  const steps = drops.map(({ expiresOn, runway }) => ({
    x: (countDaysBetween(startDate, expiresOn) + 1) * dayWidth,
    runway,
  }));
  const buildPath = (series: 'waterDays' | 'foodDays'): string =>
    [
      `M0 ${getY(startRunway[series])}`,
      ...steps.map(({ x, runway }) => `H${x.toFixed(1)}V${getY(runway[series])}`),
      `H${plotWidth}`,
    ].join('');

  const waterY = getY(endRunway.waterDays);
  const foodY = getY(endRunway.foodDays);
  const [upperY, lowerY] = separateLabels(Math.min(waterY, foodY), Math.max(waterY, foodY));
  const isWaterAbove = waterY < foodY;

  return {
    ticks: scale.map((days) => ({
      label: days === maxDays && peakDays > maxDays ? `${days}+` : String(days),
      y: getY(days),
    })),
    water: { path: buildPath('waterDays'), labelY: isWaterAbove ? upperY : lowerY },
    food: { path: buildPath('foodDays'), labelY: isWaterAbove ? lowerY : upperY },
  };
}
