import { type PaceRange } from '@/core/pace/paceZones';
import { getText } from '@/i18n';
import { formatDuration } from './duration';
import { formatQuantity, METERS_PER_UNIT, type Quantity, type Units } from './units';

export function getSecondsPerUnit(paceSecondsPerKm: number, units: Units): number {
  return (paceSecondsPerKm * METERS_PER_UNIT[units]) / METERS_PER_UNIT.km;
}

/** Formats a pace without its unit: "5:30". */
export function formatPaceValue(paceSecondsPerKm: number | null, units: Units): string {
  return paceSecondsPerKm === null
    ? getText('format.noPace')
    : formatDuration(getSecondsPerUnit(paceSecondsPerKm, units));
}

export function getPaceQuantity(paceSecondsPerKm: number | null, units: Units): Quantity {
  return {
    value: formatPaceValue(paceSecondsPerKm, units),
    unit: getText(`format.paceUnit.${units}`),
  };
}

export function formatPace(paceSecondsPerKm: number | null, units: Units): string {
  return formatQuantity(getPaceQuantity(paceSecondsPerKm, units));
}

export function getPaceRangeQuantity({ paceMin, paceMax }: PaceRange, units: Units): Quantity {
  return {
    value: `${formatPaceValue(paceMin, units)}–${formatPaceValue(paceMax, units)}`,
    unit: getText(`format.paceUnit.${units}`),
  };
}

export function formatPaceRange(range: PaceRange, units: Units): string {
  return formatQuantity(getPaceRangeQuantity(range, units));
}
