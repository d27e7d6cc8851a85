import { RACE_DISTANCES_M } from '@/core/pace/racePace';
import { getBlockIndex, WEEKS_PER_BLOCK } from '@/core/plan/phases';
import { getSafeRunLimitM } from '@/core/plan/runLimits';
import { type GoalType, type Phase, type RaceType } from '@/core/plan/schema';
import { isRaceGoal } from '@/core/plan/weekCalendar';
import { MIN_EXPERIENCE_LEVELS } from './experience';
import { type Runner } from './runner';
import { type WeekContext } from './weekContext';
import { type WeekOutline } from './weekOutline';

export type HardKind = keyof typeof MIN_EXPERIENCE_LEVELS;

/** Loading weeks with one hard session cycle through these kinds. */
const BASE_ROTATION: HardKind[] = ['fartlek', 'fartlek', 'tempo', 'intervals', 'fartlek', 'tempo'];
const HABIT_ROTATION: HardKind[] = ['fartlek', 'tempo', 'intervals'];
const BUILD_ROTATIONS: Record<RaceType, HardKind[]> = {
  '5k': ['intervals', 'tempo', 'intervals'],
  '10k': ['tempo', 'intervals'],
  half: ['tempo', 'intervals', 'tempo'],
  marathon: ['tempo', 'intervals', 'tempo'],
};

/** Two hard sessions a week need the endurance of a long run of this duration. */
const MIN_LONG_RUN_FOR_TWO_SESSIONS_S = 45 * 60;

const TRIAL_INTERVAL_WEEK_COUNT = 8;

/** Without a 5K time, week 1 has a trial. A rebuilt week has one only if 5 km is safe. */
function needsFirstTrial({ fiveKSeconds, longestRecentRunM }: Runner, weekIndex: number): boolean {
  const isDistanceSafe = getSafeRunLimitM(longestRecentRunM) >= RACE_DISTANCES_M['5k'];
  return fiveKSeconds === null && (weekIndex === 0 || isDistanceSafe);
}

/** A trial is in the first week of a block, which follows a cutback week. */
export function isTrialWeek({ runner, timeline, week }: WeekContext): boolean {
  const { weekIndex, firstDayIndex, phase } = week;
  const isBlockStart = weekIndex % WEEKS_PER_BLOCK === 0 && firstDayIndex >= timeline.firstDayIndex;
  if (!isBlockStart || phase === 'taper') return false;

  const earlierWeekCount = weekIndex - timeline.spans[0].weekIndex;
  if (earlierWeekCount < WEEKS_PER_BLOCK) return needsFirstTrial(runner, weekIndex);
  const isDue =
    earlierWeekCount >= TRIAL_INTERVAL_WEEK_COUNT && weekIndex % TRIAL_INTERVAL_WEEK_COUNT === 0;
  return isDue && isRaceGoal(runner.goal) && phase === 'base';
}

function getRotation(goalType: GoalType, phase: Phase): HardKind[] {
  if (goalType === 'habit') return HABIT_ROTATION;
  return phase === 'base' ? BASE_ROTATION : BUILD_ROTATIONS[goalType];
}

function listCandidateKinds({ goal, speedsMps }: Runner, week: WeekOutline): HardKind[] {
  const { load, phase, weekIndex } = week;
  if (load.type === 'cutback') return ['fartlek'];
  // The taper keeps the kind that is nearest to race pace.
  if (load.type === 'taper') {
    return goal.type === '5k' || goal.type === '10k' ? ['intervals'] : ['tempo'];
  }

  const hasTwoSessions =
    goal.daysPerWeek >= 5 &&
    goal.type !== 'habit' &&
    phase !== 'base' &&
    week.experienceLevel >= MIN_EXPERIENCE_LEVELS.intervals &&
    week.longRunM >= MIN_LONG_RUN_FOR_TWO_SESSIONS_S * speedsMps.long;
  if (hasTwoSessions) return ['tempo', 'intervals'];

  const rotation = getRotation(goal.type, phase);
  const loadingWeekIndex = weekIndex - getBlockIndex(weekIndex);
  return [rotation[loadingWeekIndex % rotation.length]];
}

/** Lists the week's hard sessions. An easier kind replaces one above the runner's level. */
export function listHardKinds(runner: Runner, week: WeekOutline): HardKind[] {
  if (week.experienceLevel < MIN_EXPERIENCE_LEVELS.fartlek) return [];
  const fallbackKind = week.experienceLevel >= MIN_EXPERIENCE_LEVELS.tempo ? 'tempo' : 'fartlek';
  return listCandidateKinds(runner, week).map((kind) =>
    week.experienceLevel >= MIN_EXPERIENCE_LEVELS[kind] ? kind : fallbackKind,
  );
}
