import { METERS_PER_UNIT } from '@/core/format/units';
import { getMiddlePace, getPaceRange, type PaceZone } from '@/core/pace/paceZones';
import { MIN_LONGEST_RUN_M } from '@/core/plan/goalLimits';
import { MIN_SESSION_DURATION_S } from '@/core/plan/runLimits';
import { type Goal, type GoalType } from '@/core/plan/schema';
import { type Estimate } from '@/core/workout/estimates';
import { isEasyZoneNearWalking } from '@/core/workout/targets';
import { getInitialLevel } from './experience';

/** A training run stops at whichever of the two comes first. */
const RUN_CAPS: Record<GoalType, Estimate> = {
  habit: { distanceM: 14_000, durationS: 90 * 60 },
  '5k': { distanceM: 14_000, durationS: 90 * 60 },
  '10k': { distanceM: 16_000, durationS: 105 * 60 },
  half: { distanceM: 22_000, durationS: 150 * 60 },
  marathon: { distanceM: 32_000, durationS: 210 * 60 },
};

/** What a loading week adds to the long run when the race date does not demand more. */
const LONG_RUN_GROWTH_S: Record<GoalType, number> = {
  habit: 4 * 60,
  '5k': 4 * 60,
  '10k': 5 * 60,
  half: 7 * 60,
  marathon: 8 * 60,
};

/** What the generator knows about the runner on the first day that it plans. */
export interface Runner {
  goal: Goal;
  fiveKSeconds: number | null;
  speedsMps: Record<PaceZone, number>;
  longestRecentRunM: number;
  /** The plan's full weeks before that day, which limit the first new one. */
  earlierWeekDistancesM: number[];
  /** The distance of the shortest easy session. */
  minRunM: number;
  /** The distance at which training runs for the goal stop. */
  maxRunM: number;
  longRunGrowthM: number;
  experienceLevel: number;
}

export function createRunner(goal: Goal, fiveKSeconds: number | null): Runner {
  function getSpeedMps(zone: PaceZone): number {
    return METERS_PER_UNIT.km / getMiddlePace(getPaceRange(zone, fiveKSeconds));
  }
  const speedsMps = {
    easy: getSpeedMps('easy'),
    // A long run and walk without a target is estimated at the easy pace.
    long: getSpeedMps(isEasyZoneNearWalking(fiveKSeconds) ? 'easy' : 'long'),
    tempo: getSpeedMps('tempo'),
    intervals: getSpeedMps('intervals'),
  };
  const cap = RUN_CAPS[goal.type];
  return {
    goal,
    fiveKSeconds,
    speedsMps,
    longestRecentRunM: Math.max(goal.longestRecentRunM, MIN_LONGEST_RUN_M),
    earlierWeekDistancesM: [],
    minRunM: MIN_SESSION_DURATION_S * speedsMps.easy,
    maxRunM: Math.min(cap.distanceM, cap.durationS * speedsMps.long),
    longRunGrowthM: LONG_RUN_GROWTH_S[goal.type] * speedsMps.long,
    experienceLevel: getInitialLevel(goal.longestRecentRunM, fiveKSeconds),
  };
}
