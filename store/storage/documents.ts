import type * as z from 'zod/mini';
import { parseJson } from '@/core/format/parseJson';
import { type SqlConnection } from '@/services/database/Database';

/** A single JSON value that is always read and written whole. */
export interface DocumentType<Value> {
  key: string;
  schema: z.ZodMiniType<Value>;
}

/**
 * Returns null when the document is missing or damaged. A damaged one moves to the key
 * `damaged:<key>`, so that the next write does not erase it.
 */
export async function readDocument<Value>(
  connection: SqlConnection,
  { key, schema }: DocumentType<Value>,
): Promise<Value | null> {
  const [row] = await connection.queryRows<{ json: string }>(
    'SELECT json FROM documents WHERE key = ?',
    [key],
  );
  if (!row) return null;
  const result = schema.safeParse(parseJson(row.json));
  if (result.success) return result.data;
  await connection.runStatement('UPDATE OR REPLACE documents SET key = ? WHERE key = ?', [
    `damaged:${key}`,
    key,
  ]);
  return null;
}

/** Validates `value` first, so that no write can leave the document unreadable. */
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
