import { type Plan, type Session } from './schema';

/** Returns `plan` itself when no session matches `predicate`. */
function updateSessions(
  plan: Plan,
  predicate: (session: Session) => boolean,
  changes: Partial<Session>,
): Plan {
  if (!plan.sessions.some(predicate)) return plan;
  const sessions = plan.sessions.map((session) =>
    predicate(session) ? { ...session, ...changes } : session,
  );
  return { ...plan, sessions };
}

export function skipSession(plan: Plan, sessionId: string): Plan {
  return updateSessions(plan, ({ id, status }) => id === sessionId && status === 'planned', {
    status: 'skipped',
  });
}

/** Undoes `skipSession`. */
export function restoreSession(plan: Plan, sessionId: string): Plan {
  return updateSessions(plan, ({ id, status }) => id === sessionId && status === 'skipped', {
    status: 'planned',
  });
}

/** `runId` is null for "Mark as done". A session that already has a run keeps it. */
export function completeSession(plan: Plan, sessionId: string, runId: string | null): Plan {
  function isChanged(session: Session): boolean {
    return session.runId === null && (session.status !== 'done' || runId !== null);
  }
  return updateSessions(plan, (session) => session.id === sessionId && isChanged(session), {
    status: 'done',
    runId,
  });
}

export function reopenSessionOfRun(plan: Plan, runId: string): Plan {
  return updateSessions(plan, (session) => session.runId === runId, {
    status: 'planned',
    runId: null,
  });
}
