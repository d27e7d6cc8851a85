import { parseJson } from '@/core/format/parseJson';
import { type SessionRun } from '@/core/plan/completeSessionOfRun';
import { type RunDetails, runDetailsSchema, type RunSummary } from '@/core/runs/schema';
import { type SqlConnection, type SqlValue } from '@/services/database/Database';

/** A run from Health lacks the step results and the cues of the watch's own recording. */
export type RunOrigin = 'watch' | 'health';

/** A listed run. It has no `sessionId`, because the plan's `session.runId` holds that link. */
export interface StoredRun extends Omit<RunSummary, 'sessionId'> {
  origin: RunOrigin;
  /** The `points` of an SVG polyline in the unit square, or null without a route. */
  thumbnailPoints: string | null;
}

const SELECT_RUNS = `
  SELECT id, kind, start, duration_s AS durationS, distance_m AS distanceM,
    avg_pace_s AS avgPaceS, avg_hr AS avgHr, effort, health_id AS healthId, origin,
    thumbnail_points AS thumbnailPoints
  FROM runs`;

export function readRunPage(
  connection: SqlConnection,
  { offset, limit }: { offset: number; limit: number },
): Promise<StoredRun[]> {
  return connection.queryRows(
    `${SELECT_RUNS} ORDER BY start_epoch_ms DESC, id DESC LIMIT ? OFFSET ?`,
    [limit, offset],
  );
}

export function readRunsSince(connection: SqlConnection, epochMs: number): Promise<StoredRun[]> {
  return connection.queryRows(`${SELECT_RUNS} WHERE start_epoch_ms >= ?`, [epochMs]);
}

export function readRunsById(connection: SqlConnection, runIds: string[]): Promise<StoredRun[]> {
  return connection.queryRows(`${SELECT_RUNS} WHERE id IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(runIds),
  ]);
}

/** Oldest first. */
export function readSessionRuns(
  connection: SqlConnection,
  sessionIds: string[],
): Promise<SessionRun[]> {
  return connection.queryRows(
    `SELECT id, session_id AS sessionId, start FROM runs
    WHERE session_id IN (SELECT value FROM json_each(?)) ORDER BY start_epoch_ms`,
    [JSON.stringify(sessionIds)],
  );
}

/** Returns null when the details are missing or damaged. */
export async function readRunDetails(
  connection: SqlConnection,
  runId: string,
): Promise<RunDetails | null> {
  const [row] = await connection.queryRows<{ json: string }>(
    'SELECT json FROM run_details WHERE run_id = ?',
    [runId],
  );
  if (!row) return null;
  return runDetailsSchema.safeParse(parseJson(row.json)).data ?? null;
}

async function readIds(
  connection: SqlConnection,
  sql: string,
  parameters?: SqlValue[],
): Promise<string[]> {
  const rows = await connection.queryRows<{ id: string }>(sql, parameters);
  return rows.map((row) => row.id);
}

/** Returns the `runIds` that are not stored, in the same order. */
export function readMissingRunIds(connection: SqlConnection, runIds: string[]): Promise<string[]> {
  return readIds(
    connection,
    'SELECT value AS id FROM json_each(?) WHERE value NOT IN (SELECT runs.id FROM runs)',
    [JSON.stringify(runIds)],
  );
}

export function readRestoredRunIdsWithoutRoute(connection: SqlConnection): Promise<string[]> {
  return readIds(
    connection,
    `SELECT id FROM runs WHERE origin = 'health' AND thumbnail_points IS NULL`,
  );
}

export function readRunIds(connection: SqlConnection): Promise<string[]> {
  return readIds(connection, 'SELECT id FROM runs ORDER BY start_epoch_ms');
}

export function readRunIdsWithRoute(connection: SqlConnection): Promise<string[]> {
  return readIds(
    connection,
    'SELECT id FROM runs WHERE thumbnail_points IS NOT NULL ORDER BY start_epoch_ms',
  );
}

export function readRunIdsWithoutHealthId(connection: SqlConnection): Promise<string[]> {
  return readIds(connection, 'SELECT id FROM runs WHERE health_id IS NULL ORDER BY start_epoch_ms');
}

export async function readBestFiveKSeconds(connection: SqlConnection): Promise<number | null> {
  const [row] = await connection.queryRows<{ fiveKSeconds: number | null }>(
    'SELECT min(five_k_seconds) AS fiveKSeconds FROM runs',
  );
  return row.fiveKSeconds;
}
