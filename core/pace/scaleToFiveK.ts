import { RACE_DISTANCES_M } from './racePace';
import { fiveKSecondsSchema } from './schema';

/** A run in this range is close enough to 5 km to be scaled linearly. */
export const FIVE_K_RUN_RANGE_KM = { minKm: 4.9, maxKm: 5.3 };

/** Returns the time for 5 km at the run's pace, or null when it is outside 15:00-60:00. */
export function scaleToFiveKSeconds(run: { distanceM: number; durationS: number }): number | null {
  const fiveKSeconds = Math.round((run.durationS * RACE_DISTANCES_M['5k']) / run.distanceM);
  return fiveKSecondsSchema.safeParse(fiveKSeconds).data ?? null;
}
