import { range } from 'd3-array';
import { formatDistance, getDistanceQuantity } from '@/core/format/distance';
import { formatDuration } from '@/core/format/duration';
import { METERS_PER_UNIT, type Units } from '@/core/format/units';

const MAX_VALUE_INTERVAL_COUNT = 4;
const MAX_DISTANCE_INTERVAL_COUNT = 5.5;
const MAX_TIME_INTERVAL_COUNT = 4;

const DISTANCE_STEPS_IN_UNITS = [0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50];
const TIME_STEPS_S = [5, 10, 15, 20, 30, 60, 120, 180, 300, 600, 900, 1800, 3600, 7200, 21_600];
const HEART_RATE_STEPS_BPM = [5, 10, 20, 30, 40, 50];

/** Smaller spans would magnify the noise of a steady run. */
const MIN_PACE_SPAN_S = 40;
const MIN_HEART_RATE_SPAN_BPM = 20;

export type Extent = [min: number, max: number];

export interface Axis {
  /** The values at the left and right edges, or at the bottom and top edges. */
  domain: [start: number, end: number];
  ticks: { value: number; label: string }[];
}

function findStep(steps: number[], isLargeEnough: (step: number) => boolean): number {
  return steps.find(isLargeEnough) ?? steps[steps.length - 1];
}

/** Widens `extent` about its center to `minSpan`. */
export function widenExtent([min, max]: Extent, minSpan: number): Extent {
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  return [min - padding, max + padding];
}

/** Returns an axis that contains `extent` and starts and ends on a tick. */
function createValueAxis(
  [min, max]: Extent,
  steps: number[],
  formatLabel: (value: number) => string,
): Axis {
  const step = findStep(
    steps,
    (size) => Math.ceil(max / size) - Math.floor(min / size) <= MAX_VALUE_INTERVAL_COUNT,
  );
  const start = Math.floor(min / step) * step;
  const end = Math.ceil(max / step) * step;
  return {
    domain: [start, end],
    ticks: range(start, end + step, step).map((value) => ({ value, label: formatLabel(value) })),
  };
}

/** Values are seconds per kilometer or mile. Faster paces are at the top. */
export function createPaceAxis(extentS: Extent): Axis {
  const axis = createValueAxis(widenExtent(extentS, MIN_PACE_SPAN_S), TIME_STEPS_S, formatDuration);
  const [fastestS, slowestS] = axis.domain;
  return { ...axis, domain: [slowestS, fastestS] };
}

export function createHeartRateAxis(extentBpm: Extent): Axis {
  const widenedExtent = widenExtent(extentBpm, MIN_HEART_RATE_SPAN_BPM);
  return createValueAxis(widenedExtent, HEART_RATE_STEPS_BPM, String);
}

function listMultiples(step: number, max: number): number[] {
  return range(Math.floor(max / step) + 1).map((index) => index * step);
}

/** Values are meters. Only the last label names the unit. */
export function createDistanceAxis(distanceM: number, units: Units): Axis {
  const stepM = findStep(
    DISTANCE_STEPS_IN_UNITS.map((step) => step * METERS_PER_UNIT[units]),
    (sizeM) => distanceM / sizeM <= MAX_DISTANCE_INTERVAL_COUNT,
  );
  const ticks = listMultiples(stepM, distanceM).map((value, index, values) => ({
    value,
    label:
      index === values.length - 1
        ? formatDistance(value, units, 2)
        : getDistanceQuantity(value, units, 2).value,
  }));
  return { domain: [0, distanceM], ticks };
}

export function createTimeAxis(durationS: number): Axis {
  const stepS = findStep(TIME_STEPS_S, (sizeS) => durationS / sizeS <= MAX_TIME_INTERVAL_COUNT);
  const values = listMultiples(stepS, durationS);
  return {
    domain: [0, durationS],
    ticks: values.map((value) => ({ value, label: formatDuration(value) })),
  };
}
