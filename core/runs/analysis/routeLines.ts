import { cumsum, pairs, range, sort } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { type RunDetails } from '@/core/runs/schema';
import { widenExtent } from './axis';
import { listContinuousSegments } from './continuousSegments';
import {
  getPointDistance,
  type Point,
  type ProjectedPoint,
  simplifyToCount,
} from './routeGeometry';
import { getPaceQuantile, type SeriesPoint } from './series';
import { timeBisector } from './timeline';

const MAX_POINT_COUNT = 400;
/** Each break takes two of the points. Beyond this count, the narrowest breaks are drawn closed. */
const MAX_BREAK_COUNT = 60;
const TOLERANCE_PT = 0.3;

const FAST_PACE_QUANTILE = 0.1;
const SLOW_PACE_QUANTILE = 0.9;
/** A smaller span would color the noise of a steady run. */
const MIN_PACE_SPAN_SECONDS_PER_KM = 45;

interface RouteEdge {
  from: Point;
  to: Point;
  /** From 0 at the run's slow pace to 1 at its fast pace. */
  relativeSpeed: number;
}

/** Returns the index of the first point after each pause or GPS gap, in ascending order. */
function listBreakIndexes(run: RunDetails, points: Point[]): number[] {
  const indexes = cumsum(listContinuousSegments(run).slice(0, -1), ({ route }) => route.length);
  const widestFirst = sort(indexes, (index) => -getPointDistance(points[index - 1], points[index]));
  return sort(widestFirst.slice(0, MAX_BREAK_COUNT));
}

/**
 * Returns one polyline for each continuous segment, with at most `MAX_POINT_COUNT` points in all.
 * `points` is the projection of `run.route`.
 */
export function listRouteLines(run: RunDetails, points: ProjectedPoint[]): ProjectedPoint[][] {
  const breakIndexes = listBreakIndexes(run, points);
  const breakPoints = breakIndexes.flatMap((index) => [points[index - 1], points[index]]);
  const shapePoints = simplifyToCount(points, MAX_POINT_COUNT - breakPoints.length, TOLERANCE_PT);
  // A straight road needs no points for its shape, but does for its changes of color.
  const colorPointCount = MAX_POINT_COUNT - breakPoints.length - shapePoints.length;
  const colorPoints = range(colorPointCount).map(
    (index) => points[Math.floor((index * points.length) / colorPointCount)],
  );
  const keptPoints = new Set([...breakPoints, ...shapePoints, ...colorPoints]);
  return pairs([0, ...breakIndexes, points.length], (start, end) =>
    points.slice(start, end).filter((point) => keptPoints.has(point)),
  );
}

/** Returns the edges of `lines` with their speeds, or none when the run has no pace. */
export function listRouteEdges(lines: ProjectedPoint[][], series: SeriesPoint[]): RouteEdge[] {
  const fastPace = getPaceQuantile(series, FAST_PACE_QUANTILE);
  const slowPace = getPaceQuantile(series, SLOW_PACE_QUANTILE);
  if (fastPace === null || slowPace === null) return [];
  const paceExtent = widenExtent([fastPace, slowPace], MIN_PACE_SPAN_SECONDS_PER_KM);
  const getRelativeSpeed = scaleLinear(paceExtent, [1, 0]).clamp(true);
  return lines.flatMap((line) =>
    pairs(line, (from, to) => {
      const middleIndex = timeBisector.center(series, (from.elapsedS + to.elapsedS) / 2);
      const pace = series[middleIndex].paceSecondsPerKm;
      return { from, to, relativeSpeed: pace === null ? 0 : getRelativeSpeed(pace) };
    }),
  );
}
