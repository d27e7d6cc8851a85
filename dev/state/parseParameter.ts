import type * as z from 'zod/mini';

/** Returns undefined when `query` has no parameter `name`, and throws when its value is invalid. */
export function parseParameter<Value>(
  query: URLSearchParams,
  name: string,
  schema: z.ZodMiniType<Value>,
): Value | undefined {
  const text = query.get(name);
  if (text === null) return undefined;
  const result = schema.safeParse(text);
  if (result.success) return result.data;
  throw new RangeError(
    `The URL parameter "${name}" cannot be "${text}". docs/preview.md lists its values.`,
  );
}
