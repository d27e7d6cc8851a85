import { type CueSettings } from '@/core/settings/schema';

export type DriftCue =
  { type: 'speedUp' | 'easeOff'; paceSecondsPerKm: number } | { type: 'backOnPace' };

/** What to announce, without its wording. */
export type Cue =
  | DriftCue
  | { type: 'stepChange'; stepIndex: number }
  | { type: 'stepWarning'; endingStepIndex: number }
  | { type: 'split'; splitNumber: number; durationS: number; heartRateBpm: number | null }
  | { type: 'halfway' | 'finish' | 'pause' | 'resume' }
  | {
      type: 'stats';
      stepIndex: number;
      paceSecondsPerKm: number | null;
      distanceM: number;
      heartRateBpm: number | null;
    };

/** How long before a step's end its warning comes: seconds or meters, by the step's measure. */
export const STEP_WARNING_AMOUNTS = { time: 10, distance: 100 };

export function isCueEnabled(type: Cue['type'], settings: CueSettings): boolean {
  switch (type) {
    case 'speedUp':
    case 'easeOff':
    case 'backOnPace':
      return settings.drift;
    case 'finish':
      return settings.stepChange;
    case 'pause':
    case 'resume':
      return Object.values(settings).includes(true);
    case 'stats':
      return true;
    default:
      return settings[type];
  }
}
