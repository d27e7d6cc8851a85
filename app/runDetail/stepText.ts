import { formatDuration, formatDurationWithUnits } from '@/core/format/duration';
import { joinDetails } from '@/core/format/joinDetails';
import { type Units } from '@/core/format/units';
import { type RunRecord, type StepResult } from '@/core/runs/schema';
import { formatStepAmount, getStepName } from '@/core/workout/describeStep';
import { translate } from '@/i18n';
import { formatDistanceAndTime } from './formatDistanceAndTime';

/** Numbers a repeat as "Run 2", without a total: a run that ended early lacks its later steps. */
export function formatStepName({ kind, stepResults }: RunRecord, stepIndex: number): string {
  const result = stepResults[stepIndex];
  const name = getStepName(result.step, kind);
  const repeats = stepResults.filter(({ step }) => step.type === 'run');
  return repeats.length > 1 && repeats.includes(result)
    ? translate('runDetail.steps.repeat', { name, number: repeats.indexOf(result) + 1 })
    : name;
}

/** A completed distance step keeps its planned wording: "400 m", not "0.24 mi". */
export function formatStepTotals(result: StepResult, units: Units): string {
  const { step, distanceM, durationS, isComplete } = result;
  return isComplete && step.measure === 'distance'
    ? joinDetails(formatStepAmount(step, units), formatDuration(durationS))
    : formatDistanceAndTime({ distanceM, elapsedS: durationS }, units);
}

export function formatDeviation(deviationS: number): string {
  if (deviationS === 0) return translate('runDetail.steps.onTarget');
  const duration = formatDurationWithUnits(Math.abs(deviationS));
  return translate(`runDetail.steps.${deviationS > 0 ? 'slow' : 'fast'}`, { duration });
}
