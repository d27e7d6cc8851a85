import { getLocalDate, type Timestamp } from '@/core/calendar/timestamp';
import { generatePlan } from './generatePlan';
import { type Goal, type Program } from './schema';

/** The parts of a goal that the runner chooses. */
export type GoalAnswers = Omit<Goal, 'id' | 'createdAt'>;

interface ProgramRequest {
  answers: GoalAnswers;
  fiveKSeconds: number | null;
  now: Timestamp;
  createId: () => string;
}

/** Creates a goal and a plan for it that starts today. */
export function generateProgram({ answers, fiveKSeconds, now, createId }: ProgramRequest): Program {
  const goal = { ...answers, id: createId(), createdAt: now };
  return {
    goal,
    plan: generatePlan({ goal, fiveKSeconds, startDate: getLocalDate(now), createId }),
  };
}
