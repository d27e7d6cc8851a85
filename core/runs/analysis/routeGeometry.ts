import { extent } from 'd3-array';
import { geoOrthographic } from 'd3-geo';
import simplify from 'simplify-js';
import { type RoutePoint, type RunDetails } from '@/core/runs/schema';
import { EARTH_RADIUS_M } from '@/core/tracking/geodesy';

/** A smaller route is not enlarged further, because its shape would be mostly GPS noise. */
const MIN_VISIBLE_SPAN_M = 100;
const TOLERANCE_GROWTH_FACTOR = 1.3;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface ProjectedPoint extends Point {
  elapsedS: number;
}

interface ProjectedRoute {
  points: ProjectedPoint[];
  unitsPerM: number;
}

export function hasRoute({ route }: Pick<RunDetails, 'route'>): boolean {
  return route.length >= 2;
}

export function getPointDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Centers a non-empty `route` in `size`, with north up and one scale for both axes. */
export function projectRoute(route: RoutePoint[], size: Size): ProjectedRoute {
  // A view from above the start is undistorted at any latitude and has no seam at longitude 180.
  const projectToMeters = geoOrthographic()
    .rotate([-route[0].lon, -route[0].lat])
    .scale(EARTH_RADIUS_M);
  const offsets = route.map(({ lat, lon }) => projectToMeters([lon, lat]) ?? [0, 0]);
  const [leftM = 0, rightM = 0] = extent(offsets, ([x]) => x);
  const [topM = 0, bottomM = 0] = extent(offsets, ([, y]) => y);
  const unitsPerM = Math.min(
    size.width / Math.max(rightM - leftM, MIN_VISIBLE_SPAN_M),
    size.height / Math.max(bottomM - topM, MIN_VISIBLE_SPAN_M),
  );
  const points = offsets.map(([x, y], index) => ({
    x: size.width / 2 + (x - (leftM + rightM) / 2) * unitsPerM,
    y: size.height / 2 + (y - (topM + bottomM) / 2) * unitsPerM,
    elapsedS: route[index].t,
  }));
  return { points, unitsPerM };
}

/** Returns at most `maxCount` (2 or more) of `points`, raising `tolerance` as far as needed. */
export function simplifyToCount(points: Point[], maxCount: number, tolerance: number): Point[] {
  const simplified = simplify(points, tolerance);
  return simplified.length <= maxCount
    ? simplified
    : simplifyToCount(simplified, maxCount, tolerance * TOLERANCE_GROWTH_FACTOR);
}
