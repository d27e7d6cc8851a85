import { cumsum, pairs, range } from 'd3-array';
import { randomUniform } from 'd3-random';
import { scaleLinear } from 'd3-scale';
import { type Offset } from '@/core/tracking/geodesy';

const CORNER_COUNT = 14;
const POINTS_PER_CORNER = 12;
const STREET_CORNER_PROBABILITY = 0.4;
/** The distance before and after a street corner over which the runner turns. */
const STREET_CORNER_M = 7;

function getSeparationM(from: Offset, to: Offset): number {
  return Math.hypot(to.eastM - from.eastM, to.northM - from.northM);
}

function interpolateOffset(from: Offset, to: Offset, fraction: number): Offset {
  return {
    eastM: from.eastM + fraction * (to.eastM - from.eastM),
    northM: from.northM + fraction * (to.northM - from.northM),
  };
}

/** Returns corners in order of bearing from their center, so that the loop never crosses itself. */
function createCorners(random: () => number): Offset[] {
  const createUniform = randomUniform.source(random);
  const meanRadiusM = createUniform(330, 480)();
  const longAxisRadians = createUniform(0, 2 * Math.PI)();
  return range(CORNER_COUNT).map((index) => {
    const radians = (2 * Math.PI * (index + createUniform(-0.3, 0.3)())) / CORNER_COUNT;
    const radiusM = meanRadiusM * (1 + 0.3 * Math.cos(2 * radians)) * createUniform(0.72, 1.2)();
    return {
      eastM: radiusM * Math.sin(longAxisRadians + radians),
      northM: radiusM * Math.cos(longAxisRadians + radians),
    };
  });
}

/** Replaces each corner with a quadratic Bézier curve: a tight street corner or a wide bend. */
function roundCorners(corners: Offset[], random: () => number): Offset[] {
  return corners.flatMap((corner, index) => {
    const isStreetCorner = random() < STREET_CORNER_PROBABILITY;
    const [entry, exit] = [-1, 1].map((direction) => {
      const neighbor = corners[(index + direction + corners.length) % corners.length];
      const fraction = isStreetCorner ? STREET_CORNER_M / getSeparationM(corner, neighbor) : 0.45;
      return interpolateOffset(corner, neighbor, fraction);
    });
    return range(POINTS_PER_CORNER).map((pointIndex) => {
      const fraction = pointIndex / (POINTS_PER_CORNER - 1);
      return interpolateOffset(
        interpolateOffset(entry, corner, fraction),
        interpolateOffset(corner, exit, fraction),
        fraction,
      );
    });
  });
}

/**
 * Returns a function from the distance along a random loop to the offset from its start.
 * Without `lengthM`, the loop is about 3 km long.
 */
export function createLoopRoute(
  random: () => number,
  lengthM?: number,
): (distanceM: number) => Offset {
  const [start, ...otherPoints] = roundCorners(createCorners(random), random);
  const points = [start, ...otherPoints, start];
  const distancesM = [0, ...cumsum(pairs(points, getSeparationM))];
  const lapM = distancesM[distancesM.length - 1];
  const getEastM = scaleLinear(
    distancesM,
    points.map(({ eastM }) => eastM - start.eastM),
  );
  const getNorthM = scaleLinear(
    distancesM,
    points.map(({ northM }) => northM - start.northM),
  );
  const scale = (lengthM ?? lapM) / lapM;
  return (distanceM) => ({
    eastM: scale * getEastM((distanceM / scale) % lapM),
    northM: scale * getNorthM((distanceM / scale) % lapM),
  });
}
