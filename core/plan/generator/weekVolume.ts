import sumBy from 'lodash/sumBy';
import { DAYS_PER_WEEK } from '@/core/calendar/calendarDate';
import { RECENT_DAY_COUNT } from '@/core/plan/recentTraining';
import { getSafeRunLimitM } from '@/core/plan/runLimits';
import { isFullWeek, isTrainingRun } from '@/core/plan/sessionKinds';
import { createTrialWorkout } from './fixedWorkouts';
import { type Runner } from './runner';
import { getLongestRunM, type ScheduledWorkout, sumDistanceM } from './sizedWorkout';
import { isDoneDay, isPlannableDay } from './timeline';
import { type WeekContext } from './weekContext';
import { type TrainingDay } from './weekDays';

// Stage 3: a week's distance, from its outline and the limits that the earlier weeks set.

interface VolumeContext extends WeekContext {
  days: TrainingDay[];
  earlierWeeks: ScheduledWorkout[][];
}

export interface WeekVolume {
  /** The distance to distribute among the week's sessions, without the race. */
  totalM: number;
  longRunM: number;
  /** No training run of the week may be longer. */
  runLimitM: number;
}

/** The long run's largest fraction of a week, by `daysPerWeek`. */
const MAX_LONG_RUN_FRACTIONS: Record<number, number> = { 3: 0.55, 4: 0.5, 5: 0.45, 6: 0.4 };

const MAX_WEEK_GROWTH_FRACTION = 0.15;
const MAX_WEEK_GROWTH_M = 3000;
const CUTBACK_FRACTION = 0.8;

/** In the taper the long run shrinks more than the week does, by this factor. */
const TAPER_LONG_RUN_FACTOR = 0.9;

/** A midweek run lasts `baseDurationS` plus a fraction of the long run. */
const MIDWEEK_RUN = { baseDurationS: 30 * 60, longRunFraction: 0.18 };

/** The average midweek run's largest fraction of the long run, by `daysPerWeek`. */
const MAX_MIDWEEK_RUN_FRACTIONS: Record<number, number> = { 3: 0.75, 4: 0.72, 5: 0.66, 6: 0.6 };

/** Compensates for rounding the midweek runs down, which would otherwise limit the long run. */
const ROUNDING_MARGIN_M = 500;

/** Returns the longest long run that the week's other sessions, of `otherRunsM` in all, allow. */
export function getBalancedLongRunM({ goal }: Runner, otherRunsM: number): number {
  const fraction = MAX_LONG_RUN_FRACTIONS[goal.daysPerWeek];
  return (otherRunsM * fraction) / (1 - fraction);
}

function getMidweekRunM({ goal, speedsMps, minRunM }: Runner, longRunM: number): number {
  const typicalM = Math.min(
    MIDWEEK_RUN.baseDurationS * speedsMps.easy + longRunM * MIDWEEK_RUN.longRunFraction,
    longRunM * MAX_MIDWEEK_RUN_FRACTIONS[goal.daysPerWeek],
  );
  const minWeekM = longRunM / MAX_LONG_RUN_FRACTIONS[goal.daysPerWeek] + ROUNDING_MARGIN_M;
  return Math.max(typicalM, (minWeekM - longRunM) / (goal.daysPerWeek - 1), minRunM);
}

/** Returns the distance of a week that is built around a long run of `longRunM`. */
function getLoadingWeekM(context: VolumeContext, longRunM: number): number {
  const midweekRunM = getMidweekRunM(context.runner, longRunM);
  return sumBy(context.days, ({ kind }) => {
    if (kind === 'trial') return Math.max(createTrialWorkout(context).distanceM, midweekRunM);
    return kind === 'long' || kind === 'race' ? longRunM : midweekRunM;
  });
}

function getRunLimitM({ runner, week, timeline, earlierWeeks }: VolumeContext): number {
  // The window of the week's last day holds the fewest runs, so its limit is safe on every day.
  const windowDayIndex = week.lastDayIndex - RECENT_DAY_COUNT + 1;
  const recentWorkouts = earlierWeeks
    .slice(-Math.ceil(RECENT_DAY_COUNT / DAYS_PER_WEEK))
    .flat()
    .filter(({ dayIndex }) => dayIndex >= windowDayIndex && isPlannableDay(timeline, dayIndex));
  const beforePlanM = windowDayIndex <= timeline.firstDayIndex ? runner.longestRecentRunM : 0;
  const longestM = Math.max(getLongestRunM(recentWorkouts), beforePlanM);
  return Math.min(getSafeRunLimitM(longestM), runner.maxRunM);
}

function getWeekLimitM({ runner, timeline, earlierWeeks }: VolumeContext): number {
  const fullWeeks = earlierWeeks
    .map((week) =>
      week.filter(
        ({ dayIndex }) => isPlannableDay(timeline, dayIndex) || isDoneDay(timeline, dayIndex),
      ),
    )
    .filter((week) => isFullWeek(runner.goal, week));
  const distancesM =
    fullWeeks.length > 0 ? fullWeeks.map(sumDistanceM) : runner.earlierWeekDistancesM;
  if (distancesM.length === 0) return Infinity;
  const highestM = Math.max(...distancesM);
  return highestM + Math.max(highestM * MAX_WEEK_GROWTH_FRACTION, MAX_WEEK_GROWTH_M);
}

function getLoadingVolume(context: VolumeContext): WeekVolume {
  const { runner, week } = context;
  const runLimitM = getRunLimitM(context);
  const weekLimitM = getWeekLimitM(context);
  // When the week's limit applies, the midweek runs shrink before the long run does.
  const longRunM = Math.min(
    week.longRunM,
    runLimitM,
    (weekLimitM - ROUNDING_MARGIN_M) * MAX_LONG_RUN_FRACTIONS[runner.goal.daysPerWeek],
  );
  return { totalM: Math.min(getLoadingWeekM(context, longRunM), weekLimitM), longRunM, runLimitM };
}

/** A plan that is rebuilt in the taper has no earlier weeks, and tapers from a loading week. */
function getPeakVolume(context: VolumeContext): WeekVolume {
  const { earlierWeeks } = context;
  const volume = getLoadingVolume(context);
  if (context.timeline.spans[0].phase === 'taper') return volume;
  return {
    ...volume,
    totalM: Math.max(...earlierWeeks.map((week) => sumDistanceM(week.filter(isTrainingRun)))),
    longRunM: getLongestRunM(earlierWeeks.flat()),
  };
}

export function getWeekVolume(context: VolumeContext): WeekVolume {
  const { load } = context.week;
  if (load.type === 'taper') {
    const { totalM, longRunM, runLimitM } = getPeakVolume(context);
    // Race week has no long run, so there `longRunM` only bounds the other sessions.
    const longRunFraction = load.isRaceWeek ? 1 : load.fraction * TAPER_LONG_RUN_FACTOR;
    return { totalM: totalM * load.fraction, longRunM: longRunM * longRunFraction, runLimitM };
  }
  const previousWeek = context.earlierWeeks.at(-1);
  if (load.type === 'cutback' && previousWeek) {
    return {
      totalM: sumDistanceM(previousWeek) * CUTBACK_FRACTION,
      longRunM: getLongestRunM(previousWeek) * CUTBACK_FRACTION,
      runLimitM: getRunLimitM(context),
    };
  }
  return getLoadingVolume(context);
}
