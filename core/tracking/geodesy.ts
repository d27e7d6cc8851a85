import CheapRuler from 'cheap-ruler';

/** The mean radius, for map projections. */
export const EARTH_RADIUS_M = 6_371_008.8;

/** The precision of a stored or exported coordinate, about 0.1 m. */
export const COORDINATE_DECIMAL_COUNT = 6;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Latitude and longitude in degrees. */
export interface Position {
  lat: number;
  lon: number;
}

/** A vector on the ground plane. */
export interface Offset {
  eastM: number;
  northM: number;
}

/** The ruler follows the WGS 84 ellipsoid, as GPS does. A sphere is off by up to 0.6%. */
function createRuler(from: Position, to: Position): CheapRuler {
  return new CheapRuler((from.lat + to.lat) / 2, 'meters');
}

/** Returns the distance between two positions that are at most a few hundred kilometers apart. */
export function getDistanceM(from: Position, to: Position): number {
  return createRuler(from, to).distance([from.lon, from.lat], [to.lon, to.lat]);
}

export function getOffset(from: Position, to: Position): Offset {
  const ruler = createRuler(from, to);
  const distanceM = ruler.distance([from.lon, from.lat], [to.lon, to.lat]);
  const bearingDegrees = ruler.bearing([from.lon, from.lat], [to.lon, to.lat]);
  return {
    eastM: distanceM * Math.sin(bearingDegrees * RADIANS_PER_DEGREE),
    northM: distanceM * Math.cos(bearingDegrees * RADIANS_PER_DEGREE),
  };
}

export function getLengthM({ eastM, northM }: Offset): number {
  return Math.sqrt(eastM * eastM + northM * northM);
}

export function addOffsets(first: Offset, second: Offset): Offset {
  return { eastM: first.eastM + second.eastM, northM: first.northM + second.northM };
}
