import { formatDistance } from '@/core/format/distance';
import { formatEstimatedDuration } from '@/core/format/duration';
import { joinDetails } from '@/core/format/joinDetails';
import { type Units } from '@/core/format/units';
import { getText } from '@/i18n';
import { formatStepAmount } from './describeStep';
import { estimateWorkout } from './estimates';
import { type Workout } from './schema';
import { isRunWalk } from './steps';

/** Returns "20 min" or "4 × 800 m", or null when the run steps differ in length. */
function formatMainSet({ steps }: Workout, units: Units): string | null {
  const amounts = steps
    .filter((step) => step.type === 'run')
    .map((step) => formatStepAmount(step, units));
  if (new Set(amounts).size !== 1) return null;
  return amounts.length === 1
    ? amounts[0]
    : getText('workout.name.repeats', { count: amounts.length, amount: amounts[0] });
}

export function getWorkoutName(workout: Workout, units: Units): string {
  const { kind } = workout;
  const kindName = getText(`workout.kind.${kind}`);
  switch (kind) {
    case 'easy':
    case 'long':
      return isRunWalk(workout) ? getText(`workout.name.${kind}RunWalk`) : kindName;
    case 'tempo': {
      const amount = formatMainSet(workout, units);
      return amount === null ? kindName : getText('workout.name.tempo', { amount });
    }
    case 'intervals':
      return formatMainSet(workout, units) ?? kindName;
    case 'fartlek':
      return kindName;
    case 'trial':
    case 'race':
      return getText(`workout.name.${kind}`);
  }
}

/** Formats as "7.1 km · 42 min". */
export function formatWorkoutTotals(
  workout: Workout,
  fiveKSeconds: number | null,
  units: Units,
): string {
  const { distanceM, durationS } = estimateWorkout(workout, fiveKSeconds);
  return joinDetails(formatDistance(distanceM, units), formatEstimatedDuration(durationS));
}
