import * as z from 'zod/mini';
import { timestampSchema } from '@/core/calendar/timestamp';
import { routePointSchema, runRecordSchema, runSampleSchema } from '@/core/runs/schema';
import { parseVersionedJson, type VersionedResult } from '@/core/sync/parseVersionedJson';
import { syncDocumentSchema } from '@/core/sync/syncDocument';
import { workoutSchema } from '@/core/workout/schema';
import { createColumnsSchema, packColumns } from './columns';

// The messages between phone and watch. Native code carries them as opaque JSON text.

export const MESSAGE_VERSION = 1;

const version = z.literal(MESSAGE_VERSION);

const phoneMessageSchema = z.discriminatedUnion('type', [
  z.object({
    version,
    type: z.literal('context'),
    /** Identifies the content of `document`. The watch returns it in `contextAcknowledged`. */
    revision: z.string(),
    sentAt: timestampSchema,
    document: syncDocumentSchema,
  }),
  z.object({
    version,
    type: z.literal('workoutRequest'),
    requestId: z.uuid(),
    sentAt: timestampSchema,
    sessionId: z.nullable(z.uuid()),
    workout: workoutSchema,
  }),
  z.object({ version, type: z.literal('runAcknowledged'), runId: z.uuid() }),
]);

const packedRunSchema = z.extend(runRecordSchema, {
  samples: createColumnsSchema(runSampleSchema),
  route: createColumnsSchema(routePointSchema),
});

const watchMessageSchema = z.discriminatedUnion('type', [
  z.object({ version, type: z.literal('run'), run: packedRunSchema }),
  z.object({ version, type: z.literal('contextAcknowledged'), revision: z.string() }),
]);

/** A message that the phone sends. */
export type PhoneMessage = z.infer<typeof phoneMessageSchema>;

/** A message that the watch sends. */
export type WatchMessage = z.infer<typeof watchMessageSchema>;

export function serializeMessage(message: PhoneMessage | WatchMessage): string {
  if (message.type !== 'run') return JSON.stringify(message);
  const samples = packColumns(runSampleSchema, message.run.samples);
  const route = packColumns(routePointSchema, message.run.route);
  return JSON.stringify({ ...message, run: { ...message.run, samples, route } });
}

export function parsePhoneMessage(text: string): VersionedResult<PhoneMessage> {
  return parseVersionedJson(text, phoneMessageSchema, MESSAGE_VERSION);
}

export function parseWatchMessage(text: string): VersionedResult<WatchMessage> {
  return parseVersionedJson(text, watchMessageSchema, MESSAGE_VERSION);
}
