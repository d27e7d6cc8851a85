import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { isFullWeek } from '@/core/plan/sessionKinds';
import { type SteadyKind } from '@/core/workout/schema';
import { isSteadyKind } from '@/core/workout/steps';
import { createRaceWorkout, createTrialWorkout } from './fixedWorkouts';
import { createHardWorkout } from './hardWorkout';
import { type ScheduledWorkout, type SizedWorkout, sumDistanceM } from './sizedWorkout';
import { createSteadyWorkout } from './steadyWorkout';
import { type WeekContext } from './weekContext';
import { type TrainingDay } from './weekDays';
import { getBalancedLongRunM, type WeekVolume } from './weekVolume';

// Stage 4: distributes a week's distance among its hard sessions, its easy runs and its long run.

/** The distance of a hard session, as a multiple of the week's average midweek run. */
const HARD_SESSION_FACTORS = { typical: 1.12, max: 1.35 };

/** Fractions of the long run, which keep it the longest of the week. */
const MAX_HARD_SESSION_FRACTION = 0.95;
const MAX_EASY_RUN_FRACTION = 0.85;

/** The weight of a short easy run in distributing the spare distance. Other easy runs have 1. */
const SHORT_EASY_WEIGHT = 0.6;

interface WorkoutContext extends WeekContext {
  volume: WeekVolume;
  previousWeek: ScheduledWorkout[];
}

function createSteadyRun(
  { runner, week, volume }: WorkoutContext,
  kind: SteadyKind,
  distanceM: number,
): SizedWorkout {
  return createSteadyWorkout(runner, {
    kind,
    maxDistanceM: Math.min(distanceM, volume.runLimitM),
    experienceLevel: week.experienceLevel,
  });
}

/** Omits a hard session that does not fit, so that its day gets an easy run. */
function createHardSessions(
  context: WorkoutContext,
  days: TrainingDay[],
  budgetM: number,
  longRunM: number,
): ScheduledWorkout[] {
  const { runner, week, volume } = context;
  const averageM = budgetM / days.length;
  const typicalDistanceM = averageM * HARD_SESSION_FACTORS.typical;
  const easyDayCount = days.filter(({ kind }) => kind === 'easy').length;
  const maxDistanceM = Math.min(
    averageM * HARD_SESSION_FACTORS.max,
    (budgetM - easyDayCount * runner.minRunM) / (days.length - easyDayCount),
    longRunM * MAX_HARD_SESSION_FRACTION,
  );
  const limits = { weekDistanceM: volume.totalM, typicalDistanceM, maxDistanceM };
  return days.flatMap(({ kind, dayIndex }) => {
    if (isSteadyKind(kind) || kind === 'race') return [];
    const previousWorkout = context.previousWeek.find((workout) => workout.kind === kind);
    const workout =
      kind === 'trial'
        ? createTrialWorkout(context)
        : createHardWorkout(runner, { kind, week, previousWorkout, ...limits });
    return workout ? [{ ...workout, dayIndex }] : [];
  });
}

function getEasyWeight({ slot }: TrainingDay): number {
  return slot === 'shortEasy' ? SHORT_EASY_WEIGHT : 1;
}

/** Sizes the longer runs first. The rounding remainder of one run carries over to the next. */
function createEasyRuns(
  context: WorkoutContext,
  days: TrainingDay[],
  budgetM: number,
): ScheduledWorkout[] {
  const { runner, volume } = context;
  const orderedDays = sortBy(days, (day) => -getEasyWeight(day));
  const runs: ScheduledWorkout[] = [];
  for (const day of orderedDays) {
    const remainingDays = orderedDays.slice(runs.length);
    const spareM = budgetM - sumDistanceM(runs) - remainingDays.length * runner.minRunM;
    const distanceM = Math.min(
      runner.minRunM + (spareM * getEasyWeight(day)) / sumBy(remainingDays, getEasyWeight),
      volume.longRunM * MAX_EASY_RUN_FRACTION,
    );
    runs.push({ ...createSteadyRun(context, 'easy', distanceM), dayIndex: day.dayIndex });
  }
  return runs;
}

function createMidweekRuns(context: WorkoutContext, days: TrainingDay[]): ScheduledWorkout[] {
  const { volume } = context;
  const longRunM = createSteadyRun(context, 'long', volume.longRunM).distanceM;
  const budgetM = volume.totalM - (days.some(({ kind }) => kind === 'long') ? longRunM : 0);
  const midweekDays = days.filter(({ kind }) => kind !== 'long' && kind !== 'race');

  const hardSessions = createHardSessions(context, midweekDays, budgetM, longRunM);
  const easyDays = midweekDays.filter((day) =>
    hardSessions.every(({ dayIndex }) => dayIndex !== day.dayIndex),
  );
  const easyRuns = createEasyRuns(context, easyDays, budgetM - sumDistanceM(hardSessions));
  return [...hardSessions, ...easyRuns];
}

/** The long run gets the week's distance minus `midweekM`. */
function createLongRun(
  context: WorkoutContext,
  days: TrainingDay[],
  midweekM: number,
): SizedWorkout {
  const { runner, volume } = context;
  const limitM = isFullWeek(runner.goal, days) ? getBalancedLongRunM(runner, midweekM) : Infinity;
  return createSteadyRun(context, 'long', Math.min(volume.totalM - midweekM, limitM));
}

export function createWeekWorkouts(
  context: WorkoutContext,
  days: TrainingDay[],
): ScheduledWorkout[] {
  const { runner } = context;
  const midweekRuns = createMidweekRuns(context, days);
  const workouts = [...midweekRuns];
  for (const { kind, dayIndex } of days) {
    if (kind === 'long') {
      workouts.push({ ...createLongRun(context, days, sumDistanceM(midweekRuns)), dayIndex });
    } else if (kind === 'race' && runner.goal.type !== 'habit') {
      workouts.push({ ...createRaceWorkout(runner, runner.goal.type), dayIndex });
    }
  }
  return sortBy(workouts, ({ dayIndex }) => dayIndex);
}
