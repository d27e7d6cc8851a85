import mean from 'lodash/mean';
import { METERS_PER_UNIT } from '@/core/format/units';
import { getAveragePace } from '@/core/pace/averagePace';
import { computeFullSplits } from './computeSplits';
import { RUN_START, type RunRecord, type RunSample } from './schema';

export type RunRecording = Omit<
  RunRecord,
  'durationS' | 'distanceM' | 'avgPaceS' | 'avgHr' | 'splits'
>;

export function getAverageHeartRateBpm(samples: RunSample[]): number | null {
  const heartRatesBpm = samples.flatMap((sample) => sample.heartRateBpm ?? []);
  return heartRatesBpm.length === 0 ? null : Math.round(mean(heartRatesBpm));
}

/** Completes `recording` with the totals and splits that follow from its samples. */
export function createRunRecord(recording: RunRecording): RunRecord {
  const { elapsedS, distanceM } = recording.samples.at(-1) ?? RUN_START;
  const averagePace = getAveragePace({ distanceM, durationS: elapsedS });
  return {
    ...recording,
    durationS: Math.round(elapsedS),
    distanceM,
    avgPaceS: averagePace === null ? null : Math.round(averagePace),
    avgHr: getAverageHeartRateBpm(recording.samples),
    splits: computeFullSplits(recording.samples, METERS_PER_UNIT.km).map((split, index) => ({
      km: index + 1,
      seconds: Math.round(split.durationS),
    })),
  };
}
