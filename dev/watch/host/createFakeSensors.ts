import { type LocationSample } from '@/core/tracking/tracker';
import { type Effect } from '@/core/watch/protocol/effects';
import { type HostEvent } from './createWatchHost';

/** One instant of a simulated or recorded run. */
export interface SensorInput {
  location: Omit<LocationSample, 'elapsedS'> | null;
  heartRateBpm: number | null;
  /** Cumulative from any origin. */
  pedometerDistanceM?: number | null;
  /** How long before its delivery `location` was measured. */
  locationAgeMs?: number;
}

interface FakeSensors {
  /** Turns the sensors on and off. Other effects are ignored. */
  executeEffect(effect: Effect): void;
  /** Returns the events that the sensors which are on report for `input`. */
  createEvents(input: SensorInput, epochMs: number): HostEvent[];
}

export function createFakeSensors(): FakeSensors {
  let session: { usesLocation: boolean; pedometerOriginM: number } | null = null;
  let lastPedometerM = 0;
  return {
    executeEffect(effect) {
      if (effect.type === 'stopSensors') session = null;
      if (effect.type === 'startSensors') {
        session = { usesLocation: effect.usesLocation, pedometerOriginM: lastPedometerM };
      }
    },
    createEvents(
      { location, heartRateBpm, pedometerDistanceM = null, locationAgeMs = 0 },
      epochMs,
    ) {
      lastPedometerM = pedometerDistanceM ?? lastPedometerM;
      if (!session) return [];
      const events: HostEvent[] = [];
      if (heartRateBpm !== null) events.push({ type: 'heartRate', heartRateBpm });
      if (pedometerDistanceM !== null) {
        events.push({
          type: 'pedometer',
          distanceM: pedometerDistanceM - session.pedometerOriginM,
        });
      }
      if (location && session.usesLocation) {
        const { lat, lon, horizontalAccuracyM, speedMps } = location;
        events.push({
          type: 'location',
          fixEpochMs: epochMs - locationAgeMs,
          lat,
          lon,
          horizontalAccuracyM,
          speedMps,
        });
      }
      return events;
    },
  };
}
