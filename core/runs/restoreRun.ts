import { cumsum, pairs, sum } from 'd3-array';
import clamp from 'lodash/clamp';
import uniqBy from 'lodash/uniqBy';
import { MS_PER_SECOND } from '@/core/calendar/timestamp';
import { getDistanceM } from '@/core/tracking/geodesy';
import { findNearestInTime } from './analysis/timeline';
import { createRunRecord } from './createRunRecord';
import { type RunMetadata } from './healthMetadata';
import { type DistanceSample, type RoutePoint, RUN_START, type RunRecord } from './schema';

/** Distance samples that add up to less than this fraction of the workout are incomplete. */
const MIN_SAMPLED_FRACTION = 0.99;
/** A faster leg of a route is a jump across a pause that Health has no record of. */
const MAX_LEG_SPEED_MPS = 12;

export interface EpochInterval {
  startEpochMs: number;
  endEpochMs: number;
}

/** What Health holds of a run. Each list is in time order, and is empty if it cannot be read. */
export interface HealthRecording extends EpochInterval {
  healthId: string;
  metadata: RunMetadata;
  distanceM: number;
  pauses: EpochInterval[];
  distanceSamples: (EpochInterval & { distanceM: number })[];
  heartRates: { epochMs: number; heartRateBpm: number }[];
  route: { epochMs: number; lat: number; lon: number }[];
}

function convertToElapsedS(recording: HealthRecording, epochMs: number): number {
  const { startEpochMs, endEpochMs, pauses } = recording;
  const instantMs = clamp(epochMs, startEpochMs, endEpochMs);
  const pausedMs = sum(
    pauses,
    (pause) => clamp(instantMs, pause.startEpochMs, pause.endEpochMs) - pause.startEpochMs,
  );
  return (instantMs - startEpochMs - pausedMs) / MS_PER_SECOND;
}

function accumulateDistanceSamples(recording: HealthRecording): DistanceSample[] {
  let totalM = 0;
  // The start of each interval is a sample too, because Health has none for standing still.
  return recording.distanceSamples.flatMap(({ startEpochMs, endEpochMs, distanceM }) => {
    const start = { elapsedS: convertToElapsedS(recording, startEpochMs), distanceM: totalM };
    totalM += distanceM;
    return [start, { elapsedS: convertToElapsedS(recording, endEpochMs), distanceM: totalM }];
  });
}

/** Spreads `distanceM` over `route` in proportion to the length of each leg. */
function distributeDistance(route: RoutePoint[], distanceM: number): DistanceSample[] {
  const legsM = pairs(route, (from, to) => {
    const legM = getDistanceM(from, to);
    return legM > MAX_LEG_SPEED_MPS * (to.t - from.t) ? 0 : legM;
  });
  const routeM = sum(legsM);
  if (routeM === 0) return [];
  return Array.from(cumsum([0, ...legsM]), (coveredM, index) => ({
    elapsedS: route[index].t,
    distanceM: distanceM * (coveredM / routeM),
  }));
}

function restoreDistanceSeries(recording: HealthRecording, route: RoutePoint[]): DistanceSample[] {
  const { distanceM, distanceSamples, endEpochMs } = recording;
  const sampledM = sum(distanceSamples, (sample) => sample.distanceM);
  const samples =
    sampledM >= distanceM * MIN_SAMPLED_FRACTION
      ? accumulateDistanceSamples(recording)
      : distributeDistance(route, distanceM);
  const end = {
    elapsedS: convertToElapsedS(recording, endEpochMs),
    distanceM: Math.max(distanceM, sampledM),
  };
  const earlierSamples = [RUN_START, ...samples].filter(({ elapsedS }) => elapsedS < end.elapsedS);
  return [...uniqBy(earlierSamples, (sample) => sample.elapsedS), end];
}

/** Rebuilds a run from Health, which has neither its step results nor its cues. */
export function restoreRun(recording: HealthRecording): RunRecord {
  const route = recording.route.map(({ lat, lon, epochMs }) => ({
    lat,
    lon,
    t: convertToElapsedS(recording, epochMs),
  }));
  const heartRates = recording.heartRates.map(({ epochMs, heartRateBpm }) => ({
    elapsedS: convertToElapsedS(recording, epochMs),
    heartRateBpm: Math.round(heartRateBpm),
  }));
  return createRunRecord({
    ...recording.metadata,
    healthId: recording.healthId,
    route,
    samples: restoreDistanceSeries(recording, route).map((sample) => ({
      ...sample,
      heartRateBpm: findNearestInTime(heartRates, sample.elapsedS)?.heartRateBpm ?? null,
    })),
    pauses: recording.pauses.map(({ startEpochMs, endEpochMs }) => ({
      elapsedS: convertToElapsedS(recording, startEpochMs),
      durationS: (endEpochMs - startEpochMs) / MS_PER_SECOND,
    })),
    stepResults: [],
    cues: [],
  });
}
