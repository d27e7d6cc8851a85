import { type CalendarDate } from '@/core/calendar/calendarDate';
import { type DateStyle, formatDate } from '@/core/format/date';
import { joinDetails } from '@/core/format/joinDetails';
import { getText } from '@/i18n';
import { getPlanProgress } from './planProgress';
import { type Program } from './schema';

/** Formats as "10K · March 21", or for a habit as "Run more · Block 2". */
export function formatGoal(program: Program, today: CalendarDate, dateStyle: DateStyle): string {
  const { type, raceDate } = program.goal;
  const { blockNumber } = getPlanProgress(program, today);
  return joinDetails(
    getText(`common.goal.${type}`),
    raceDate && formatDate(raceDate, dateStyle),
    blockNumber === null ? null : getText('plan.block', { number: blockNumber }),
  );
}
