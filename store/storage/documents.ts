import type * as z from 'zod/mini';
import { type SqlConnection } from '@/services/database/Database';

/** A single JSON value that is always read and written whole. */
export interface DocumentType<Value> {
  key: string;
  schema: z.ZodMiniType<Value>;
}

export async function readDocument<Value>(
  connection: SqlConnection,
  { key, schema }: DocumentType<Value>,
): Promise<Value | null> {
  const [row] = await connection.queryRows<{ json: string }>(
    'SELECT json FROM documents WHERE key = ?',
    [key],
  );
  return row ? schema.parse(JSON.parse(row.json)) : null;
}

/** Validates `value` first, so that no write can make the next launch fail. */
export async function writeDocument<Value>(
  connection: SqlConnection,
  { key, schema }: DocumentType<Value>,
  value: Value,
): Promise<void> {
  await connection.runStatement('INSERT OR REPLACE INTO documents (key, json) VALUES (?, ?)', [
    key,
    JSON.stringify(schema.parse(value)),
  ]);
}
