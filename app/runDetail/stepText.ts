import { formatMeasuredDistance } from '@/core/format/distance';
import { formatDuration, formatDurationWithUnits } from '@/core/format/duration';
import { joinDetails } from '@/core/format/joinDetails';
import { METERS_PER_UNIT, type Units } from '@/core/format/units';
import { type RunRecord, type StepResult } from '@/core/runs/schema';
import { formatStepAmount, getStepName } from '@/core/workout/describeStep';
import { getText } from '@/i18n';

/** Numbers a repeat as "Run 2", without a total: a run that ended early lacks its later steps. */
export function formatStepName({ kind, stepResults }: RunRecord, stepIndex: number): string {
  const result = stepResults[stepIndex];
  const name = getStepName(result.step, kind);
  const repeats = stepResults.filter(({ step }) => step.type === 'run');
  return repeats.length > 1 && repeats.includes(result)
    ? getText('runDetail.steps.repeat', { name, number: repeats.indexOf(result) + 1 })
    : name;
}

/** A completed distance step keeps its planned wording, and a short step is counted in meters. */
function formatStepDistance(
  { step, distanceM, isComplete }: StepResult,
  units: Units,
): string | null {
  if (isComplete && step.measure === 'distance') return formatStepAmount(step, units);
  if (distanceM === 0) return null;
  return distanceM < METERS_PER_UNIT.km
    ? formatStepAmount({ ...step, measure: 'distance', amount: Math.round(distanceM) }, units)
    : formatMeasuredDistance(distanceM, units);
}

export function formatStepTotals(result: StepResult, units: Units): string {
  return joinDetails(formatStepDistance(result, units), formatDuration(result.durationS));
}

export function formatDeviation(deviationS: number): string {
  if (deviationS === 0) return getText('runDetail.steps.onTarget');
  const duration = formatDurationWithUnits(Math.abs(deviationS));
  return getText(`runDetail.steps.${deviationS > 0 ? 'slow' : 'fast'}`, { duration });
}
