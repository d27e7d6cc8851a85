import * as z from 'zod/mini';
import { timestampSchema } from '@/core/calendar/timestamp';

export const MIN_FIVE_K_SECONDS = 900;
export const MAX_FIVE_K_SECONDS = 3600;

export const fiveKSecondsSchema = z
  .int()
  .check(z.gte(MIN_FIVE_K_SECONDS), z.lte(MAX_FIVE_K_SECONDS));

export const paceProfileSchema = z.object({
  fiveKSeconds: fiveKSecondsSchema,
  source: z.enum(['typed', 'health', 'trial', 'run']),
  updatedAt: timestampSchema,
});

export type PaceProfile = z.infer<typeof paceProfileSchema>;

/** A 5K time that is not stored as the pace profile yet. */
export type FiveKTime = Pick<PaceProfile, 'fiveKSeconds' | 'source'>;
