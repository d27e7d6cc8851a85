import sumBy from 'lodash/sumBy';
import { estimateWorkout } from '@/core/workout/estimates';
import { type Plan, type Session } from './schema';
import { isTrainingRun } from './sessionKinds';

interface PlanTotals {
  distanceM: number;
  /** Without the race and time trials. */
  longestRunM: number;
}

export function sumSessionDistancesM(sessions: Session[], fiveKSeconds: number | null): number {
  return sumBy(sessions, (session) => estimateWorkout(session, fiveKSeconds).distanceM);
}

/** Trials and the race do not count. Returns 0 when there is no other session. */
export function getLongestSessionM(sessions: Session[], fiveKSeconds: number | null): number {
  const distancesM = sessions
    .filter(isTrainingRun)
    .map((session) => estimateWorkout(session, fiveKSeconds).distanceM);
  return Math.max(0, ...distancesM);
}

export function getPlanTotals({ sessions }: Plan, fiveKSeconds: number | null): PlanTotals {
  return {
    distanceM: sumSessionDistancesM(sessions, fiveKSeconds),
    longestRunM: getLongestSessionM(sessions, fiveKSeconds),
  };
}
