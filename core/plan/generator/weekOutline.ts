import clamp from 'lodash/clamp';
import {
  getPhaseBoundaries,
  getTaperFractions,
  isLastWeekOfBlock,
  WEEKS_PER_BLOCK,
} from '@/core/plan/phases';
import { type RaceType } from '@/core/plan/schema';
import { isRaceGoal, type WeekSpan } from '@/core/plan/weekCalendar';
import { type Runner } from './runner';

// Stage 1: what each week aims for, before the safety limits apply.

type WeekLoad =
  | { type: 'loading' }
  | { type: 'cutback' }
  | { type: 'taper'; fraction: number; isRaceWeek: boolean };

interface WeekWithLoad extends WeekSpan {
  load: WeekLoad;
}

interface Progression {
  /** The long run that the plan has built up to. Cutback and taper weeks run less. */
  longRunM: number;
  /** From 0 to 1: how far the hard sessions have grown from half size to full size. */
  workProgress: number;
}

export interface WeekOutline extends WeekWithLoad, Progression {
  experienceLevel: number;
}

/** The final build aims for at least this long run. */
const MIN_PEAK_LONG_RUNS_M: Record<RaceType, number> = {
  '5k': 5500,
  '10k': 11_000,
  half: 19_000,
  marathon: 32_000,
};

/** The plateau before the final build. `longRunFraction` is relative to `Runner.maxRunM`. */
const BASE_PLATEAU = { longRunFraction: 0.7, workProgress: 0.5 };

/** Relative to `Runner.maxRunM`. Below 1, so that an experienced runner's long run still grows. */
const MAX_STARTING_LONG_RUN_FRACTION = 0.8;

/** A long run that has stopped growing cycles through these fractions, by week of the block. */
const PLATEAU_CYCLE_FRACTIONS = [0.9, 0.95, 1, 1];

/** Outside the final build, `workProgress` takes at least this many weeks to reach its plateau. */
const MIN_WEEK_COUNT_TO_PLATEAU = 16;

/** The last loading weeks have full-size hard sessions, if `MAX_WORK_INCREMENT` allows it. */
const FULL_WORK_WEEK_COUNT = 2;
const MAX_WORK_INCREMENT = 0.4;

function getWeekLoad({ goal }: Runner, weekIndex: number, weekCount: number): WeekLoad {
  const taperFractions = isRaceGoal(goal) ? getTaperFractions(goal.type, weekCount) : [];
  const taperIndex = weekCount - taperFractions.length;
  if (weekIndex >= taperIndex) {
    const fraction = taperFractions[weekIndex - taperIndex];
    return { type: 'taper', fraction, isRaceWeek: weekIndex === weekCount - 1 };
  }
  // The taper gives the recovery that a cutback just before it would.
  const precedesTaper = taperFractions.length > 0 && weekIndex === taperIndex - 1;
  return { type: isLastWeekOfBlock(weekIndex) && !precedesTaper ? 'cutback' : 'loading' };
}

function countLoadingWeeks(weeks: WeekWithLoad[], lastWeekIndex = Infinity): number {
  return weeks.filter(
    ({ weekIndex, load }) => weekIndex <= lastWeekIndex && load.type === 'loading',
  ).length;
}

function getStartingLongRunM({ longestRecentRunM, minRunM }: Runner): number {
  return Math.max(longestRecentRunM, minRunM);
}

/** Grows by `runner.longRunGrowthM` in each loading week, up to `plateau`. */
function planPlateauWeeks(
  runner: Runner,
  weeks: WeekWithLoad[],
  plateau: Progression,
): Progression[] {
  return weeks.map(({ weekIndex }) => {
    const longRunM = Math.min(
      getStartingLongRunM(runner) + runner.longRunGrowthM * countLoadingWeeks(weeks, weekIndex),
      plateau.longRunM * PLATEAU_CYCLE_FRACTIONS[weekIndex % WEEKS_PER_BLOCK],
    );
    const fraction = Math.min(weekIndex / MIN_WEEK_COUNT_TO_PLATEAU, longRunM / plateau.longRunM);
    return { longRunM, workProgress: plateau.workProgress * fraction };
  });
}

/** Grows in equal increments from `start` to the peak, which is the last loading week. */
function planFinalBuild(
  runner: Runner,
  raceType: RaceType,
  weeks: WeekWithLoad[],
  start: Progression,
): Progression[] {
  const loadingWeekCount = countLoadingWeeks(weeks);
  const peakM = Math.min(
    Math.max(
      start.longRunM + runner.longRunGrowthM * loadingWeekCount,
      MIN_PEAK_LONG_RUNS_M[raceType],
    ),
    runner.maxRunM,
  );
  const longRunIncrementM = (peakM - start.longRunM) / Math.max(1, loadingWeekCount);

  // Hard sessions keep their starting size until the second loading week after the base phase.
  const workWeeks = weeks.filter(({ phase }) => phase !== 'base');
  const workIncrementCount = Math.max(1, countLoadingWeeks(workWeeks) - FULL_WORK_WEEK_COUNT);
  const workIncrement = Math.min((1 - start.workProgress) / workIncrementCount, MAX_WORK_INCREMENT);

  return weeks.map(({ weekIndex }) => ({
    longRunM: start.longRunM + longRunIncrementM * countLoadingWeeks(weeks, weekIndex),
    workProgress: clamp(
      start.workProgress + workIncrement * (countLoadingWeeks(workWeeks, weekIndex) - 1),
      start.workProgress,
      1,
    ),
  }));
}

function planProgression(runner: Runner, weeks: WeekWithLoad[], weekCount: number): Progression[] {
  const { goal, maxRunM } = runner;
  if (!isRaceGoal(goal)) {
    return planPlateauWeeks(runner, weeks, { longRunM: maxRunM, workProgress: 1 });
  }

  const { finalBuildIndex } = getPhaseBoundaries(goal.type, weekCount);
  const plateauWeeks = planPlateauWeeks(
    runner,
    weeks.filter(({ weekIndex }) => weekIndex < finalBuildIndex),
    { longRunM: maxRunM * BASE_PLATEAU.longRunFraction, workProgress: BASE_PLATEAU.workProgress },
  );
  const start = plateauWeeks.at(-1) ?? {
    longRunM: Math.min(getStartingLongRunM(runner), maxRunM * MAX_STARTING_LONG_RUN_FRACTION),
    workProgress: 0,
  };
  return [
    ...plateauWeeks,
    ...planFinalBuild(runner, goal.type, weeks.slice(plateauWeeks.length), start),
  ];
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
