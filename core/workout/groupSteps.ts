import times from 'lodash/times';
import { type WorkoutStep } from './schema';

/** One step, or a run step and a recovery that alternate. */
export interface StepGroup {
  pattern: WorkoutStep[];
  /** The number of workout steps in the group. It is odd when the last repeat has no recovery. */
  stepCount: number;
}

const STEP_FIELDS = ['type', 'measure', 'amount', 'paceMin', 'paceMax'] as const;

function areStepsEqual(left: WorkoutStep, right: WorkoutStep): boolean {
  return STEP_FIELDS.every((field) => left[field] === right[field]);
}

function readFirstGroup(steps: WorkoutStep[]): StepGroup {
  const pattern = steps.slice(0, 2);
  const mismatchIndex = steps.findIndex((step, index) => !areStepsEqual(step, pattern[index % 2]));
  const stepCount = mismatchIndex === -1 ? steps.length : mismatchIndex;
  const isRepeated = stepCount > 2 && pattern[0].type === 'run' && pattern[1].type === 'recover';
  return isRepeated ? { pattern, stepCount } : { pattern: [steps[0]], stepCount: 1 };
}

/** Collects consecutive repeats into groups. `expandStepGroups` is the inverse. */
export function groupSteps(steps: WorkoutStep[]): StepGroup[] {
  const groups: StepGroup[] = [];
  let stepIndex = 0;
  while (stepIndex < steps.length) {
    const group = readFirstGroup(steps.slice(stepIndex));
    groups.push(group);
    stepIndex += group.stepCount;
  }
  return groups;
}

export function expandStepGroups(groups: StepGroup[]): WorkoutStep[] {
  return groups.flatMap(({ pattern, stepCount }) =>
    times(stepCount, (index) => pattern[index % pattern.length]),
  );
}

export function getRepeatCount({ pattern, stepCount }: StepGroup): number {
  return Math.ceil(stepCount / pattern.length);
}
