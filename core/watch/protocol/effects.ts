import * as z from 'zod/mini';
import { scheduleSnapshotSchema } from './snapshot';

/** The names are those of `WKHapticType`. */
const hapticSchema = z.enum([
  'click',
  'start',
  'stop',
  'notification',
  'directionUp',
  'directionDown',
  'success',
]);

const intervalSchema = z.object({ startEpochMs: z.number(), endEpochMs: z.number() });

const healthWorkoutSchema = z.extend(intervalSchema, {
  /** Also the sync identifier, which keeps a second save from creating a second workout. */
  runId: z.string(),
  effort: z.int(),
  metadata: z.record(z.string(), z.string()),
  pauses: z.array(intervalSchema),
  distanceSamples: z.array(z.extend(intervalSchema, { distanceM: z.number() })),
  route: z.array(
    z.object({
      epochMs: z.number(),
      lat: z.number(),
      lon: z.number(),
      horizontalAccuracyM: z.number(),
    }),
  ),
});

export const effectSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('duckAudio') }),
  z.object({ type: z.literal('speak'), utteranceId: z.string(), text: z.string() }),
  z.object({ type: z.literal('stopSpeech') }),
  z.object({ type: z.literal('releaseAudio') }),
  z.object({ type: z.literal('playHaptic'), haptic: hapticSchema }),

  z.object({ type: z.literal('writeFile'), fileName: z.string(), text: z.string() }),
  z.object({ type: z.literal('appendFile'), fileName: z.string(), text: z.string() }),
  z.object({ type: z.literal('readFile'), fileName: z.string() }),
  z.object({ type: z.literal('deleteFile'), fileName: z.string() }),

  z.object({ type: z.literal('requestPermissions') }),
  z.object({ type: z.literal('startSensors'), usesLocation: z.boolean() }),
  z.object({ type: z.literal('stopSensors') }),

  z.object({ type: z.literal('prepareHealthWorkout'), isIndoor: z.boolean() }),
  z.object({ type: z.literal('beginHealthWorkout'), startEpochMs: z.number() }),
  z.object({ type: z.literal('pauseHealthWorkout') }),
  z.object({ type: z.literal('resumeHealthWorkout') }),
  z.object({ type: z.literal('saveHealthWorkout'), workout: healthWorkoutSchema }),
  z.object({ type: z.literal('discardHealthWorkout') }),

  z.object({ type: z.literal('sendContext'), text: z.string() }),
  z.object({ type: z.literal('sendFile'), transferId: z.string(), text: z.string() }),
  z.object({ type: z.literal('publishSnapshot'), snapshot: scheduleSnapshotSchema }),
  z.object({ type: z.literal('logError'), message: z.string() }),
]);

export type Haptic = z.infer<typeof hapticSchema>;
export type HealthWorkout = z.infer<typeof healthWorkoutSchema>;
export type Effect = z.infer<typeof effectSchema>;
