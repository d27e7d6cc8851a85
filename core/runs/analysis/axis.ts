import { range } from 'd3-array';
import { getDistanceQuantity } from '@/core/format/distance';
import { formatDuration } from '@/core/format/duration';
import { formatQuantity, METERS_PER_UNIT, type Units } from '@/core/format/units';

const VALUE_AXIS_PADDING_FRACTION = 0.08;

/** Smaller spans would magnify the noise of a steady run. */
const MIN_PACE_SPAN_S = 60;
const MIN_HEART_RATE_SPAN_BPM = 20;

interface TickRule {
  /** The round intervals between ticks, in ascending order. */
  steps: number[];
  /** The most intervals whose labels fit on a 320 pt screen. */
  maxIntervalCount: number;
}

const TIME_TICKS: TickRule = {
  steps: [5, 10, 15, 20, 30, 60, 120, 180, 300, 600, 900, 1800, 3600, 7200, 21_600],
  maxIntervalCount: 4,
};
const PACE_TICKS: TickRule = { steps: TIME_TICKS.steps, maxIntervalCount: 5 };
const HEART_RATE_TICKS: TickRule = { steps: [5, 10, 20, 30, 40, 50], maxIntervalCount: 5 };
const DISTANCE_TICKS: TickRule = {
  steps: [0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50],
  maxIntervalCount: 5.5,
};

export type Extent = [min: number, max: number];

export interface Axis {
  /** The values at the left and right edges, or at the bottom and top edges. */
  domain: [start: number, end: number];
  ticks: { value: number; label: string }[];
}

/** Widens an extent about its center to at least `minSpan`. */
export function widenExtent([min, max]: Extent, minSpan: number): Extent {
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  return [min - padding, max + padding];
}

function padExtent([min, max]: Extent): Extent {
  const padding = (max - min) * VALUE_AXIS_PADDING_FRACTION;
  return [min - padding, max + padding];
}

/** The ticks of d3 are decimal, and would label a pace axis 5:00, 5:50, 6:40. */
function listTickValues([min, max]: Extent, { steps, maxIntervalCount }: TickRule): number[] {
  const step = steps.find((size) => max - min <= size * maxIntervalCount) ?? Math.max(...steps);
  return range(Math.ceil(min / step), Math.floor(max / step) + 1).map((index) => index * step);
}

function createAxis(domain: Extent, rule: TickRule, formatLabel: (value: number) => string): Axis {
  const ticks = listTickValues(domain, rule).map((value) => ({ value, label: formatLabel(value) }));
  return { domain, ticks };
}

/** Values are seconds per kilometer or mile. Faster paces are at the top. */
export function createPaceAxis(extentS: Extent): Axis {
  const [fastestS, slowestS] = widenExtent(padExtent(extentS), MIN_PACE_SPAN_S);
  const { ticks } = createAxis([fastestS, slowestS], PACE_TICKS, formatDuration);
  return { domain: [slowestS, fastestS], ticks };
}

export function createHeartRateAxis(extentBpm: Extent): Axis {
  const domain = widenExtent(padExtent(extentBpm), MIN_HEART_RATE_SPAN_BPM);
  return createAxis(domain, HEART_RATE_TICKS, String);
}

export function createTimeAxis(durationS: number): Axis {
  return createAxis([0, durationS], TIME_TICKS, formatDuration);
}

/** Values are meters. Only the last label names the unit. */
export function createDistanceAxis(distanceM: number, units: Units): Axis {
  const unitCounts = listTickValues([0, distanceM / METERS_PER_UNIT[units]], DISTANCE_TICKS);
  const ticks = unitCounts.map((unitCount, index) => {
    const value = unitCount * METERS_PER_UNIT[units];
    const quantity = getDistanceQuantity(value, units, 2);
    const isLast = index === unitCounts.length - 1;
    return { value, label: isLast ? formatQuantity(quantity) : quantity.value };
  });
  return { domain: [0, distanceM], ticks };
}
