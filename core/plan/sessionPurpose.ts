import { type Workout } from '@/core/workout/schema';
import { isRunWalk } from '@/core/workout/steps';
import { getText, type TranslationKey } from '@/i18n';
import { type GoalType, type Phase } from './schema';

export function getPurposeKey(workout: Workout, phase: Phase): TranslationKey {
  const { kind } = workout;
  if (kind === 'race') return 'purpose.race';
  if (phase === 'base' && isRunWalk(workout)) {
    return kind === 'long' ? 'purpose.longRunWalk' : 'purpose.easyRunWalk';
  }
  return `purpose.${kind}.${phase}`;
}

export function translatePurpose(key: TranslationKey, goalType: GoalType): string {
  return getText(key, { goal: getText(`common.goalInSentence.${goalType}`) });
}

/** Returns the "why today" text of a session. */
export function getSessionPurpose(workout: Workout, phase: Phase, goalType: GoalType): string {
  return translatePurpose(getPurposeKey(workout, phase), goalType);
}
