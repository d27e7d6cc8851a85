import sumBy from 'lodash/sumBy';
import { getSafeRunLimitM, RECENT_DAY_COUNT } from '@/core/plan/runLimits';
import { isTrainingRun } from '@/core/plan/sessionKinds';
import { createTrialWorkout } from './fixedWorkouts';
import { type Runner } from './runner';
import { getLongestRunM, type SizedWorkout, sumDistanceM } from './sizedWorkout';
import { type TrainingDay } from './weekDays';
import { type WeekOutline } from './weekOutline';

// Stage 3: a week's distance, from its outline and the limits that the earlier weeks set.

export interface ScheduledWorkout extends SizedWorkout {
  dayIndex: number;
}

export interface TrainingHistory {
  /** The first day that is planned. Earlier workouts of its week are sized, but never run. */
  firstDayIndex: number;
  weeks: ScheduledWorkout[][];
}

export interface WeekVolume {
  /** The distance to share among the week's sessions, without the race. */
  totalM: number;
  longRunM: number;
  /** No training run of the week may be longer. */
  runLimitM: number;
}

/** The long run's largest share of a week, by `daysPerWeek`. */
const MAX_LONG_RUN_SHARES: Record<number, number> = { 3: 0.55, 4: 0.5, 5: 0.45, 6: 0.4 };

const MAX_WEEK_GROWTH_SHARE = 0.15;
const MAX_WEEK_GROWTH_M = 3000;
const CUTBACK_SHARE = 0.8;

/** In the taper the long run shrinks more than the week does, by this factor. */
const TAPER_LONG_RUN_FACTOR = 0.9;

/** A midweek run lasts `baseDurationS` plus a share of the long run, up to a larger share of it. */
const MIDWEEK_RUN = { baseDurationS: 25 * 60, longRunShare: 0.2, maxLongRunShare: 0.75 };

/** Covers what rounding takes from the midweek runs, which would otherwise limit the long run. */
const ROUNDING_MARGIN_M = 500;

/** Returns the longest long run that the week's other sessions, of `otherRunsM` in all, allow. */
export function getBalancedLongRunM({ goal }: Runner, otherRunsM: number): number {
  const share = MAX_LONG_RUN_SHARES[goal.daysPerWeek];
  return (otherRunsM * share) / (1 - share);
}

function getMidweekRunM({ goal, speedsMps, minRunM }: Runner, longRunM: number): number {
  const typicalM = Math.min(
    MIDWEEK_RUN.baseDurationS * speedsMps.easy + longRunM * MIDWEEK_RUN.longRunShare,
    longRunM * MIDWEEK_RUN.maxLongRunShare,
  );
  const minWeekM = longRunM / MAX_LONG_RUN_SHARES[goal.daysPerWeek] + ROUNDING_MARGIN_M;
  return Math.max(typicalM, (minWeekM - longRunM) / (goal.daysPerWeek - 1), minRunM);
}

function getLoadingWeekM(runner: Runner, days: TrainingDay[], longRunM: number): number {
  const midweekRunM = getMidweekRunM(runner, longRunM);
  return sumBy(days, ({ kind }) => {
    if (kind === 'trial') return Math.max(createTrialWorkout(runner).distanceM, midweekRunM);
    return kind === 'long' || kind === 'race' ? longRunM : midweekRunM;
  });
}

function getRunLimitM(runner: Runner, week: WeekOutline, history: TrainingHistory): number {
  // The window of the week's last day is the narrowest, so its limit is safe on every day.
  const windowDayIndex = week.lastDayIndex - RECENT_DAY_COUNT + 1;
  const recentWorkouts = history.weeks
    .slice(-4)
    .flat()
    .filter(({ dayIndex }) => dayIndex >= Math.max(windowDayIndex, history.firstDayIndex));
  const beforePlanM = windowDayIndex <= history.firstDayIndex ? runner.longestRecentRunM : 0;
  const longestM = Math.max(getLongestRunM(recentWorkouts), beforePlanM);
  return Math.min(getSafeRunLimitM(longestM), runner.maxRunM);
}

function getWeekLimitM({ goal }: Runner, { weeks }: TrainingHistory): number {
  const fullWeeks = weeks.filter(
    (week) => week.length === goal.daysPerWeek && week.some(({ kind }) => kind === 'long'),
  );
  if (fullWeeks.length === 0) return Infinity;
  const highestM = Math.max(...fullWeeks.map(sumDistanceM));
  return highestM + Math.max(highestM * MAX_WEEK_GROWTH_SHARE, MAX_WEEK_GROWTH_M);
}

export function getWeekVolume(
  runner: Runner,
  week: WeekOutline,
  days: TrainingDay[],
  history: TrainingHistory,
): WeekVolume {
  const runLimitM = getRunLimitM(runner, week, history);
  const longRunM = Math.min(week.longRunM, runLimitM);
  const loadingWeekM = getLoadingWeekM(runner, days, longRunM);
  const previousWeek = history.weeks.at(-1);

  if (week.load.type === 'taper') {
    const weeksM = history.weeks.map((workouts) => sumDistanceM(workouts.filter(isTrainingRun)));
    const highestM = previousWeek ? Math.max(...weeksM) : loadingWeekM;
    const longestM = previousWeek ? getLongestRunM(history.weeks.flat()) : longRunM;
    return {
      totalM: highestM * week.load.share,
      longRunM: longestM * (week.load.isRaceWeek ? 1 : week.load.share * TAPER_LONG_RUN_FACTOR),
      runLimitM,
    };
  }
  if (week.load.type === 'cutback' && previousWeek) {
    return {
      totalM: sumDistanceM(previousWeek) * CUTBACK_SHARE,
      longRunM: getLongestRunM(previousWeek) * CUTBACK_SHARE,
      runLimitM,
    };
  }
  const totalM = Math.min(loadingWeekM, getWeekLimitM(runner, history));
  const maxLongRunM = (totalM - ROUNDING_MARGIN_M) * MAX_LONG_RUN_SHARES[runner.goal.daysPerWeek];
  return {
    totalM,
    longRunM: totalM < loadingWeekM ? Math.min(longRunM, maxLongRunM) : longRunM,
    runLimitM,
  };
}
