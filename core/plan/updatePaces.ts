import isEqual from 'lodash/isEqual';
import { type CalendarDate } from '@/core/calendar/calendarDate';
import { applyTargets } from '@/core/workout/targets';
import { type Plan } from './schema';
import { getSessionStatus } from './sessionStatus';
import { createSessionSteps } from './sessionSteps';

/** Retargets the planned sessions from `today` on. Returns `plan` itself when no pace changes. */
export function updatePlanPaces(
  plan: Plan,
  fiveKSeconds: number | null,
  today: CalendarDate,
): Plan {
  const sessions = plan.sessions.map((session) => {
    if (getSessionStatus(session, today) !== 'planned') return session;
    const steps = createSessionSteps(session.id, applyTargets(session, fiveKSeconds));
    return isEqual(steps, session.steps) ? session : { ...session, steps };
  });
  return isEqual(sessions, plan.sessions) ? plan : { ...plan, sessions };
}
