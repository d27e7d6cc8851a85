import { getText } from '@/i18n';
import { formatQuantity, type Quantity } from './units';

interface DurationParts {
  hours: number;
  minutes: number;
  seconds: number;
}

/** Rounds before it divides, so that 359.5 s is 6:00 and never 5:60. */
export function splitDuration(durationS: number): DurationParts {
  const roundedS = Math.round(durationS);
  return {
    hours: Math.floor(roundedS / 3600),
    minutes: Math.floor(roundedS / 60) % 60,
    seconds: roundedS % 60,
  };
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats a 5K time, which is "60:00" at its limit and never "1:00:00". */
export function formatMinutesAndSeconds(durationS: number): string {
  const { hours, minutes, seconds } = splitDuration(durationS);
  return `${hours * 60 + minutes}:${padToTwoDigits(seconds)}`;
}

/** Formats as a stopwatch does: "5:07" and "1:03:20". */
export function formatDuration(durationS: number): string {
  const { hours, minutes, seconds } = splitDuration(durationS);
  return hours > 0
    ? `${hours}:${padToTwoDigits(minutes)}:${padToTwoDigits(seconds)}`
    : `${minutes}:${padToTwoDigits(seconds)}`;
}

/** Gives "95 min" while the minutes have two digits, and "4:07 h" above that. */
export function getDurationQuantity(durationS: number): Quantity {
  const minuteCount = Math.round(durationS / 60);
  const { hours, minutes } = splitDuration(minuteCount * 60);
  return minuteCount < 100
    ? { value: String(minuteCount), unit: getText('format.unit.min') }
    : { value: `${hours}:${padToTwoDigits(minutes)}`, unit: getText('format.unit.h') };
}

/** Formats with a unit for each non-zero part: "45 s", "1 min 30 s" and "1 h 3 min". */
export function formatDurationWithUnits(durationS: number): string {
  const { hours, minutes, seconds } = splitDuration(durationS);
  return [
    { count: hours, unit: getText('format.unit.h') },
    { count: minutes, unit: getText('format.unit.min') },
    { count: seconds, unit: getText('format.unit.s') },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, unit }) => formatQuantity({ value: String(count), unit }))
    .join(' ');
}

/** Rounds to whole minutes, with a minimum of one minute. */
export function roundEstimatedDurationS(durationS: number): number {
  return Math.max(1, Math.round(durationS / 60)) * 60;
}

/** Formats as "42 min" or "1 h 3 min". */
export function formatEstimatedDuration(durationS: number): string {
  return formatDurationWithUnits(roundEstimatedDurationS(durationS));
}
