import * as z from 'zod/mini';
import { type CalendarDate } from '@/core/calendar/calendarDate';
import { createTimestamp, getLocalDate } from '@/core/calendar/timestamp';
import { QUICK_START_KINDS } from '@/core/workout/quickStart';

/** What a button does. It is opaque to the host. A Quick Start kind selects that workout. */
export const actionSchema = z.enum([
  ...QUICK_START_KINDS,
  'start',
  'startIndoor',
  'requestPermissions',
  'skip',
  'back',
  'pause',
  'resume',
  'nextStep',
  'speakStats',
  'end',
  'confirmEnd',
  'decreaseEffort',
  'increaseEffort',
  'save',
  'discard',
  'confirmDiscard',
]);

const permissionSchema = z.enum(['undetermined', 'granted', 'denied']);

const permissionsSchema = z.object({
  health: permissionSchema,
  location: permissionSchema,
  motion: permissionSchema,
});

const envelope = {
  /** A new lowercase UUID. A run or an utterance takes the id of the event that starts it. */
  id: z.string(),
  epochMs: z.number(),
  utcOffsetMinutes: z.number(),
};

/** The host appends these events to the journal before it dispatches them. */
export const sensorEventSchema = z.discriminatedUnion('type', [
  z.object({
    ...envelope,
    type: z.literal('location'),
    /** When the position was measured, which precedes `epochMs` in a batch. */
    fixEpochMs: z.number(),
    lat: z.number(),
    lon: z.number(),
    /** As in Core Location, a negative value marks the fix as invalid. */
    horizontalAccuracyM: z.nullable(z.number()),
    /** As in Core Location, a negative value marks the speed as invalid. */
    speedMps: z.nullable(z.number()),
  }),
  z.object({
    ...envelope,
    type: z.literal('pedometer'),
    /** Cumulative since `startSensors`. */
    distanceM: z.number(),
  }),
  z.object({ ...envelope, type: z.literal('heartRate'), heartRateBpm: z.number() }),
]);

export const watchEventSchema = z.discriminatedUnion('type', [
  sensorEventSchema,
  z.object({
    ...envelope,
    type: z.literal('launched'),
    fileNames: z.array(z.string()),
    /** By file name, the text of each file that does not have the extension `.run`. */
    fileTexts: z.record(z.string(), z.string()),
    /** From the region settings. It selects the units until the runner's settings arrive. */
    usesMetricSystem: z.boolean(),
  }),
  z.object({ ...envelope, type: z.literal('tick') }),
  z.object({ ...envelope, type: z.literal('action'), action: actionSchema }),
  z.object({ ...envelope, type: z.literal('permissions'), permissions: permissionsSchema }),
  z.object({ ...envelope, type: z.literal('phoneMessage'), text: z.string() }),
  z.object({ ...envelope, type: z.literal('phoneReachable') }),
  z.object({ ...envelope, type: z.literal('phoneLaunch') }),
  z.object({ ...envelope, type: z.literal('cloudDocument'), text: z.string() }),
  z.object({
    ...envelope,
    type: z.literal('fileRead'),
    fileName: z.string(),
    /** Empty when the file is missing or unreadable. */
    text: z.string(),
  }),
  z.object({ ...envelope, type: z.literal('speechEnded'), utteranceId: z.string() }),
  z.object({
    ...envelope,
    type: z.literal('healthSaveSucceeded'),
    runId: z.string(),
    healthId: z.string(),
  }),
  z.object({ ...envelope, type: z.literal('healthSaveFailed'), runId: z.string() }),
]);

export type Action = z.infer<typeof actionSchema>;
export type Permissions = z.infer<typeof permissionsSchema>;
export type WatchEvent = z.infer<typeof watchEventSchema>;
export type EventOfType<Type extends WatchEvent['type']> = Extract<WatchEvent, { type: Type }>;
export type EventEnvelope = Pick<WatchEvent, keyof typeof envelope>;

export function getAction(event: WatchEvent): Action | null {
  return event.type === 'action' ? event.action : null;
}

export function getEventDate({ epochMs, utcOffsetMinutes }: EventEnvelope): CalendarDate {
  return getLocalDate(createTimestamp(epochMs, utcOffsetMinutes));
}
