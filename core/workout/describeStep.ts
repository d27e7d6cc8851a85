import { formatDistance } from '@/core/format/distance';
import { formatDurationWithUnits } from '@/core/format/duration';
import { formatQuantity, type Units } from '@/core/format/units';
import { getText } from '@/i18n';
import { type StepDefinition, type WorkoutKind } from './schema';
import { isSteadyKind } from './steps';

const TRACK_DISTANCE_LIMIT_M = 2000;

/** What the runner does in a step. It depends on the step's type and the workout's kind. */
export type StepActivity = StepDefinition['type'] | 'surge' | 'walk';

export function getStepActivity({ type }: StepDefinition, kind: WorkoutKind): StepActivity {
  if (type === 'run' && kind === 'fartlek') return 'surge';
  if (type === 'recover' && isSteadyKind(kind)) return 'walk';
  return type;
}

export function getStepName(step: StepDefinition, kind: WorkoutKind): string {
  return getText(`workout.step.${getStepActivity(step, kind)}`);
}

/** Runners count track distances in meters, also where they count other distances in miles. */
export function isTrackDistance(distanceM: number): boolean {
  return distanceM < TRACK_DISTANCE_LIMIT_M;
}

/** Runners say "90 seconds", not "1 minute 30 seconds". */
export function isCountedInSeconds(durationS: number): boolean {
  return durationS > 60 && durationS < 120;
}

function formatStepDuration(durationS: number): string {
  return isCountedInSeconds(durationS)
    ? formatQuantity({ value: String(durationS), unit: getText('format.unit.s') })
    : formatDurationWithUnits(durationS);
}

/** Formats as "10 min", "800 m" or "6.5 km". */
export function formatStepAmount({ measure, amount }: StepDefinition, units: Units): string {
  if (measure === 'time') return formatStepDuration(Math.ceil(amount));
  return isTrackDistance(amount)
    ? formatQuantity({ value: String(Math.ceil(amount)), unit: getText('format.unit.m') })
    : formatDistance(amount, units);
}
