import { createFiveKInput, type FiveKInput, parseFiveKInput } from '@/app/fiveKTime/fiveKInput';
import { type FiveKTime } from '@/core/pace/schema';
import { type GoalAnswers } from '@/core/plan/generateProgram';
import { getDefaultLongestRunM } from '@/core/plan/goalLimits';
import { type TrainingData } from '@/core/sync/trainingData';

export interface GoalDraft extends Omit<GoalAnswers, 'longestRecentRunM'> {
  /** Empty when the runner chose a time trial. */
  fiveKInput: FiveKInput;
  /** Null until the runner has answered. */
  longestRecentRunM: number | null;
}

export interface StepProps {
  draft: GoalDraft;
  onChange(changes: Partial<GoalDraft>): void;
  onContinue(): void;
}

const DEFAULT_ANSWERS = { type: '10k', raceDate: null, daysPerWeek: 4, longRunDay: 0 } as const;

/** Starts from the current goal and 5K time, when there are any. */
export function createGoalDraft({ program, paceProfile }: TrainingData): GoalDraft {
  const { type, raceDate, daysPerWeek, longRunDay } = program?.goal ?? DEFAULT_ANSWERS;
  return {
    type,
    raceDate,
    daysPerWeek,
    longRunDay,
    fiveKInput: createFiveKInput(paceProfile),
    longestRecentRunM: null,
  };
}

interface ResolvedDraft {
  answers: GoalAnswers;
  fiveKTime: FiveKTime | null;
  fiveKSeconds: number | null;
}

export function resolveGoalDraft({
  fiveKInput,

  ...draft
}: GoalDraft): ResolvedDraft {
  const fiveKTime = parseFiveKInput(fiveKInput);
  const fiveKSeconds = fiveKTime?.fiveKSeconds ?? null;
  const answers = {
    ...draft,
    raceDate: draft.type === 'habit' ? null : draft.raceDate,
    longestRecentRunM: draft.longestRecentRunM ?? getDefaultLongestRunM(fiveKSeconds),
  };
  return { answers, fiveKTime, fiveKSeconds };
}
