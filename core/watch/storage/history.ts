import * as z from 'zod/mini';
import { timestampSchema } from '@/core/calendar/timestamp';
import { runSummarySchema } from '@/core/runs/schema';
import { parseVersionedJson } from '@/core/sync/parseVersionedJson';
import { type Effect } from '@/core/watch/protocol/effects';
import { workoutSchema } from '@/core/workout/schema';
import { HISTORY_FILE_NAME } from './fileNames';

const HISTORY_VERSION = 1;

const historySchema = z.object({
  version: z.literal(HISTORY_VERSION),
  /** The latest runs, which mark their sessions as done before the phone knows of them. */
  savedRuns: z.array(runSummarySchema),
  /** The latest workout that the phone sent. It is pending until it is started or dismissed. */
  request: z.nullable(
    z.object({
      sentAt: timestampSchema,
      sessionId: z.nullable(z.uuid()),
      workout: workoutSchema,
      isPending: z.boolean(),
    }),
  ),
});

/** What happened on this watch and must outlast a restart. */
export type History = z.infer<typeof historySchema>;

export function parseHistory(text = ''): History {
  const result = parseVersionedJson(text, historySchema, HISTORY_VERSION);
  return result.success ? result.data : { version: HISTORY_VERSION, savedRuns: [], request: null };
}

export function writeHistory(history: History): Effect {
  return { type: 'writeFile', fileName: HISTORY_FILE_NAME, text: JSON.stringify(history) };
}
