import attempt from 'lodash/attempt';
import type * as z from 'zod/mini';

/** The newline comes first, so that an append that was cut off cannot damage the next one. */
export function formatJsonLine(value: unknown): string {
  return `\n${JSON.stringify(value)}`;
}

/** Returns the lines that match `schema`, and skips damaged ones. */
export function parseJsonLines<Line>(text: string, schema: z.ZodMiniType<Line>): Line[] {
  return text.split('\n').flatMap((line) => {
    const result = schema.safeParse(attempt((): unknown => JSON.parse(line)));
    return result.success ? [result.data] : [];
  });
}
