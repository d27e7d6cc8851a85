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
        id TEXT PRIMARY KEY,
        start_epoch_ms INTEGER NOT NULL,
        json TEXT NOT NULL
      );
      CREATE INDEX runs_by_start ON runs (start_epoch_ms);
      CREATE TABLE run_details (
        run_id TEXT PRIMARY KEY,
        json TEXT NOT NULL
      );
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
