import { RACE_DISTANCES_M } from '@/core/pace/racePace';
import { type Workout } from '@/core/workout/schema';
import { isRunWalk } from '@/core/workout/steps';
import { translate, type TranslationKey } from '@/i18n';
import { type GoalType, type Phase } from './schema';

function getPurposeKey(workout: Workout, phase: Phase): TranslationKey {
  const { kind } = workout;
  if (kind === 'race') return 'purpose.race';
  if (phase === 'base' && isRunWalk(workout)) {
    return kind === 'long' ? 'purpose.longRunWalk' : 'purpose.easyRunWalk';
  }
  return `purpose.${kind}.${phase}`;
}

/** Returns the "why today" text of a session. */
export function getSessionPurpose(workout: Workout, phase: Phase, goalType: GoalType): string {
  return translate(getPurposeKey(workout, phase), {
    goal: translate(`common.goalInSentence.${goalType}`),
  });
}

/** Returns the "why today" text of the trial that measures a runner's first 5K time. */
export function getFirstTrialPurpose(longestRecentRunM: number): string {
  const hasCoveredDistance = longestRecentRunM >= RACE_DISTANCES_M['5k'];
  return translate(hasCoveredDistance ? 'purpose.firstTrial' : 'purpose.firstTrialRunWalk');
}
