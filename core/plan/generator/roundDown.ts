/** Prevents a floating-point error just below a multiple from rounding down a whole increment. */
const TOLERANCE = 1e-9;

/** Returns the largest multiple of `increment` that does not exceed `value`. */
export function roundDown(value: number, increment: number): number {
  return Math.floor(value / increment + TOLERANCE) * increment;
}
