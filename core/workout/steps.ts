import times from 'lodash/times';
import {
  type SteadyKind,
  type StepDefinition,
  type WorkoutDefinition,
  type WorkoutKind,
} from './schema';

export function createTimeStep(type: StepDefinition['type'], durationS: number): StepDefinition {
  return { type, measure: 'time', amount: durationS };
}

export function createDistanceStep(
  type: StepDefinition['type'],
  distanceM: number,
): StepDefinition {
  return { type, measure: 'distance', amount: distanceM };
}

/** Puts a recovery between consecutive `runSteps`. None follows the last one. */
export function joinWithRecoveries(
  runSteps: StepDefinition[],
  recoveryS: number,
): StepDefinition[] {
  return runSteps.flatMap((step) => [createTimeStep('recover', recoveryS), step]).slice(1);
}

export function createRepeats(
  repeatCount: number,
  runStep: StepDefinition,
  recoveryS: number,
): StepDefinition[] {
  const runSteps = times(repeatCount, () => runStep);
  return joinWithRecoveries(runSteps, recoveryS);
}

export function isSteadyKind(kind: WorkoutKind): kind is SteadyKind {
  return kind === 'easy' || kind === 'long';
}

/** The recoveries of an easy or long workout are walking breaks. */
export function isRunWalk({ kind, steps }: WorkoutDefinition): boolean {
  return isSteadyKind(kind) && steps.some((step) => step.type === 'recover');
}
