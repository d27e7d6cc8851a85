import * as z from 'zod/mini';
import { timestampSchema } from '@/core/calendar/timestamp';
import { type Units } from '@/core/format/units';
import { paceProfileSchema } from '@/core/pace/schema';
import { programSchema } from '@/core/plan/schema';
import { createDefaultSettings, settingsSchema } from '@/core/settings/schema';

/** When each part was last changed by the runner, so that a merge can prefer the later edit. */
const editTimesSchema = z.object({
  /** When the plan was created, replaced or deleted. With a null program it is a tombstone. */
  program: z.nullable(timestampSchema),
  settings: z.nullable(timestampSchema),
  /** By session id. A session that was never edited has no entry. */
  sessions: z.record(z.string(), timestampSchema),
});

export const trainingDataSchema = z.object({
  program: z.nullable(programSchema),
  /** Null until a 5K time is known. Paces are an estimate until then. */
  paceProfile: z.nullable(paceProfileSchema),
  settings: settingsSchema,
  /** Tombstones that keep a deleted run from returning through Health, the watch or a merge. */
  deletedRunIds: z.array(z.uuid()),
  editTimes: editTimesSchema,
});

/** Everything that the runner's devices share. It holds no run or heart-rate data. */
export type TrainingData = z.infer<typeof trainingDataSchema>;

export function createEmptyTrainingData(units: Units): TrainingData {
  return {
    program: null,
    paceProfile: null,
    settings: createDefaultSettings(units),
    deletedRunIds: [],
    editTimes: { program: null, settings: null, sessions: {} },
  };
}

export function getFiveKSeconds({ paceProfile }: Pick<TrainingData, 'paceProfile'>): number | null {
  return paceProfile?.fiveKSeconds ?? null;
}

/** Settings do not count, because Onboarding can change them before iCloud has answered. */
export function isFreshInstall({ editTimes, paceProfile, deletedRunIds }: TrainingData): boolean {
  return editTimes.program === null && paceProfile === null && deletedRunIds.length === 0;
}
