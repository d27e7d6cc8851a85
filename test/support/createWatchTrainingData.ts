import { type Program } from '@/core/plan/schema';
import { type Settings } from '@/core/settings/schema';
import { createEmptyTrainingData, type TrainingData } from '@/core/sync/trainingData';
import { PLAN_START_DATE } from './plans';

export interface TrainingOptions {
  program?: Program | null;
  fiveKSeconds?: number | null;
  settings?: Partial<Settings>;
  editedAt?: string;
}

export function createWatchTrainingData({
  program = null,
  fiveKSeconds = 1500,
  settings = {},
  editedAt = `${PLAN_START_DATE}T06:00:00.000-05:00`,
}: TrainingOptions = {}): TrainingData {
  const empty = createEmptyTrainingData('km');
  return {
    ...empty,
    program,
    paceProfile:
      fiveKSeconds === null ? null : { fiveKSeconds, source: 'typed', updatedAt: editedAt },
    settings: { ...empty.settings, ...settings },
    editTimes: { ...empty.editTimes, program: editedAt },
  };
}
