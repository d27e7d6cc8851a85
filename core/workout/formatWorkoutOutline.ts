import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import { joinDetails } from '@/core/format/joinDetails';
import { type Units } from '@/core/format/units';
import { getText } from '@/i18n';
import { formatStepAmount, getStepActivity } from './describeStep';
import { type Workout, type WorkoutStep } from './schema';
import { isRunWalk } from './steps';

/** A run and walk can end with a shorter run that only fills its duration. */
function listTypicalSteps(workout: Workout): WorkoutStep[] {
  const { steps } = workout;
  const hasRemainder = isRunWalk(workout) && steps.length > 2 && steps.at(-1)?.type === 'run';
  return hasRemainder ? steps.slice(0, -1) : steps;
}

/** Joins two formatted amounts, and names a shared unit once: "1–2 min" and "30 s–2 min". */
function formatAmountRange(minAmount: string, maxAmount: string): string {
  if (minAmount === maxAmount) return minAmount;
  const [minValue, ...minUnit] = minAmount.split(' ');
  const [, ...maxUnit] = maxAmount.split(' ');
  return `${isEqual(minUnit, maxUnit) ? minValue : minAmount}–${maxAmount}`;
}

/** Describes what the workout's name leaves out: "10 min warm-up · 2 min jogs · 10 min cool-down". */
export function formatWorkoutOutline(workout: Workout, units: Units): string {
  const { kind } = workout;
  const steps = listTypicalSteps(workout);
  if (steps.length === 1) {
    return getText('workoutDetail.outline.single', { amount: formatStepAmount(steps[0], units) });
  }
  const isNamedByRunSteps = kind === 'tempo' || kind === 'intervals' || kind === 'trial';
  const types = uniq(steps.map((step) => step.type)).filter(
    (type) => type !== 'run' || !isNamedByRunSteps,
  );
  const parts = types.map((type) => {
    const sortedSteps = steps
      .filter((step) => step.type === type)
      .sort((left, right) => left.amount - right.amount);
    const amounts = sortedSteps.map((step) => formatStepAmount(step, units));
    const amount = formatAmountRange(amounts[0], amounts[amounts.length - 1]);
    return getText(`workoutDetail.outline.${getStepActivity(sortedSteps[0], kind)}`, { amount });
  });
  return joinDetails(...parts);
}
