import { type RunSummary } from './schema';

/** The keys in a Health workout's metadata from which another device rebuilds the run. */
export const HEALTH_METADATA_KEYS = {
  runId: 'PacenoteRunId',
  sessionId: 'PacenoteSessionId',
  kind: 'PacenoteKind',
  effort: 'PacenoteEffort',
} as const;

export function createHealthMetadata(run: RunSummary): Record<string, string> {
  return {
    [HEALTH_METADATA_KEYS.runId]: run.id,
    [HEALTH_METADATA_KEYS.kind]: run.kind,
    [HEALTH_METADATA_KEYS.effort]: String(run.effort),
    ...(run.sessionId !== null && { [HEALTH_METADATA_KEYS.sessionId]: run.sessionId }),
  };
}
