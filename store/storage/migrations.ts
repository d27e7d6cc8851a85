import { type SqlConnection } from '@/services/database/Database';

/** `PRAGMA user_version` counts the applied migrations. Append only: never edit a released one. */
const MIGRATIONS = [
  {
    name: 'Create documents and runs',
    sql: `
      CREATE TABLE documents (
        key TEXT PRIMARY KEY,
        json TEXT NOT NULL
      );

      CREATE TABLE runs (
        id TEXT PRIMARY KEY NOT NULL,
        session_id TEXT,
        kind TEXT NOT NULL,
        start TEXT NOT NULL,
        start_epoch_ms INTEGER NOT NULL,
        duration_s INTEGER NOT NULL,
        distance_m REAL NOT NULL,
        avg_pace_s INTEGER,
        avg_hr INTEGER,
        effort INTEGER NOT NULL,
        health_id TEXT,
        origin TEXT NOT NULL,
        five_k_seconds INTEGER,
        thumbnail_points TEXT
      );
      CREATE INDEX runs_by_start ON runs (start_epoch_ms, id);
      CREATE INDEX runs_by_session ON runs (session_id);
      CREATE INDEX runs_by_five_k ON runs (five_k_seconds);
      CREATE INDEX runs_without_health_id ON runs (start_epoch_ms) WHERE health_id IS NULL;
      CREATE INDEX runs_without_route ON runs (origin) WHERE thumbnail_points IS NULL;

      CREATE TABLE run_details (
        run_id TEXT PRIMARY KEY,
        json TEXT NOT NULL
      );

      CREATE TABLE run_totals (
        period TEXT NOT NULL,
        start_date TEXT NOT NULL,
        run_count INTEGER NOT NULL,
        distance_m REAL NOT NULL,
        is_streak_start INTEGER NOT NULL DEFAULT FALSE,
        PRIMARY KEY (period, start_date)
      );
      CREATE INDEX streak_starts ON run_totals (start_date) WHERE is_streak_start;
    `,
  },
];

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [{ user_version: appliedCount }] = await connection.queryRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (appliedCount > MIGRATIONS.length) {
    throw new Error(`user_version must be at most ${MIGRATIONS.length}, found ${appliedCount}`);
  }
  // An up-to-date database is not written to, so that the app still opens on a full disk.
  for (let index = appliedCount; index < MIGRATIONS.length; index += 1) {
    await connection.executeScript(`${MIGRATIONS[index].sql} PRAGMA user_version = ${index + 1};`);
  }
}
