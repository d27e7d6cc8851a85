import sumBy from 'lodash/sumBy';
import { getEpochMs } from '@/core/calendar/timestamp';
import { RUN_START } from '@/core/runs/computeSplits';
import { createHealthMetadata } from '@/core/runs/healthMetadata';
import { type HealthWorkout } from './protocol/effects';
import { type AssembledRun } from './storage/assembleRun';

/** Converts a run, whose times exclude pauses, to the wall-clock times that Health stores. */
export function createHealthWorkout({ record, route }: AssembledRun): HealthWorkout {
  const { samples, pauses } = record;
  const startEpochMs = getEpochMs(record.start);

  /** The instant of a pause converts to the start of that pause. */
  function convertToEpochMs(elapsedS: number): number {
    const pausedS = sumBy(pauses, (pause) => (pause.elapsedS < elapsedS ? pause.durationS : 0));
    return startEpochMs + Math.round((elapsedS + pausedS) * 1000);
  }

  const distanceSamples = samples.slice(1).map((after, index) => {
    const before = samples[index];
    const endEpochMs = convertToEpochMs(after.elapsedS);
    return {
      startEpochMs: endEpochMs - Math.floor((after.elapsedS - before.elapsedS) * 1000),
      endEpochMs,
      distanceM: after.distanceM - before.distanceM,
    };
  });
  return {
    runId: record.id,
    effort: record.effort,
    metadata: createHealthMetadata(record),
    startEpochMs,
    endEpochMs: convertToEpochMs((samples.at(-1) ?? RUN_START).elapsedS),
    pauses: pauses.map(({ elapsedS, durationS }) => ({
      startEpochMs: convertToEpochMs(elapsedS),
      endEpochMs: convertToEpochMs(elapsedS) + durationS * 1000,
    })),
    distanceSamples: distanceSamples.filter(({ distanceM }) => distanceM > 0),
    route: route.map(({ t, ...point }) => ({ ...point, epochMs: convertToEpochMs(t) })),
  };
}
