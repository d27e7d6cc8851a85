import pick from 'lodash/pick';
import { type Program } from '@/core/plan/schema';
import { PLAN_FILE_VERSION } from './schema';

/** Each exported field is listed, so that a field added to the model is private by default. */
export function serializePlanFile({ goal, plan }: Program): string {
  return JSON.stringify({
    format: `plan-v${PLAN_FILE_VERSION}`,
    goal: {
      ...pick(goal, 'id', 'type', 'raceDate', 'daysPerWeek', 'longRunDay'),
      // In UTC, because the offset would reveal the sender's time zone.
      createdAt: new Date(goal.createdAt).toISOString(),
    },
    sessions: plan.sessions.map((session) => ({
      ...pick(session, 'id', 'planId', 'date', 'kind', 'purpose'),
      status: 'planned',
      runId: null,
    })),
    steps: plan.sessions
      .flatMap((session) => session.steps)
      .map((step) => ({
        ...pick(step, 'sessionId', 'order', 'type', 'measure', 'amount'),
        paceMin: null,
        paceMax: null,
      })),
  });
}
