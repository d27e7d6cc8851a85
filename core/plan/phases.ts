import { type Phase, type RaceType } from './schema';

/** Three loading weeks and a cutback week. A habit plan grows by one such block at a time. */
export const WEEKS_PER_BLOCK = 4;

const HABIT_PHASES: Phase[] = ['base', 'build', 'build', 'base'];

/** The distance of each taper week as a fraction of the highest week. Race week is last. */
const TAPER_FRACTIONS: Record<RaceType, number[]> = {
  '5k': [0.4],
  '10k': [0.4],
  half: [0.75, 0.4],
  marathon: [0.75, 0.55, 0.25],
};
const MIN_WEEK_COUNT_FOR_THREE_WEEK_TAPER = 6;

/** The longest useful build before the taper. Earlier weeks stay at a plateau. */
const FINAL_BUILD_WEEK_COUNTS: Record<RaceType, number> = {
  '5k': 11,
  '10k': 13,
  half: 14,
  marathon: 17,
};

/** Where each phase starts, as a fraction of the final build. */
const BUILD_START_FRACTION = 0.3;
const PEAK_START_FRACTION = 0.75;

/** The index of the first week of each part of a race plan. */
interface PhaseBoundaries {
  finalBuildIndex: number;
  buildIndex: number;
  peakIndex: number;
  taperIndex: number;
}

export function getTaperFractions(raceType: RaceType, weekCount: number): number[] {
  const fractions = TAPER_FRACTIONS[raceType];
  return weekCount < MIN_WEEK_COUNT_FOR_THREE_WEEK_TAPER ? fractions.slice(-2) : fractions;
}

export function getPhaseBoundaries(raceType: RaceType, weekCount: number): PhaseBoundaries {
  const taperIndex = weekCount - getTaperFractions(raceType, weekCount).length;
  const finalBuildIndex = Math.max(0, taperIndex - FINAL_BUILD_WEEK_COUNTS[raceType]);
  function getPhaseStartIndex(fraction: number): number {
    const weekIndex = finalBuildIndex + Math.round((taperIndex - finalBuildIndex) * fraction);
    // A cutback week closes a phase and never opens one.
    return Math.min(isLastWeekOfBlock(weekIndex) ? weekIndex + 1 : weekIndex, taperIndex - 1);
  }
  return {
    finalBuildIndex,
    buildIndex: getPhaseStartIndex(BUILD_START_FRACTION),
    peakIndex: getPhaseStartIndex(PEAK_START_FRACTION),
    taperIndex,
  };
}

export function getRacePhase(raceType: RaceType, weekCount: number, weekIndex: number): Phase {
  const { buildIndex, peakIndex, taperIndex } = getPhaseBoundaries(raceType, weekCount);
  if (weekIndex >= taperIndex) return 'taper';
  if (weekIndex >= peakIndex) return 'peak';
  return weekIndex >= buildIndex ? 'build' : 'base';
}

export function getHabitPhase(weekIndex: number): Phase {
  return HABIT_PHASES[weekIndex % WEEKS_PER_BLOCK];
}

export function getBlockIndex(weekIndex: number): number {
  return Math.floor(weekIndex / WEEKS_PER_BLOCK);
}

export function isLastWeekOfBlock(weekIndex: number): boolean {
  return weekIndex % WEEKS_PER_BLOCK === WEEKS_PER_BLOCK - 1;
}
