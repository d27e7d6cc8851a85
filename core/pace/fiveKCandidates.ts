import { addMonths, type CalendarDate } from '@/core/calendar/calendarDate';
import { getLocalDate } from '@/core/calendar/timestamp';
import { type RunSummary } from '@/core/runs/schema';
import { RACE_DISTANCES_M } from './racePace';
import { fiveKSecondsSchema } from './schema';

/** A run in this range is close enough to 5 km to be scaled linearly. */
export const FIVE_K_RUN_RANGE_KM = { minKm: 4.9, maxKm: 5.3 };

/** An older run says little about the runner's present fitness. */
const MAX_AGE_MONTHS = 6;

interface FiveKCandidate<Run> {
  run: Run;
  date: CalendarDate;
  /** The time for exactly 5 km at the run's pace. */
  fiveKSeconds: number;
}

/** Returns the recent `runs` that scale to a valid 5K time. */
export function listFiveKCandidates<
  Run extends Pick<RunSummary, 'start' | 'distanceM' | 'durationS'>,
>(runs: Run[], today: CalendarDate): FiveKCandidate<Run>[] {
  const firstDate = addMonths(today, -MAX_AGE_MONTHS);
  return runs
    .map((run) => ({
      run,
      date: getLocalDate(run.start),
      fiveKSeconds: Math.round((run.durationS * RACE_DISTANCES_M['5k']) / run.distanceM),
    }))
    .filter(
      ({ date, fiveKSeconds }) =>
        date >= firstDate && fiveKSecondsSchema.safeParse(fiveKSeconds).success,
    );
}
