export const PACE_ZONES = ['easy', 'long', 'tempo', 'intervals'] as const;

export type PaceZone = (typeof PACE_ZONES)[number];

/** Both bounds are in seconds per kilometer, so `paceMin` is the faster one. */
export interface PaceRange {
  paceMin: number;
  paceMax: number;
}

/** Paces come from this 5K time, 35:00, wherever `fiveKSeconds` is null. */
export const ESTIMATED_FIVE_K_SECONDS = 2100;

const PERCENT_OF_FIVE_K_PACE: Record<PaceZone, { min: number; max: number }> = {
  easy: { min: 125, max: 135 },
  long: { min: 120, max: 130 },
  tempo: { min: 106, max: 110 },
  intervals: { min: 97, max: 102 },
};

function scaleFiveKPace(fiveKSeconds: number | null, percent: number): number {
  // Multiplying the integers first keeps a half second exact, so that it rounds up reliably.
  return Math.round(((fiveKSeconds ?? ESTIMATED_FIVE_K_SECONDS) * percent) / (5 * 100));
}

export function getPaceRange(zone: PaceZone, fiveKSeconds: number | null): PaceRange {
  const { min, max } = PERCENT_OF_FIVE_K_PACE[zone];
  return { paceMin: scaleFiveKPace(fiveKSeconds, min), paceMax: scaleFiveKPace(fiveKSeconds, max) };
}

export function getMiddlePace({ paceMin, paceMax }: PaceRange): number {
  return (paceMin + paceMax) / 2;
}
