import { type EventOfType, type WatchEvent } from '@/core/watch/protocol/events';

/** Health's limit for route points. A less accurate fix counts as no fix. */
export const MAX_FIX_ACCURACY_M = 50;

export type Fix = EventOfType<'location'>;

/** The latest valid reading of each sensor. */
export interface SensorReadings {
  fix: Fix | null;
  pedometerM: number;
  heartRate: { bpm: number; epochMs: number } | null;
}

export const NO_READINGS: SensorReadings = { fix: null, pedometerM: 0, heartRate: null };

export function isFixAccurate(fix: Fix, maxAccuracyM = MAX_FIX_ACCURACY_M): boolean {
  const accuracyM = fix.horizontalAccuracyM;
  return accuracyM === null || (accuracyM >= 0 && accuracyM <= maxAccuracyM);
}

export function updateReadings(readings: SensorReadings, event: WatchEvent): SensorReadings {
  switch (event.type) {
    case 'location':
      return isFixAccurate(event) ? { ...readings, fix: event } : readings;
    case 'pedometer':
      return { ...readings, pedometerM: Math.max(readings.pedometerM, event.distanceM) };
    case 'heartRate': {
      const bpm = Math.round(event.heartRateBpm);
      return bpm > 0 ? { ...readings, heartRate: { bpm, epochMs: event.epochMs } } : readings;
    }
    default:
      return readings;
  }
}
