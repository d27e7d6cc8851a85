import { translate } from '@/i18n';
import { getStepName } from './describeStep';
import { type Workout, type WorkoutStep } from './schema';

function countRunSteps(steps: WorkoutStep[]): number {
  return steps.filter((step) => step.type === 'run').length;
}

/** Returns the step's name, with its repeat number where there are several: "Run 2 of 4". */
export function getStepTitle({ kind, steps }: Workout, stepIndex: number): string {
  const name = getStepName(steps[stepIndex], kind);
  const total = countRunSteps(steps);
  if (steps[stepIndex].type !== 'run' || total === 1) return name;
  const number = countRunSteps(steps.slice(0, stepIndex + 1));
  return translate('cues.stepTitle', { name, number, total });
}
