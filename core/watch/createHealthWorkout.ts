import round from 'lodash/round';
import { getEpochMs, MS_PER_SECOND } from '@/core/calendar/timestamp';
import { convertToEpochMs } from '@/core/runs/clockTime';
import { createHealthMetadata } from '@/core/runs/healthMetadata';
import { type DistanceSample, RUN_START } from '@/core/runs/schema';
import { type HealthWorkout } from './protocol/effects';
import { type AssembledRun } from './storage/assembleRun';

/** Millimeters, in which a mile is exact. */
const DISTANCE_DECIMAL_COUNT = 3;

/** Runs of up to two hours keep all their samples. The limit bounds the memory of a longer one. */
const MAX_DISTANCE_SAMPLE_COUNT = 2500;

/** Keeps the last sample, and the one at each pause so that no interval spans a pause. */
function downsampleDistances({ samples, pauses }: AssembledRun): DistanceSample[] {
  const stride = Math.ceil(samples.length / MAX_DISTANCE_SAMPLE_COUNT);
  const pauseTimesS = new Set(pauses.map(({ elapsedS }) => elapsedS));
  return samples.filter(
    ({ elapsedS }, index) =>
      index % stride === 0 || index === samples.length - 1 || pauseTimesS.has(elapsedS),
  );
}

/** Converts a run, whose times exclude pauses, to the wall-clock times that Health stores. */
export function createHealthWorkout(record: AssembledRun): HealthWorkout {
  const { route, pauses } = record;
  const samples = downsampleDistances(record);
  const distanceSamples = samples.map((after, index) => {
    const before = samples[index - 1] ?? RUN_START;
    const endEpochMs = convertToEpochMs(record, after.elapsedS);
    return {
      startEpochMs: endEpochMs - Math.floor((after.elapsedS - before.elapsedS) * MS_PER_SECOND),
      endEpochMs,
      distanceM: round(after.distanceM - before.distanceM, DISTANCE_DECIMAL_COUNT),
    };
  });
  return {
    runId: record.id,
    effort: record.effort,
    metadata: createHealthMetadata(record),
    startEpochMs: getEpochMs(record.start),
    endEpochMs: convertToEpochMs(record, (samples.at(-1) ?? RUN_START).elapsedS),
    pauses: pauses.map(({ elapsedS, durationS }) => ({
      startEpochMs: convertToEpochMs(record, elapsedS),
      endEpochMs: convertToEpochMs(record, elapsedS) + durationS * MS_PER_SECOND,
    })),
    distanceSamples: distanceSamples.filter(({ distanceM }) => distanceM > 0),
    route: route.map(({ t, ...point }) => ({ ...point, epochMs: convertToEpochMs(record, t) })),
  };
}
