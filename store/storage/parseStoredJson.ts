import attempt from 'lodash/attempt';
import type * as z from 'zod/mini';

/** Returns undefined when `json` is damaged. */
export function parseStoredJson<Value>(
  json: string,
  schema: z.ZodMiniType<Value>,
): Value | undefined {
  return schema.safeParse(attempt((): unknown => JSON.parse(json))).data;
}
