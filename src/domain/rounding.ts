/** Far above the error of summing doubles, and far below any difference that a user can type. */
const RELATIVE_TOLERANCE = 1e-12;
const ABSOLUTE_TOLERANCE = 1e-10;

function getTolerance(value: number): number {
  return ABSOLUTE_TOLERANCE + Math.abs(value) * RELATIVE_TOLERANCE;
}

/** Floors as exact decimal arithmetic would: 2.0999999999999996 gives 2.1 at one decimal. */
export function floorTo(value: number, decimalCount = 0): number {
  const scale = 10 ** decimalCount;
  return Math.floor(value * scale + getTolerance(value * scale)) / scale;
}

export function ceilTo(value: number, decimalCount = 0): number {
  // Subtracting from 0 avoids the -0 that negation gives.
  return 0 - floorTo(-value, decimalCount);
}

/** Rounds half up. */
export function roundTo(value: number, decimalCount = 0): number {
  return floorTo(value + 0.5 / 10 ** decimalCount, decimalCount);
}
