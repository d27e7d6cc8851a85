import * as z from 'zod/mini';
import {
  pauseSchema,
  routePointSchema,
  runSampleSchema,
  runSummarySchema,
  spokenCueSchema,
  stepResultSchema,
} from '@/core/runs/schema';
import { type Effect } from '@/core/watch/protocol/effects';
import { getRunLogFileName } from './fileNames';
import { formatJsonLine, parseJsonLines } from './jsonLines';

// A run is one append-only file from its first second until the phone acknowledges it. Nothing in
// the file is rewritten, so a failed write can damage only its own line.

/** A later header replaces an earlier one. */
const headerSchema = z.pick(runSummarySchema, {
  id: true,
  sessionId: true,
  kind: true,
  start: true,
  effort: true,
  healthId: true,
});

/** `distanceM` is null in a sample that was taken while no sensor measured distance. */
const loggedSampleSchema = z.extend(runSampleSchema, {
  distanceM: z.nullable(runSampleSchema.shape.distanceM),
});

const loggedRoutePointSchema = z.extend(routePointSchema, { horizontalAccuracyM: z.number() });

/** What was recorded between two checkpoints. */
const batchSchema = z.object({
  /** Recovery can write a batch a second time. The later one replaces the earlier. */
  index: z.int(),
  samples: z.array(loggedSampleSchema),
  route: z.array(loggedRoutePointSchema),
  pauses: z.array(pauseSchema),
  stepResults: z.array(stepResultSchema),
  cues: z.array(spokenCueSchema),
});

const runLogEntrySchema = z.union([
  z.object({ batch: batchSchema }),
  z.object({ header: headerSchema }),
]);

export type RunHeader = z.infer<typeof headerSchema>;
export type LoggedSample = z.infer<typeof loggedSampleSchema>;
export type LoggedRoutePoint = z.infer<typeof loggedRoutePointSchema>;
export type RunBatch = z.infer<typeof batchSchema>;
type RunLogEntry = z.infer<typeof runLogEntrySchema>;

function appendEntry(runId: string, entry: RunLogEntry): Effect {
  return { type: 'appendFile', fileName: getRunLogFileName(runId), text: formatJsonLine(entry) };
}

export function appendBatch(runId: string, batch: RunBatch): Effect {
  return appendEntry(runId, { batch });
}

/** `run` may be a whole record, of which only the header fields are written. */
export function appendHeader(run: RunHeader): Effect {
  return appendEntry(run.id, { header: headerSchema.parse(run) });
}

export function parseRunLog(text: string): { header: RunHeader | null; batches: RunBatch[] } {
  let header: RunHeader | null = null;
  const batchesByIndex = new Map<number, RunBatch>();
  for (const entry of parseJsonLines(text, runLogEntrySchema)) {
    if ('header' in entry) header = entry.header;
    else batchesByIndex.set(entry.batch.index, entry.batch);
  }
  return { header, batches: [...batchesByIndex.values()] };
}

export function readRunLog(runId: string): Effect {
  return { type: 'readFile', fileName: getRunLogFileName(runId) };
}

export function deleteRunLog(runId: string): Effect {
  return { type: 'deleteFile', fileName: getRunLogFileName(runId) };
}
