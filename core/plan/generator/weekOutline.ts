import clamp from 'lodash/clamp';
import {
  getPhaseBoundaries,
  getTaperShares,
  isLastWeekOfBlock,
  WEEKS_PER_BLOCK,
} from '@/core/plan/phases';
import { type RaceType } from '@/core/plan/schema';
import { isRaceGoal, type WeekSpan } from '@/core/plan/weekCalendar';
import { type Runner } from './runner';

// Stage 1: what each week aims for, before the safety limits apply.

type WeekLoad =
  { type: 'loading' } | { type: 'cutback' } | { type: 'taper'; share: number; isRaceWeek: boolean };

interface LoadedWeek extends WeekSpan {
  load: WeekLoad;
}

interface Progression {
  /** The long run that the plan has built up to. Cutback and taper weeks run less. */
  longRunM: number;
  /** From 0 to 1: how far the hard sessions have grown from half size to full size. */
  workProgress: number;
}

export interface WeekOutline extends LoadedWeek, Progression {
  experienceLevel: number;
}

/** The final build aims for at least this long run. */
const MIN_PEAK_LONG_RUNS_M: Record<RaceType, number> = {
  '5k': 5500,
  '10k': 11_000,
  half: 19_000,
  marathon: 32_000,
};

/** Where training for a far-off race levels off. The share is of `Runner.maxRunM`. */
const LEVEL_BASE = { longRunShare: 0.7, workProgress: 0.5 };

/** Leaves an experienced runner room to build. It is a share of `Runner.maxRunM`. */
const MAX_STARTING_LONG_RUN_SHARE = 0.8;

/** A long run that has stopped growing cycles through these shares, by week of the block. */
const LEVEL_CYCLE_SHARES = [0.9, 0.95, 1, 1];

/** With no race near, the hard sessions take at least this many weeks to level off. */
const LEVEL_WORK_WEEK_COUNT = 16;

/** The last loading weeks have full-size hard sessions, unless that takes steps above the limit. */
const FULL_WORK_WEEK_COUNT = 2;
const MAX_WORK_STEP = 0.4;

function getWeekLoad({ goal }: Runner, weekIndex: number, weekCount: number): WeekLoad {
  const taperShares = isRaceGoal(goal) ? getTaperShares(goal.type, weekCount) : [];
  const taperIndex = weekCount - taperShares.length;
  if (weekIndex >= taperIndex) {
    const share = taperShares[weekIndex - taperIndex];
    return { type: 'taper', share, isRaceWeek: weekIndex === weekCount - 1 };
  }
  // The taper gives the recovery that a cutback just before it would.
  const precedesTaper = taperShares.length > 0 && weekIndex === taperIndex - 1;
  return { type: isLastWeekOfBlock(weekIndex) && !precedesTaper ? 'cutback' : 'loading' };
}

function countLoadingWeeks(weeks: LoadedWeek[], lastWeekIndex = Infinity): number {
  return weeks.filter(
    ({ weekIndex, load }) => weekIndex <= lastWeekIndex && load.type === 'loading',
  ).length;
}

function getStartingLongRunM({ longestRecentRunM, minRunM }: Runner): number {
  return Math.max(longestRecentRunM, minRunM);
}

/** Grows gently to `level` and stays there. */
function planLevelWeeks(runner: Runner, weeks: LoadedWeek[], level: Progression): Progression[] {
  return weeks.map(({ weekIndex }) => {
    const longRunM = Math.min(
      getStartingLongRunM(runner) + runner.longRunGrowthM * countLoadingWeeks(weeks, weekIndex),
      level.longRunM * LEVEL_CYCLE_SHARES[weekIndex % WEEKS_PER_BLOCK],
    );
    const share = Math.min(weekIndex / LEVEL_WORK_WEEK_COUNT, longRunM / level.longRunM);
    return { longRunM, workProgress: level.workProgress * share };
  });
}

/** Grows in equal steps from `start` to the peak, which is the last loading week. */
function planFinalBuild(
  runner: Runner,
  raceType: RaceType,
  weeks: LoadedWeek[],
  start: Progression,
): Progression[] {
  const stepCount = countLoadingWeeks(weeks);
  const peakM = Math.min(
    Math.max(start.longRunM + runner.longRunGrowthM * stepCount, MIN_PEAK_LONG_RUNS_M[raceType]),
    runner.maxRunM,
  );
  const longRunStepM = (peakM - start.longRunM) / Math.max(1, stepCount);

  // Hard sessions keep their starting size until the second loading week after the base phase.
  const workWeeks = weeks.filter(({ phase }) => phase !== 'base');
  const workStepCount = Math.max(1, countLoadingWeeks(workWeeks) - FULL_WORK_WEEK_COUNT);
  const workStep = Math.min((1 - start.workProgress) / workStepCount, MAX_WORK_STEP);

  return weeks.map(({ weekIndex }) => ({
    longRunM: start.longRunM + longRunStepM * countLoadingWeeks(weeks, weekIndex),
    workProgress: clamp(
      start.workProgress + workStep * (countLoadingWeeks(workWeeks, weekIndex) - 1),
      start.workProgress,
      1,
    ),
  }));
}

function planProgression(runner: Runner, weeks: LoadedWeek[], weekCount: number): Progression[] {
  const { goal, maxRunM } = runner;
  if (!isRaceGoal(goal))
    return planLevelWeeks(runner, weeks, { longRunM: maxRunM, workProgress: 1 });

  const { finalBuildIndex } = getPhaseBoundaries(goal.type, weekCount);
  const levelBase = planLevelWeeks(
    runner,
    weeks.filter(({ weekIndex }) => weekIndex < finalBuildIndex),
    { longRunM: maxRunM * LEVEL_BASE.longRunShare, workProgress: LEVEL_BASE.workProgress },
  );
  const start = levelBase.at(-1) ?? {
    longRunM: Math.min(getStartingLongRunM(runner), maxRunM * MAX_STARTING_LONG_RUN_SHARE),
    workProgress: 0,
  };
  return [...levelBase, ...planFinalBuild(runner, goal.type, weeks.slice(levelBase.length), start)];
}

/** `spans` are the weeks to plan, through the plan's last. */
export function outlineWeeks(runner: Runner, spans: WeekSpan[]): WeekOutline[] {
  const weekCount = Math.max(0, ...spans.map(({ weekIndex }) => weekIndex + 1));
  const weeks = spans.map((span) => ({
    ...span,
    load: getWeekLoad(runner, span.weekIndex, weekCount),
  }));
  const progressions = planProgression(runner, weeks, weekCount);
  return weeks.map((week, index) => ({
    ...week,
    ...progressions[index],
    experienceLevel:
      runner.experienceLevel + Math.max(0, countLoadingWeeks(weeks, week.weekIndex) - 1),
  }));
}
