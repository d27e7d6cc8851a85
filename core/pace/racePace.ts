import { METERS_PER_UNIT } from '@/core/format/units';
import { ESTIMATED_FIVE_K_SECONDS, type PaceRange } from './paceZones';

export const RACE_DISTANCES_M = { '5k': 5000, '10k': 10_000, half: 21_097.5, marathon: 42_195 };

const RIEGEL_EXPONENT = 1.06;

/** Predicts a finish time from a 5K time with Riegel's formula. */
export function predictRaceDurationS(distanceM: number, fiveKSeconds: number | null): number {
  const distanceRatio = distanceM / RACE_DISTANCES_M['5k'];
  return (fiveKSeconds ?? ESTIMATED_FIVE_K_SECONDS) * distanceRatio ** RIEGEL_EXPONENT;
}

export function getRacePaceRange(distanceM: number, fiveKSeconds: number | null): PaceRange {
  const predictedPace =
    (predictRaceDurationS(distanceM, fiveKSeconds) * METERS_PER_UNIT.km) / distanceM;
  // The formula is optimistic for the marathon, so that range is wider.
  const slowdownFactor = distanceM >= RACE_DISTANCES_M.marathon ? 1.06 : 1.03;
  return {
    paceMin: Math.round(predictedPace),
    paceMax: Math.round(predictedPace * slowdownFactor),
  };
}
