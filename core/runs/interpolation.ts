import { type DistanceSample } from './schema';

/** Returns the time at which the runner passed `distanceM` between two samples. */
export function interpolateElapsedS(
  before: DistanceSample,
  after: DistanceSample,
  distanceM: number,
): number {
  if (after.distanceM === before.distanceM) return before.elapsedS;
  const fraction = (distanceM - before.distanceM) / (after.distanceM - before.distanceM);
  return before.elapsedS + fraction * (after.elapsedS - before.elapsedS);
}

/** Returns the distance that the runner had covered at `elapsedS` between two samples. */
export function interpolateDistanceM(
  before: DistanceSample,
  after: DistanceSample,
  elapsedS: number,
): number {
  if (after.elapsedS === before.elapsedS) return before.distanceM;
  const fraction = (elapsedS - before.elapsedS) / (after.elapsedS - before.elapsedS);
  return before.distanceM + fraction * (after.distanceM - before.distanceM);
}
