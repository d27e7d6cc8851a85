import * as z from 'zod/mini';
import { type RunSummary, runSummarySchema } from './schema';

/** The keys in a Health workout's metadata from which another device rebuilds the run. */
export const HEALTH_METADATA_KEYS = {
  runId: 'PacenoteRunId',
  sessionId: 'PacenoteSessionId',
  kind: 'PacenoteKind',
  effort: 'PacenoteEffort',
  /** Health's own start date has no UTC offset, which decides the local day of the run. */
  start: 'PacenoteStart',
} as const;

const runMetadataSchema = z.pick(runSummarySchema, {
  id: true,
  sessionId: true,
  kind: true,
  effort: true,
  start: true,
});

export type RunMetadata = z.infer<typeof runMetadataSchema>;

export function createHealthMetadata(run: RunSummary): Record<string, string> {
  return {
    [HEALTH_METADATA_KEYS.runId]: run.id,
    [HEALTH_METADATA_KEYS.kind]: run.kind,
    [HEALTH_METADATA_KEYS.effort]: String(run.effort),
    [HEALTH_METADATA_KEYS.start]: run.start,
    ...(run.sessionId !== null && { [HEALTH_METADATA_KEYS.sessionId]: run.sessionId }),
  };
}

/** Returns null unless `metadata` describes a Pacenote run. */
export function parseHealthMetadata(metadata: Record<string, unknown>): RunMetadata | null {
  const result = runMetadataSchema.safeParse({
    id: metadata[HEALTH_METADATA_KEYS.runId],
    sessionId: metadata[HEALTH_METADATA_KEYS.sessionId] ?? null,
    kind: metadata[HEALTH_METADATA_KEYS.kind],
    effort: Number(metadata[HEALTH_METADATA_KEYS.effort]),
    start: metadata[HEALTH_METADATA_KEYS.start],
  });
  return result.data ?? null;
}
