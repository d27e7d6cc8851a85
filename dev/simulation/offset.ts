import { EARTH_RADIUS_M, type Position } from '@/core/tracking/geodesy';
import { geoRotation } from 'd3-geo';

const METERS_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

/** A displacement on the ground plane. */
export interface Offset {
  eastM: number;
  northM: number;
}

/** Returns the position at `offset` from `origin`. */
export function translatePosition(origin: Position, offset: Offset): Position {
  // Degrees are square at latitude 0, so the offset is applied there and rotated to `origin`.
  const [lon, lat] = geoRotation([-origin.lon, -origin.lat]).invert([
    offset.eastM / METERS_PER_DEGREE,
    offset.northM / METERS_PER_DEGREE,
  ]);
  return { lat, lon };
}
