import { interpolateElapsedS } from './interpolation';
import { type DistanceSample, RUN_START } from './schema';

interface Split {
  distanceM: number;
  durationS: number;
}

/**
 * Returns the split boundaries that the runner passed between two samples. Spoken and stored
 * splits both come from here, so they cannot differ.
 */
export function findSplitBoundaries(
  before: DistanceSample,
  after: DistanceSample,
  splitDistanceM: number,
): DistanceSample[] {
  const boundaries: DistanceSample[] = [];
  const firstNumber = Math.floor(before.distanceM / splitDistanceM) + 1;
  const lastNumber = Math.floor(after.distanceM / splitDistanceM);
  for (let splitNumber = firstNumber; splitNumber <= lastNumber; splitNumber += 1) {
    const distanceM = splitNumber * splitDistanceM;
    boundaries.push({ distanceM, elapsedS: interpolateElapsedS(before, after, distanceM) });
  }
  return boundaries;
}

/** Divides cumulative `samples` into splits of `splitDistanceM` and a last, partial one. */
export function computeSplits(samples: DistanceSample[], splitDistanceM: number): Split[] {
  if (!(splitDistanceM > 0)) {
    throw new RangeError(`splitDistanceM must be positive, received ${splitDistanceM}`);
  }
  const boundaries = samples.flatMap((sample, index) =>
    findSplitBoundaries(samples[index - 1] ?? RUN_START, sample, splitDistanceM),
  );
  const fullSplits = boundaries.map((boundary, index) => ({
    distanceM: splitDistanceM,
    durationS: boundary.elapsedS - (boundaries[index - 1] ?? RUN_START).elapsedS,
  }));
  const lastBoundary = boundaries.at(-1) ?? RUN_START;
  const runEnd = samples.at(-1) ?? RUN_START;
  const partialSplit = {
    distanceM: runEnd.distanceM - lastBoundary.distanceM,
    durationS: runEnd.elapsedS - lastBoundary.elapsedS,
  };
  return partialSplit.distanceM > 0 ? [...fullSplits, partialSplit] : fullSplits;
}

export function computeFullSplits(samples: DistanceSample[], splitDistanceM: number): Split[] {
  return computeSplits(samples, splitDistanceM).filter(
    ({ distanceM }) => distanceM === splitDistanceM,
  );
}
