import { bisector, min } from 'd3-array';
import { type PaceUpdate } from '@/core/pace/paceUpdate';
import { RACE_DISTANCES_M } from '@/core/pace/racePace';
import { MIN_FIVE_K_SECONDS } from '@/core/pace/schema';
import { listContinuousSegments } from './analysis/continuousSegments';
import { interpolateElapsedS } from './interpolation';
import { type DistanceSample, type RunRecord } from './schema';

const FIVE_K_M = RACE_DISTANCES_M['5k'];

const distanceBisector = bisector((sample: DistanceSample) => sample.distanceM);

/** Returns the duration of the fastest `distanceM` in `samples`, or null if they cover less. */
export function findFastestSegmentDurationS(
  samples: DistanceSample[],
  distanceM: number,
): number | null {
  // Speed is constant between samples, so the fastest segment starts or ends at one.
  function getDurationFromS(start: DistanceSample): number | undefined {
    const endM = start.distanceM + distanceM;
    const index = distanceBisector.left(samples, endM);
    if (index === samples.length) return undefined;
    return interpolateElapsedS(samples[index - 1], samples[index], endM) - start.elapsedS;
  }
  function getDurationUntilS(end: DistanceSample): number | undefined {
    const startM = end.distanceM - distanceM;
    const index = distanceBisector.right(samples, startM);
    if (index === 0) return undefined;
    return end.elapsedS - interpolateElapsedS(samples[index - 1], samples[index], startM);
  }
  const durationsS = [...samples.map(getDurationFromS), ...samples.map(getDurationUntilS)];
  return min(durationsS.filter((durationS) => durationS !== undefined)) ?? null;
}

function findTrialDurationS({ kind, stepResults }: RunRecord): number | undefined {
  if (kind !== 'trial') return undefined;
  return stepResults.find(
    ({ step, isComplete }) => isComplete && step.measure === 'distance' && step.amount === FIVE_K_M,
  )?.durationS;
}

/**
 * Returns the time of a completed trial, or else of the fastest 5K that GPS measured without a
 * break. A time under 15:00 is taken for a ride or a GPS fault, and is ignored.
 */
export function measureFiveK(run: RunRecord): Omit<PaceUpdate, 'runId'> | null {
  const trialDurationS = findTrialDurationS(run);
  const isTrial = trialDurationS !== undefined;
  const durationsS = isTrial
    ? [trialDurationS]
    : listContinuousSegments(run).flatMap(
        ({ samples }) => findFastestSegmentDurationS(samples, FIVE_K_M) ?? [],
      );
  const durationS = min(durationsS.map(Math.round).filter((value) => value >= MIN_FIVE_K_SECONDS));
  return durationS === undefined ? null : { durationS, source: isTrial ? 'trial' : 'run' };
}
