import { cumsum } from 'd3-array';
import { formatQuantity, METERS_PER_UNIT, type Units } from '@/core/format/units';
import { computeFullSplits } from '@/core/runs/computeSplits';
import { type DistanceSample } from '@/core/runs/schema';
import { getText } from '@/i18n';
import { getPointDistance, type Point, type ProjectedPoint } from './routeGeometry';
import { findNearestInTime } from './timeline';

const MAX_MARKER_COUNT = 12;
const MARKER_INTERVALS = [1, 2, 5];
const MAX_MARKER_INTERVAL = 10;
const MIN_MARKER_SPACING_PT = 21;

const MAX_SCALE_BAR_WIDTH_PT = 90;
const METERS_PER_SCALE_UNIT = { ...METERS_PER_UNIT, m: 1, ft: 0.3048 };

type ScaleUnit = keyof typeof METERS_PER_SCALE_UNIT;

const SCALE_BAR_LENGTHS: Record<Units, { unit: ScaleUnit; counts: number[] }[]> = {
  km: [
    { unit: 'm', counts: [10, 20, 50, 100, 200, 500] },
    { unit: 'km', counts: [1, 2, 5, 10, 20, 50] },
  ],
  mi: [
    { unit: 'ft', counts: [50, 100, 200, 500, 1000] },
    { unit: 'mi', counts: [0.25, 0.5, 1, 2, 5, 10, 20] },
  ],
};

export interface SplitMarker extends Point {
  splitNumber: number;
}

export interface ScaleBar {
  width: number;
  label: string;
}

/** Marks every 1, 2, 5 or 10 splits, except in a GPS gap or on top of another marker. */
export function listSplitMarkers(
  samples: DistanceSample[],
  points: ProjectedPoint[],
  units: Units,
): SplitMarker[] {
  const splitDistanceM = METERS_PER_UNIT[units];
  const splits = computeFullSplits(samples, splitDistanceM);
  const endTimesS = cumsum(splits, (split) => split.durationS);
  const interval =
    MARKER_INTERVALS.find((size) => splits.length / size <= MAX_MARKER_COUNT) ??
    MAX_MARKER_INTERVAL;
  const markers: SplitMarker[] = [];
  for (let splitNumber = interval; splitNumber <= splits.length; splitNumber += interval) {
    const point = findNearestInTime(points, endTimesS[splitNumber - 1]);
    const otherPoints = [points[0], points[points.length - 1], ...markers];
    if (point && !otherPoints.some((otherPoint) => isOverlapping(point, otherPoint))) {
      markers.push({ x: point.x, y: point.y, splitNumber });
    }
  }
  return markers;
}

function isOverlapping(marker: Point, otherMarker: Point): boolean {
  return getPointDistance(marker, otherMarker) < MIN_MARKER_SPACING_PT;
}

/** Returns the longest round distance that fits the bar at a map scale of `unitsPerM`. */
export function getScaleBar(unitsPerM: number, units: Units): ScaleBar {
  const bars = SCALE_BAR_LENGTHS[units].flatMap(({ unit, counts }) =>
    counts.map((count) => ({
      width: count * METERS_PER_SCALE_UNIT[unit] * unitsPerM,
      label: formatQuantity({ value: String(count), unit: getText(`format.unit.${unit}`) }),
    })),
  );
  return bars.findLast(({ width }) => width <= MAX_SCALE_BAR_WIDTH_PT) ?? bars[0];
}
