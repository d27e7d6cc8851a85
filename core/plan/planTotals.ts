import sum from 'lodash/sum';
import { estimateWorkout } from '@/core/workout/estimates';
import { type Plan, type Session } from './schema';
import { isTrainingRun } from './sessionKinds';

interface PlanTotals {
  distanceM: number;
  /** Without the race and time trials. */
  longestRunM: number;
}

export function getPlanTotals({ sessions }: Plan, fiveKSeconds: number | null): PlanTotals {
  function getDistanceM(session: Session): number {
    return estimateWorkout(session, fiveKSeconds).distanceM;
  }
  return {
    distanceM: sum(sessions.map(getDistanceM)),
    longestRunM: Math.max(0, ...sessions.filter(isTrainingRun).map(getDistanceM)),
  };
}
