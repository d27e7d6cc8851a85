import clamp from 'lodash/clamp';
import {
  getPhaseBoundaries,
  getTaperShares,
  isLastWeekOfBlock,
  WEEKS_PER_BLOCK,
} from '@/core/plan/phases';
import { type GoalType, type RaceType } from '@/core/plan/schema';
import { type WeekSpan } from '@/core/plan/weekCalendar';
import { type Runner } from './runner';

// Stage 1: what each week aims for, before the safety limits apply.

export type WeekLoad =
  { type: 'loading' } | { type: 'cutback' } | { type: 'taper'; share: number; isRaceWeek: boolean };

export interface WeekOutline extends WeekSpan {
  load: WeekLoad;
  /** The long run that the plan has built up to. Cutback and taper weeks run less. */
  longRunM: number;
  experienceLevel: number;
  /** From 0 to 1: how far the hard sessions have grown toward their limit. */
  workProgress: number;
  hasTrial: boolean;
}

/** What a loading week adds to the long run when the race date does not demand more. */
const LONG_RUN_GROWTH_S: Record<GoalType, number> = {
  habit: 4 * 60,
  '5k': 4 * 60,
  '10k': 5 * 60,
  half: 7 * 60,
  marathon: 8 * 60,
};

/** The final build aims for at least this long run. */
const MIN_PEAK_LONG_RUNS_M: Record<RaceType, number> = {
  '5k': 5500,
  '10k': 11_000,
  half: 19_000,
  marathon: 32_000,
};

/** Shares of `Runner.maxRunM`. The second leaves an experienced runner room to build. */
const LEVEL_BASE_SHARE = 0.7;
const MAX_STARTING_SHARE = 0.8;

/** A long run that has stopped growing cycles through these shares, by week of the block. */
const LEVEL_CYCLE_SHARES = [0.9, 0.95, 1, 1];

const TRIAL_INTERVAL_WEEK_COUNT = 8;

/** `workProgress` by week of the block, where no race is near. */
const LEVEL_WORK_PROGRESS = [0, 0.2, 0.4, 0];

function countLoadingWeeks(spans: WeekSpan[], endWeekIndex: number): number {
  return spans.filter(({ weekIndex }) => weekIndex < endWeekIndex && !isLastWeekOfBlock(weekIndex))
    .length;
}

function getStartingLongRunM({ longestRecentRunM, minRunM }: Runner): number {
  return Math.max(longestRecentRunM, minRunM);
}

/** Outlines weeks whose long run grows gently to `levelM` and stays there. */
export function outlineLevelWeeks(
  runner: Runner,
  spans: WeekSpan[],
  levelM: number,
): WeekOutline[] {
  const growthM = LONG_RUN_GROWTH_S[runner.goal.type] * runner.speedsMps.long;
  return spans.map((span) => {
    const { weekIndex } = span;
    const grownM = getStartingLongRunM(runner) + growthM * countLoadingWeeks(spans, weekIndex + 1);
    return {
      ...span,
      load: { type: isLastWeekOfBlock(weekIndex) ? 'cutback' : 'loading' },
      longRunM: Math.min(grownM, levelM * LEVEL_CYCLE_SHARES[weekIndex % WEEKS_PER_BLOCK]),
      experienceLevel: runner.experienceLevel + countLoadingWeeks(spans, weekIndex),
      workProgress: LEVEL_WORK_PROGRESS[weekIndex % WEEKS_PER_BLOCK],
      hasTrial: false,
    };
  });
}

function getRaceWeekLoad(raceType: RaceType, weekCount: number, weekIndex: number): WeekLoad {
  const { taperIndex } = getPhaseBoundaries(raceType, weekCount);
  if (weekIndex >= taperIndex) {
    const share = getTaperShares(raceType, weekCount)[weekIndex - taperIndex];
    return { type: 'taper', share, isRaceWeek: weekIndex === weekCount - 1 };
  }
  // The taper is the recovery from the last week before it.
  const isCutback = isLastWeekOfBlock(weekIndex) && weekIndex < taperIndex - 1;
  return { type: isCutback ? 'cutback' : 'loading' };
}

/** Outlines `spans`, which end with race week: a level base if there is time, then the build. */
export function outlineRaceWeeks(
  runner: Runner,
  raceType: RaceType,
  spans: WeekSpan[],
): WeekOutline[] {
  const weekCount = spans[spans.length - 1].weekIndex + 1;
  const { finalBuildIndex, buildIndex, taperIndex } = getPhaseBoundaries(raceType, weekCount);
  const weeks = outlineLevelWeeks(runner, spans, runner.maxRunM * LEVEL_BASE_SHARE).map((week) => ({
    ...week,
    load: getRaceWeekLoad(raceType, weekCount, week.weekIndex),
    hasTrial:
      week.phase === 'base' &&
      week.weekIndex % TRIAL_INTERVAL_WEEK_COUNT === 0 &&
      week.weekIndex >= spans[0].weekIndex + WEEKS_PER_BLOCK,
  }));
  const levelWeeks = weeks.filter(({ weekIndex }) => weekIndex < finalBuildIndex);
  const buildWeeks = weeks.slice(levelWeeks.length);
  const loadingWeeks = buildWeeks.filter(({ load }) => load.type === 'loading');

  const startM =
    levelWeeks.at(-1)?.longRunM ??
    Math.min(getStartingLongRunM(runner), runner.maxRunM * MAX_STARTING_SHARE);
  const growthM = LONG_RUN_GROWTH_S[raceType] * runner.speedsMps.long;
  const peakM = Math.min(
    Math.max(startM + growthM * loadingWeeks.length, MIN_PEAK_LONG_RUNS_M[raceType]),
    runner.maxRunM,
  );
  const firstWorkIndex = Math.max(buildIndex, spans[0].weekIndex + 1);
  const workWeekCount = Math.max(3, taperIndex - 2 - firstWorkIndex);

  return [
    ...levelWeeks,
    ...buildWeeks.map((week) => {
      const laterCount = loadingWeeks.filter(({ weekIndex }) => weekIndex > week.weekIndex).length;
      return {
        ...week,
        longRunM:
          loadingWeeks.length === 0
            ? startM
            : peakM - ((peakM - startM) * laterCount) / loadingWeeks.length,
        workProgress: clamp((week.weekIndex - firstWorkIndex) / workWeekCount, 0, 1),
      };
    }),
  ];
}
