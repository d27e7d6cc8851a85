import round from 'lodash/round';
import { formatMeasuredDistanceValue } from '@/core/format/distance';
import { splitDuration } from '@/core/format/duration';
import { getSecondsPerUnit } from '@/core/format/pace';
import { METERS_PER_UNIT, type Units } from '@/core/format/units';
import { isCountedInSeconds, isTrackDistance } from '@/core/workout/describeStep';
import { type StepDefinition } from '@/core/workout/schema';
import { getText } from '@/i18n';

// A speech synthesizer reads "5:30" as a time of day, so every unit is spelled out.

const DURATION_UNITS = ['hours', 'minutes', 'seconds'] as const;

export function formatSpokenDuration(durationS: number): string {
  const counts = splitDuration(durationS);
  const parts = DURATION_UNITS.filter((unit) => counts[unit] > 0).map((unit) =>
    getText(`cues.unit.${unit}`, { count: counts[unit] }),
  );
  return parts.length > 0 ? parts.join(' ') : getText('cues.unit.seconds', { count: 0 });
}

export function formatSpokenPace(paceSecondsPerKm: number, units: Units): string {
  const duration = formatSpokenDuration(getSecondsPerUnit(paceSecondsPerKm, units));
  return getText(`cues.pace.${units}`, { duration });
}

export function formatSpokenMeasuredDistance(distanceM: number, units: Units): string {
  if (units === 'km' && distanceM < METERS_PER_UNIT.km) {
    return getText('cues.unit.meters', { count: Math.floor(distanceM) });
  }
  const count = Number(formatMeasuredDistanceValue(distanceM, units));
  return getText(`cues.unit.${units}`, { count });
}

/** Formats a planned distance as "800 meters", "1 mile" or "6.5 kilometers". */
export function formatSpokenDistance(distanceM: number, units: Units): string {
  const unitCount = distanceM / METERS_PER_UNIT[units];
  return isTrackDistance(distanceM) && round(unitCount, 3) !== 1
    ? getText('cues.unit.meters', { count: Math.ceil(distanceM) })
    : getText(`cues.unit.${units}`, { count: round(unitCount, 1) });
}

export function formatSpokenAmount(
  { measure, amount }: Pick<StepDefinition, 'measure' | 'amount'>,
  units: Units,
): string {
  if (measure === 'distance') return formatSpokenDistance(amount, units);
  return isCountedInSeconds(amount)
    ? getText('cues.unit.seconds', { count: Math.ceil(amount) })
    : formatSpokenDuration(amount);
}
