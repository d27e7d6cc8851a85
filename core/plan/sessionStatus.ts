import { type CalendarDate } from '@/core/calendar/calendarDate';
import { type Session } from './schema';

export type SessionStatus = Session['status'] | 'missed';

export function getSessionStatus(
  { status, date }: Pick<Session, 'status' | 'date'>,
  today: CalendarDate,
): SessionStatus {
  return status === 'planned' && date < today ? 'missed' : status;
}
