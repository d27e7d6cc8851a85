import { type ReactElement } from 'react';
import { findRecentMiss } from '@/core/plan/findRecentMiss';
import { type Plan } from '@/core/plan/schema';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectToday } from '@/store/calendar/calendarSlice';
import { SessionRows, type SessionSelection } from './SessionRows';

interface EarlierMissProps extends SessionSelection {
  plan: Plan;
  firstWeekIndex: number;
}

/** Keeps a session that was just missed in view when its week is no longer listed. */
export function EarlierMiss({
  plan,
  firstWeekIndex,
  ...selection
}: EarlierMissProps): ReactElement | null {
  const session = findRecentMiss(plan, useAppSelector(selectToday));
  if (session === null || session.weekIndex >= firstWeekIndex) return null;
  return <SessionRows sessions={[session]} {...selection} />;
}
