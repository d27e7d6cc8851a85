import * as z from 'zod/mini';
import {
  pauseSchema,
  routePointSchema,
  runSampleSchema,
  runSummarySchema,
  spokenCueSchema,
  stepResultSchema,
} from '@/core/runs/schema';
import { createColumnsSchema, packColumns } from '@/core/watch/columns';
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

const seriesSchema = z.object({
  samples: createColumnsSchema(loggedSampleSchema),
  route: createColumnsSchema(loggedRoutePointSchema),
  pauses: z.array(pauseSchema),
  stepResults: z.array(stepResultSchema),
  cues: z.array(spokenCueSchema),
});

/** A logged batch can omit an empty series. */
const loggedBatchSchema = z.extend(z.partial(seriesSchema), { index: z.int() });

const lineSchema = z.union([loggedBatchSchema, headerSchema]);

export type RunHeader = z.infer<typeof headerSchema>;
export type LoggedSample = z.infer<typeof loggedSampleSchema>;
export type LoggedRoutePoint = z.infer<typeof loggedRoutePointSchema>;
export type RunSeries = z.infer<typeof seriesSchema>;

/** What was recorded between two checkpoints. */
export interface RunBatch extends RunSeries {
  /** Recovery can write the last batch a second time. The later one replaces the earlier. */
  index: number;
}

function createEmptySeries(): RunSeries {
  return { samples: [], route: [], pauses: [], stepResults: [], cues: [] };
}

export function createBatch(index: number): RunBatch {
  return { index, ...createEmptySeries() };
}

function appendLine(runId: string, line: object): Effect {
  return { type: 'appendFile', fileName: getRunLogFileName(runId), text: formatJsonLine(line) };
}

export function appendBatch(
  runId: string,
  { index, samples, route, ...rareSeries }: RunBatch,
): Effect {
  return appendLine(runId, {
    index,
    samples: packColumns(loggedSampleSchema, samples),
    route: packColumns(loggedRoutePointSchema, route),
    ...Object.fromEntries(Object.entries(rareSeries).filter(([, items]) => items.length > 0)),
  });
}

/** `run` may be a whole record, of which only the header fields are written. */
export function appendHeader(run: RunHeader): Effect {
  return appendLine(run.id, headerSchema.parse(run));
}

function addBatch(series: RunSeries, batch: Partial<RunSeries>): void {
  series.samples.push(...(batch.samples ?? []));
  series.route.push(...(batch.route ?? []));
  series.pauses.push(...(batch.pauses ?? []));
  series.stepResults.push(...(batch.stepResults ?? []));
  series.cues.push(...(batch.cues ?? []));
}

export function parseRunLog(text: string): { header: RunHeader | null; series: RunSeries } {
  const series = createEmptySeries();
  let header: RunHeader | null = null;
  let lastBatch: Partial<RunBatch> = {};
  for (const line of parseJsonLines(text, lineSchema)) {
    if ('index' in line) {
      if (line.index !== lastBatch.index) addBatch(series, lastBatch);
      lastBatch = line;
    } else {
      header = line;
    }
  }
  addBatch(series, lastBatch);
  return { header, series };
}

export function readRunLog(runId: string): Effect {
  return { type: 'readFile', fileName: getRunLogFileName(runId) };
}

export function deleteRunLog(runId: string): Effect {
  return { type: 'deleteFile', fileName: getRunLogFileName(runId) };
}
