import uniq from 'lodash/uniq';
import { joinDetails } from '@/core/format/joinDetails';
import { type Units } from '@/core/format/units';
import { translate } from '@/i18n';
import { formatStepAmount, getStepActivity } from './describeStep';
import { type Workout, type WorkoutStep } from './schema';
import { isRunWalk } from './steps';

/** A run and walk can end with a shorter run that only fills its duration. */
function listTypicalSteps(workout: Workout): WorkoutStep[] {
  const { steps } = workout;
  const hasRemainder = isRunWalk(workout) && steps.length > 2 && steps.at(-1)?.type === 'run';
  return hasRemainder ? steps.slice(0, -1) : steps;
}

/** Describes what the workout's name leaves out: "10 min warm-up · 2 min jogs · 10 min cool-down". */
export function formatWorkoutOutline(workout: Workout, units: Units): string {
  const { kind } = workout;
  const steps = listTypicalSteps(workout);
  if (steps.length === 1) {
    return translate('workoutDetail.outline.single', { amount: formatStepAmount(steps[0], units) });
  }
  const isNamedByRunSteps = kind === 'tempo' || kind === 'intervals' || kind === 'trial';
  const types = uniq(steps.map((step) => step.type)).filter(
    (type) => type !== 'run' || !isNamedByRunSteps,
  );
  const parts = types.map((type) => {
    const sortedSteps = steps
      .filter((step) => step.type === type)
      .sort((left, right) => left.amount - right.amount);
    const extremes = [sortedSteps[0], sortedSteps[sortedSteps.length - 1]];
    const amount = uniq(extremes.map((step) => formatStepAmount(step, units))).join('–');
    return translate(`workoutDetail.outline.${getStepActivity(sortedSteps[0], kind)}`, { amount });
  });
  return joinDetails(...parts);
}
