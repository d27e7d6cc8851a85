import round from 'lodash/round';
import { getText } from '@/i18n';
import { formatQuantity, METERS_PER_UNIT, type Quantity, type Units } from './units';

/** For planned distances and totals: "7.1 km" and "5 km". */
export function getDistanceQuantity(distanceM: number, units: Units, decimalCount = 1): Quantity {
  return {
    value: String(round(distanceM / METERS_PER_UNIT[units], decimalCount)),
    unit: getText(`format.unit.${units}`),
  };
}

export function formatDistance(distanceM: number, units: Units, decimalCount = 1): string {
  return formatQuantity(getDistanceQuantity(distanceM, units, decimalCount));
}

/** For measured distances: "5.10". It truncates, so that 4,996 m is not shown as a 5K. */
export function formatMeasuredDistanceValue(distanceM: number, units: Units): string {
  const hundredthCount = Math.floor(round((distanceM * 100) / METERS_PER_UNIT[units], 6));
  return (hundredthCount / 100).toFixed(2);
}

export function getMeasuredDistanceQuantity(distanceM: number, units: Units): Quantity {
  return {
    value: formatMeasuredDistanceValue(distanceM, units),
    unit: getText(`format.unit.${units}`),
  };
}

export function formatMeasuredDistance(distanceM: number, units: Units): string {
  return formatQuantity(getMeasuredDistanceQuantity(distanceM, units));
}
