import * as z from 'zod/mini';
import { timestampSchema } from '@/core/calendar/timestamp';
import { type RunSummary, runSummarySchema } from '@/core/runs/schema';
import { parseVersionedJson } from '@/core/sync/parseVersionedJson';
import { type WatchState } from '@/core/watch/state';
import { type Transition } from '@/core/watch/transition';
import { workoutSchema } from '@/core/workout/schema';
import { HISTORY_FILE_NAME } from './fileNames';

const HISTORY_VERSION = 1;
const MAX_SAVED_RUN_COUNT = 20;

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

/** The watch's own state that persists across launches. */
export type History = z.infer<typeof historySchema>;

export function parseHistory(text = ''): History {
  const result = parseVersionedJson(text, historySchema, HISTORY_VERSION);
  return result.success ? result.data : { version: HISTORY_VERSION, savedRuns: [], request: null };
}

/** Applies `changes` to the history and writes its file. */
export function updateHistory(state: WatchState, changes: Partial<History>): Transition {
  const history = { ...state.history, ...changes };
  return {
    state: { ...state, history },
    effects: [{ type: 'writeFile', fileName: HISTORY_FILE_NAME, text: JSON.stringify(history) }],
  };
}

export function recordSavedRun(state: WatchState, run: RunSummary): Transition {
  const otherRuns = state.history.savedRuns.filter(({ id }) => id !== run.id);
  const savedRuns = [...otherRuns, runSummarySchema.parse(run)].slice(-MAX_SAVED_RUN_COUNT);
  return updateHistory(state, { savedRuns });
}
