import {
  completeSession,
  reopenSessionOfRun,
  restoreSession,
  skipSession,
} from '@/core/plan/editSession';
import { createIdGenerator } from '@/test/support/ids';
import { createProgram } from '@/test/support/plans';

const { plan } = createProgram();
const sessionId = plan.sessions[0].id;
const createRunId = createIdGenerator(1);
const runId = createRunId();
const completedPlan = completeSession(plan, sessionId, runId);

describe('skipSession', () => {
  it('replaces only the skipped session', () => {
    const { sessions } = skipSession(plan, sessionId);
    const changedSessions = sessions.filter((session) => !plan.sessions.includes(session));
    expect(changedSessions).toMatchObject([{ id: sessionId, status: 'skipped' }]);
  });

  it('leaves a done session done', () => {
    expect(skipSession(completedPlan, sessionId)).toBe(completedPlan);
  });
});

describe('restoreSession', () => {
  it('undoes a skip', () => {
    expect(restoreSession(skipSession(plan, sessionId), sessionId)).toEqual(plan);
  });

  it('leaves a session done when its run arrived after the skip', () => {
    expect(restoreSession(completedPlan, sessionId)).toBe(completedPlan);
  });
});

describe('completeSession', () => {
  it.each([
    ['planned', plan],
    ['skipped', skipSession(plan, sessionId)],
    ['marked as done', completeSession(plan, sessionId, null)],
  ])('links a run to a session that is %s', (_status, initialPlan) => {
    const [session] = completeSession(initialPlan, sessionId, runId).sessions;
    expect(session).toMatchObject({ status: 'done', runId });
  });

  it('keeps the first run of a session', () => {
    expect(completeSession(completedPlan, sessionId, createRunId())).toBe(completedPlan);
  });

  it('ignores an unknown session id', () => {
    expect(completeSession(plan, 'unknown', runId)).toBe(plan);
  });
});

describe('reopenSessionOfRun', () => {
  it('plans the session of a deleted run again', () => {
    expect(reopenSessionOfRun(completedPlan, runId)).toEqual(plan);
  });

  it('ignores a run that has no session', () => {
    expect(reopenSessionOfRun(completedPlan, createRunId())).toBe(completedPlan);
  });
});
