import moment from 'moment';
import { createTimestamp, getEpochMs, type Timestamp } from '@/core/calendar/timestamp';
import { type TrainingData } from './trainingData';

/** Returns 0 for a part that was never edited. */
export function getEditEpochMs(editTime: Timestamp | null | undefined): number {
  return editTime ? getEpochMs(editTime) : 0;
}

export function getLastEditEpochMs({ editTimes, paceProfile }: TrainingData): number {
  const { program, settings, sessions } = editTimes;
  const timestamps = [program, settings, paceProfile?.updatedAt, ...Object.values(sessions)];
  return Math.max(...timestamps.map(getEditEpochMs));
}

/** Returns `timestamp` if it is after `epochMs`, and otherwise the millisecond after `epochMs`. */
export function advanceTimestamp(timestamp: Timestamp, epochMs: number): Timestamp {
  if (getEpochMs(timestamp) > epochMs) return timestamp;
  return createTimestamp(epochMs + 1, moment.parseZone(timestamp).utcOffset());
}
