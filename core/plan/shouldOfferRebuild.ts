import { type CalendarDate } from '@/core/calendar/calendarDate';
import { isTrainingBreak } from './recentTraining';
import { type Plan } from './schema';
import { getSessionStatus } from './sessionStatus';

interface RebuildOfferInput {
  plan: Plan;
  today: CalendarDate;
  /** The date of the latest saved run, in the plan or not. */
  lastRunDate: CalendarDate | null;
  /** When the runner last rebuilt the plan or dismissed the offer. */
  lastAnswerDate: CalendarDate | null;
}

/** True after 14 days without a run or an answer to the offer, while training sessions remain. */
export function shouldOfferRebuild(input: RebuildOfferInput): boolean {
  const { plan, today, lastRunDate, lastAnswerDate } = input;
  const lastDoneSession = plan.sessions.findLast(
    ({ status, date }) => status === 'done' && date <= today,
  );
  const isOnBreak = [plan.startDate, lastDoneSession?.date, lastRunDate, lastAnswerDate].every(
    (date) => !date || isTrainingBreak(date, today),
  );
  const hasTrainingLeft = plan.sessions.some(
    (session) => session.kind !== 'race' && getSessionStatus(session, today) === 'planned',
  );
  return isOnBreak && hasTrainingLeft;
}
