import * as z from 'zod/mini';
import { parseJson } from '@/core/format/parseJson';

export type VersionedResult<Data> =
  { success: true; data: Data } | { success: false; error: 'newerVersion' | 'unreadable' };

const versionSchema = z.object({ version: z.number() });

/**
 * Parses text from another device, which may run another release. Data from a newer release is
 * distinguished from damaged data, because it must be kept for after the update.
 */
export function parseVersionedJson<Data>(
  text: string,
  schema: z.ZodMiniType<Data>,
  supportedVersion: number,
): VersionedResult<Data> {
  const value = parseJson(text);
  const result = schema.safeParse(value);
  if (result.success) return { success: true, data: result.data };
  const version = versionSchema.safeParse(value).data?.version ?? supportedVersion;
  return { success: false, error: version > supportedVersion ? 'newerVersion' : 'unreadable' };
}
