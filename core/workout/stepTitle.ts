import { getText } from '@/i18n';
import { getStepName } from './describeStep';
import { type Workout, type WorkoutStep } from './schema';

function countRunSteps(steps: WorkoutStep[]): number {
  return steps.filter((step) => step.type === 'run').length;
}

/** Returns null unless the step is one of several running steps. */
export function getRepeat(
  { steps }: Workout,
  stepIndex: number,
): { number: number; total: number } | null {
  const total = countRunSteps(steps);
  if (steps[stepIndex].type !== 'run' || total === 1) return null;
  return { number: countRunSteps(steps.slice(0, stepIndex + 1)), total };
}

/** Returns the step's name, with its repeat number where there are several: "Run 2 of 4". */
export function getStepTitle(workout: Workout, stepIndex: number): string {
  const name = getStepName(workout.steps[stepIndex], workout.kind);
  const repeat = getRepeat(workout, stepIndex);
  return repeat ? getText('cues.stepTitle', { name, ...repeat }) : name;
}
