import times from 'lodash/times';
import { MIN_SESSION_DURATION_S } from '@/core/plan/runLimits';
import { type SteadyKind, type StepDefinition } from '@/core/workout/schema';
import { createDistanceStep, createTimeStep } from '@/core/workout/steps';
import { getRunWalkStepDurationS } from './experience';
import { roundDown } from './roundDown';
import { type Runner } from './runner';
import { createSizedWorkout, type SizedWorkout } from './sizedWorkout';

const DISTANCE_INCREMENT_M = 500;
const WALK_STEP = createTimeStep('recover', 60);

interface SteadyWorkoutRequest {
  kind: SteadyKind;
  maxDistanceM: number;
  experienceLevel: number;
}

/** Alternates running and walking for `durationS`. A shorter run takes up the remainder. */
function createRunWalkSteps(durationS: number, runStepDurationS: number): StepDefinition[] {
  const cycle = [createTimeStep('run', runStepDurationS), WALK_STEP];
  const cycleDurationS = runStepDurationS + WALK_STEP.amount;
  const steps = times(Math.floor(durationS / cycleDurationS), () => cycle).flat();
  const remainderS = durationS % cycleDurationS;
  return remainderS > 0 ? [...steps, createTimeStep('run', remainderS)] : steps;
}

function createSteps(
  { fiveKSeconds, speedsMps }: Runner,
  { kind, maxDistanceM, experienceLevel }: SteadyWorkoutRequest,
): StepDefinition[] {
  const runStepDurationS = getRunWalkStepDurationS(experienceLevel, fiveKSeconds);
  if (runStepDurationS !== null) {
    const durationS = roundDown(maxDistanceM / speedsMps[kind], 60);
    return createRunWalkSteps(Math.max(durationS, MIN_SESSION_DURATION_S), runStepDurationS);
  }
  const distanceM = roundDown(maxDistanceM, DISTANCE_INCREMENT_M);
  return distanceM / speedsMps[kind] > MIN_SESSION_DURATION_S
    ? [createDistanceStep('run', distanceM)]
    : [createTimeStep('run', MIN_SESSION_DURATION_S)];
}

/** Returns the longest easy or long run within `maxDistanceM`, but at least a 15 min one. */
export function createSteadyWorkout(runner: Runner, request: SteadyWorkoutRequest): SizedWorkout {
  return createSizedWorkout(runner, { kind: request.kind, steps: createSteps(runner, request) });
}
