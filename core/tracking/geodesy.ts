import { geoDistance } from 'd3-geo';

export const EARTH_RADIUS_M = 6_371_008.8;

/** Latitude and longitude in degrees. */
export interface Position {
  lat: number;
  lon: number;
}

/** Returns the great-circle distance between two positions. */
export function getDistanceM(from: Position, to: Position): number {
  return EARTH_RADIUS_M * geoDistance([from.lon, from.lat], [to.lon, to.lat]);
}
