import clamp from 'lodash/clamp';
import { interpolateDistanceM, interpolateElapsedS } from '@/core/runs/interpolation';
import { type DistanceSample, RUN_START, type StepResult } from '@/core/runs/schema';
import { type WorkoutStep } from './schema';

export interface StepProgress {
  /** Equals the number of steps once all of them are complete. */
  stepIndex: number;
  stepStart: DistanceSample;
}

export interface StepUpdate {
  progress: StepProgress;
  /** One for each step that ended. */
  results: StepResult[];
}

export const INITIAL_STEP_PROGRESS: StepProgress = { stepIndex: 0, stepStart: RUN_START };

/** Returns the seconds or meters of `step` that remain at `current`. */
export function getRemainingAmount(
  step: WorkoutStep,
  { stepStart }: StepProgress,
  current: DistanceSample,
): number {
  const field = step.measure === 'time' ? 'elapsedS' : 'distanceM';
  return Math.min(step.amount, stepStart[field] + step.amount - current[field]);
}

/** Returns the point between two samples at which `step` ended. */
function interpolateStepEnd(
  step: WorkoutStep,
  { stepStart }: StepProgress,
  before: DistanceSample,
  after: DistanceSample,
): DistanceSample {
  // A step can start after `before`, during a GPS gap, so the result is clamped to its start.
  if (step.measure === 'time') {
    const elapsedS = stepStart.elapsedS + step.amount;
    const distanceM = interpolateDistanceM(before, after, elapsedS);
    return { elapsedS, distanceM: clamp(distanceM, stepStart.distanceM, after.distanceM) };
  }
  const distanceM = stepStart.distanceM + step.amount;
  const elapsedS = interpolateElapsedS(before, after, distanceM);
  return { distanceM, elapsedS: clamp(elapsedS, stepStart.elapsedS, after.elapsedS) };
}

function createStepResult(
  step: WorkoutStep,
  { stepStart }: StepProgress,
  end: DistanceSample,
): StepResult {
  return {
    step,
    startS: stepStart.elapsedS,
    durationS: end.elapsedS - stepStart.elapsedS,
    distanceM: end.distanceM - stepStart.distanceM,
    isComplete: true,
  };
}

/** Completes every step that ends between two consecutive samples. */
export function advanceSteps(
  steps: WorkoutStep[],
  progress: StepProgress,
  before: DistanceSample,
  after: DistanceSample,
): StepUpdate {
  const step = steps.at(progress.stepIndex);
  if (!step || getRemainingAmount(step, progress, after) > 0) return { progress, results: [] };
  const end = interpolateStepEnd(step, progress, before, after);
  const nextProgress = { stepIndex: progress.stepIndex + 1, stepStart: end };
  const later = advanceSteps(steps, nextProgress, before, after);
  return { ...later, results: [createStepResult(step, progress, end), ...later.results] };
}

/** Ends the current step early, at `current`. */
export function skipStep(
  steps: WorkoutStep[],
  progress: StepProgress,
  current: DistanceSample,
): StepUpdate {
  const step = steps.at(progress.stepIndex);
  if (!step) return { progress, results: [] };
  return {
    progress: { stepIndex: progress.stepIndex + 1, stepStart: current },
    results: [{ ...createStepResult(step, progress, current), isComplete: false }],
  };
}
