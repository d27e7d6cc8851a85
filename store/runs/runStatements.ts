import { getEpochMs } from '@/core/calendar/timestamp';
import { createRouteThumbnail } from '@/core/runs/analysis/routeThumbnail';
import { measureFiveK } from '@/core/runs/measureFiveK';
import { runDetailsSchema, type RunRecord } from '@/core/runs/schema';
import { type SqlConnection } from '@/services/database/Database';
import { type RunOrigin, type StoredRun } from './runQueries';
import { updateTotals } from './runTotals';

export async function insertRunRows(
  connection: SqlConnection,
  run: RunRecord,
  origin: RunOrigin,
): Promise<void> {
  await connection.runStatement(
    `INSERT INTO runs (
      id, session_id, kind, start, start_epoch_ms, duration_s, distance_m, avg_pace_s, avg_hr,
      effort, health_id, origin, five_k_seconds, thumbnail_points
    ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      run.id,
      run.sessionId,
      run.kind,
      run.start,
      getEpochMs(run.start),
      run.durationS,
      run.distanceM,
      run.avgPaceS,
      run.avgHr,
      run.effort,
      run.healthId,
      origin,
      measureFiveK(run)?.durationS ?? null,
      createRouteThumbnail(run)?.flat().join(' ') ?? null,
    ],
  );
  await connection.runStatement('INSERT INTO run_details (run_id, json) VALUES (?, ?)', [
    run.id,
    JSON.stringify(runDetailsSchema.parse(run)),
  ]);
  await updateTotals(connection, run.start, { runCount: 1, distanceM: run.distanceM });
}

export async function deleteRunRows(connection: SqlConnection, run: StoredRun): Promise<void> {
  await connection.runStatement('DELETE FROM runs WHERE id = ?', [run.id]);
  await connection.runStatement('DELETE FROM run_details WHERE run_id = ?', [run.id]);
  await updateTotals(connection, run.start, { runCount: -1, distanceM: -run.distanceM });
}

export function updateHealthId(
  connection: SqlConnection,
  runId: string,
  healthId: string,
): Promise<void> {
  return connection.runStatement('UPDATE runs SET health_id = ? WHERE id = ?', [healthId, runId]);
}
