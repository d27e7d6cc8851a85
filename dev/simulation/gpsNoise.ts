import { randomInt, randomNormal, randomUniform } from 'd3-random';
import { type Offset } from '@/core/tracking/geodesy';

export type NoiseProfile = 'none' | 'openSky' | 'city';

/** Errors are standard deviations, per axis for positions. The values are assumed, not measured. */
const NOISE_PROFILES = {
  none: {
    driftM: 0,
    jitterM: 0,
    speedErrorMps: 0,
    accuracyM: 1,
    reflectionsPerHour: 0,
    dropoutsPerHour: 0,
  },
  openSky: {
    driftM: 1.8,
    jitterM: 0.45,
    speedErrorMps: 0.11,
    accuracyM: 2.5,
    reflectionsPerHour: 1,
    dropoutsPerHour: 1,
  },
  city: {
    driftM: 4.5,
    jitterM: 0.8,
    speedErrorMps: 0.22,
    accuracyM: 7,
    reflectionsPerHour: 15,
    dropoutsPerHour: 10,
  },
} satisfies Record<NoiseProfile, object>;

const DRIFT_CORRELATION_S = 75;
const SPEED_ERROR_CORRELATION_S = 3;
const REFLECTION_RANGE_M = [10, 35] as const;
const MAX_REFLECTION_DURATION_S = 4;
const MAX_DROPOUT_DURATION_S = 12;

interface GpsError extends Offset {
  speedMps: number;
  /** The accuracy that the receiver reports, which does not reveal a reflection. */
  accuracyM: number;
}

/** Returns a generator of normal noise in which consecutive seconds are correlated. */
function createCorrelatedNoise(
  deviation: number,
  correlationS: number,
  random: () => number,
): () => number {
  const getNormal = randomNormal.source(random)(0, deviation);
  const correlation = Math.exp(-1 / correlationS);
  let noise = getNormal();
  return () => {
    noise = correlation * noise + Math.sqrt(1 - correlation ** 2) * getNormal();
    return noise;
  };
}

/** Returns a generator that reports, for each second, whether a random fault is active. */
function createFaultSchedule(
  faultsPerHour: number,
  maxDurationS: number,
  random: () => number,
): () => boolean {
  const getDurationS = randomInt.source(random)(1, maxDurationS + 1);
  let remainingS = 0;
  return () => {
    if (remainingS > 0) remainingS -= 1;
    else if (random() < faultsPerHour / 3600) remainingS = getDurationS();
    return remainingS > 0;
  };
}

/** Returns a generator of the offset that a signal reflected by a building adds to the position. */
function createReflectionNoise(reflectionsPerHour: number, random: () => number): () => Offset {
  const isReflected = createFaultSchedule(reflectionsPerHour, MAX_REFLECTION_DURATION_S, random);
  const getSeparationM = randomUniform.source(random)(...REFLECTION_RANGE_M);
  let lengthM = 0;
  let radians = 0;
  return () => {
    if (!isReflected()) {
      lengthM = 0;
    } else if (lengthM === 0) {
      lengthM = getSeparationM();
      radians = 2 * Math.PI * random();
    }
    return { eastM: lengthM * Math.sin(radians), northM: lengthM * Math.cos(radians) };
  };
}

/** Returns a generator of the receiver's error for each second, which is null during a dropout. */
export function createGpsNoise(
  profileName: NoiseProfile,
  random: () => number,
): () => GpsError | null {
  const profile = NOISE_PROFILES[profileName];
  const getEastDriftM = createCorrelatedNoise(profile.driftM, DRIFT_CORRELATION_S, random);
  const getNorthDriftM = createCorrelatedNoise(profile.driftM, DRIFT_CORRELATION_S, random);
  const getSpeedErrorMps = createCorrelatedNoise(
    profile.speedErrorMps,
    SPEED_ERROR_CORRELATION_S,
    random,
  );
  const getJitterM = randomNormal.source(random)(0, profile.jitterM);
  const getReflection = createReflectionNoise(profile.reflectionsPerHour, random);
  const isDropout = createFaultSchedule(profile.dropoutsPerHour, MAX_DROPOUT_DURATION_S, random);
  return () => {
    const reflection = getReflection();
    const error = {
      eastM: getEastDriftM() + getJitterM() + reflection.eastM,
      northM: getNorthDriftM() + getJitterM() + reflection.northM,
      speedMps: getSpeedErrorMps(),
      accuracyM: profile.accuracyM,
    };
    return isDropout() ? null : error;
  };
}
