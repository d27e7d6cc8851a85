import type * as z from 'zod/mini';
import { parseJson } from '@/core/format/parseJson';

/** One curly apostrophe would make QuickJS hold the whole file with two bytes per character. */
function escapeNonAscii(json: string): string {
  return json.replace(
    /[^ -~]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** The newline comes first, so that an append that was cut off cannot damage the next one. */
export function formatJsonLine(value: unknown): string {
  return `\n${escapeNonAscii(JSON.stringify(value))}`;
}

/** Yields the lines that match `schema`, one at a time to limit memory, and skips damaged ones. */
export function* parseJsonLines<Line>(text: string, schema: z.ZodMiniType<Line>): Generator<Line> {
  for (const [lineText] of text.matchAll(/[^\n]+/g)) {
    const result = schema.safeParse(parseJson(lineText));
    if (result.success) yield result.data;
  }
}
