import { type WorkoutStep } from '@/core/workout/schema';
import { type Cue, STEP_WARNING_AMOUNTS } from './cue';
import { type CueContext, getMeasurementAgeS } from './cueContext';

/** Shorter steps, in seconds or meters, get no warning. */
const MIN_STEP_AMOUNTS = { time: 30, distance: 200 };

/** With less than this remaining, as after a GPS gap, a warning would be wrong and is omitted. */
const MIN_REMAINING_AMOUNTS = { time: 9, distance: 70 };

/** An upper bound, used to predict how soon the runner can reach a distance. */
const SPRINT_SPEED_MPS = 7;

/** The last steps that had their `stepChange` and their `stepWarning` cue, or -1. */
export interface StepCueState {
  announcedStepIndex: number;
  warnedStepIndex: number;
}

function isWarningPending(state: StepCueState, context: CueContext, step: WorkoutStep): boolean {
  return (
    state.warnedStepIndex < context.stepIndex &&
    step.amount >= MIN_STEP_AMOUNTS[step.measure] &&
    context.remainingAmount >= MIN_REMAINING_AMOUNTS[step.measure]
  );
}

/** Returns the step change, finish or warning that is due now. */
export function findStepCue(state: StepCueState, context: CueContext): Cue | null {
  const { workout, stepIndex, remainingAmount } = context;
  const step = workout.steps.at(stepIndex);
  if (state.announcedStepIndex < stepIndex) {
    return step ? { type: 'stepChange', stepIndex } : { type: 'finish' };
  }
  // Rounding down starts the warning within the second before it is due, and never after it.
  const isWarningDue =
    step &&
    Math.floor(remainingAmount) <= STEP_WARNING_AMOUNTS[step.measure] &&
    isWarningPending(state, context, step);
  return isWarningDue ? { type: 'stepWarning', endingStepIndex: stepIndex } : null;
}

/** Returns the shortest time in which the next step change or spoken warning can become due. */
export function getMinTimeToStepCueS(state: StepCueState, context: CueContext): number {
  const step = context.workout.steps.at(context.stepIndex);
  if (!step) return Infinity;
  const isWarningNext = context.settings.stepWarning && isWarningPending(state, context, step);
  const amount = isWarningNext
    ? Math.floor(context.remainingAmount) - STEP_WARNING_AMOUNTS[step.measure]
    : context.remainingAmount;
  return step.measure === 'time' ? amount : amount / SPRINT_SPEED_MPS - getMeasurementAgeS(context);
}
