import round from 'lodash/round';
import { type RunDetails } from '@/core/runs/schema';
import { hasRoute, projectRoute, simplifyToCount } from './routeGeometry';

const UNIT_SQUARE = { width: 1, height: 1 };
const MAX_POINT_COUNT = 64;
const DECIMAL_COUNT = 2;
const TOLERANCE = 0.01;

/** One polyline of `[x, y]` points, centered in the unit square, with y growing southward. */
type RouteThumbnail = [x: number, y: number][];

/** Floating-point error can put a point just outside the square, which would round to -0. */
function roundCoordinate(value: number): number {
  return round(Math.max(0, value), DECIMAL_COUNT);
}

/** Returns the outline of the route in true proportions, or null when the run has no route. */
export function createRouteThumbnail(run: Pick<RunDetails, 'route'>): RouteThumbnail | null {
  if (!hasRoute(run)) return null;
  const { points } = projectRoute(run.route, UNIT_SQUARE);
  return simplifyToCount(points, MAX_POINT_COUNT, TOLERANCE).map(({ x, y }) => [
    roundCoordinate(x),
    roundCoordinate(y),
  ]);
}
