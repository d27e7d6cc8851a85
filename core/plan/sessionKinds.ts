import { type WorkoutKind } from '@/core/workout/schema';
import { type Goal } from './schema';

/** Hard sessions and long runs need an easy or rest day between them. */
export function needsRecovery({ kind }: { kind: WorkoutKind }): boolean {
  return kind !== 'easy';
}

/** Trials and races have a fixed distance, which neither obeys nor raises a distance limit. */
export function isTrainingRun({ kind }: { kind: WorkoutKind }): boolean {
  return kind !== 'trial' && kind !== 'race';
}

export function isFullWeek({ daysPerWeek }: Goal, sessions: { kind: WorkoutKind }[]): boolean {
  return sessions.length === daysPerWeek && sessions.some(({ kind }) => kind === 'long');
}
