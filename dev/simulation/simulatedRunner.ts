import { randomLcg } from 'd3-random';
import { scaleLinear } from 'd3-scale';
import { type Position } from '@/core/tracking/geodesy';
import { type LocationSample } from '@/core/tracking/tracker';
import { createGpsNoise, type NoiseProfile } from './gpsNoise';
import { createLoopRoute } from './loopRoute';
import { translatePosition } from './offset';

/** Prospect Park, Brooklyn. */
const DEFAULT_START: Position = { lat: 40.6602, lon: -73.969 };
const HEART_RATE_LAG_S = 25;
/** A pedometer estimates the stride length, so its distance has a constant scale error. */
const PEDOMETER_SCALES: Record<NoiseProfile, number> = { none: 1, openSky: 0.98, city: 0.98 };

/** Maps a speed in m/s to the heart rate at which a recreational runner settles. */
const getSteadyHeartRateBpm = scaleLinear([0, 1.4, 2.5, 3.4, 4.5], [78, 104, 142, 172, 188]).clamp(
  true,
);

export interface SimulatedRunnerOptions {
  /** An integer that determines the route and the noise. */
  seed: number;
  noiseProfile?: NoiseProfile;
  hasSpeedChannel?: boolean;
  start?: Position;
  loopLengthM?: number;
}

/** The sensor readings at the end of one simulated second. Distances are cumulative. */
export interface SimulatedSecond {
  elapsedS: number;
  /** Null during a GPS dropout. */
  location: LocationSample | null;
  heartRateBpm: number;
  pedometerDistanceM: number;
  trueDistanceM: number;
}

export interface SimulatedRunner {
  /** Runs for one second at the true speed `speedMps`. The first call returns `elapsedS` 1. */
  advanceSecond(speedMps: number): SimulatedSecond;
}

export function createSimulatedRunner({
  seed,
  noiseProfile = 'openSky',
  hasSpeedChannel = true,
  start = DEFAULT_START,
  loopLengthM,
}: SimulatedRunnerOptions): SimulatedRunner {
  const random = randomLcg(seed);
  // The first output of a linear congruential generator is nearly equal for consecutive seeds.
  random();
  const getRouteOffset = createLoopRoute(random, loopLengthM);
  const getGpsError = createGpsNoise(noiseProfile, random);
  let elapsedS = 0;
  let trueDistanceM = 0;
  let heartRateBpm = getSteadyHeartRateBpm(0);

  function measureLocation(speedMps: number): LocationSample | null {
    const error = getGpsError();
    if (!error) return null;
    const truePosition = translatePosition(start, getRouteOffset(trueDistanceM));
    return {
      elapsedS,
      ...translatePosition(truePosition, error),
      horizontalAccuracyM: error.accuracyM,
      speedMps: hasSpeedChannel ? Math.abs(speedMps + error.speedMps) : null,
    };
  }

  return {
    advanceSecond(speedMps) {
      elapsedS += 1;
      trueDistanceM += speedMps;
      heartRateBpm += (getSteadyHeartRateBpm(speedMps) - heartRateBpm) / HEART_RATE_LAG_S;
      return {
        elapsedS,
        location: measureLocation(speedMps),
        heartRateBpm: Math.round(heartRateBpm),
        pedometerDistanceM: trueDistanceM * PEDOMETER_SCALES[noiseProfile],
        trueDistanceM,
      };
    },
  };
}
