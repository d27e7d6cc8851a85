import * as z from 'zod/mini';
import { ESTIMATED_FIVE_K_SECONDS } from './paceZones';
import { type FiveKTime, MAX_FIVE_K_SECONDS } from './schema';

const MIN_IMPROVEMENT_S = 5;

export const paceUpdateSchema = z.object({
  runId: z.uuid(),
  /** The measured 5K time, which can exceed `MAX_FIVE_K_SECONDS`. */
  durationS: z.int(),
  source: z.enum(['trial', 'run']),
});

/** A 5K time that waits for the runner to accept or decline it. */
export type PaceUpdate = z.infer<typeof paceUpdateSchema>;

export type PaceUpdateOutcome = 'first' | 'faster' | 'unchanged' | 'slower';

export function getProposedTime({ durationS, source }: PaceUpdate): FiveKTime {
  return { fiveKSeconds: Math.min(durationS, MAX_FIVE_K_SECONDS), source };
}

/** A trial always counts. Any other run must beat the time that the paces come from. */
export function shouldOfferUpdate(update: PaceUpdate, fiveKSeconds: number | null): boolean {
  const improvementS = (fiveKSeconds ?? ESTIMATED_FIVE_K_SECONDS) - update.durationS;
  return update.source === 'trial' || improvementS >= MIN_IMPROVEMENT_S;
}

/** A new trial replaces an unanswered update. Any other run does only when it is faster. */
export function shouldReplaceUpdate(pending: PaceUpdate | null, candidate: PaceUpdate): boolean {
  return !pending || candidate.source === 'trial' || candidate.durationS < pending.durationS;
}

export function getUpdateOutcome(
  update: PaceUpdate,
  fiveKSeconds: number | null,
): PaceUpdateOutcome {
  if (fiveKSeconds === null) return 'first';
  const proposedSeconds = getProposedTime(update).fiveKSeconds;
  if (proposedSeconds === fiveKSeconds) return 'unchanged';
  return proposedSeconds < fiveKSeconds ? 'faster' : 'slower';
}
