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
const completed = completeSession(plan, sessionId, runId);

describe('skipSession', () => {
  it('replaces only the skipped session', () => {
    const { sessions } = skipSession(plan, sessionId);
    const changed = sessions.filter((session) => !plan.sessions.includes(session));
    expect(changed).toMatchObject([{ id: sessionId, status: 'skipped' }]);
  });

  it('leaves a done session done', () => {
    expect(skipSession(completed, sessionId)).toBe(completed);
  });
});

describe('restoreSession', () => {
  it('undoes a skip', () => {
    expect(restoreSession(skipSession(plan, sessionId), sessionId)).toEqual(plan);
  });

  it('leaves a session done when its run arrived after the skip', () => {
    expect(restoreSession(completed, sessionId)).toBe(completed);
  });
});

describe('completeSession', () => {
  it.each([
    ['planned', plan],
    ['skipped', skipSession(plan, sessionId)],
    ['marked as done', completeSession(plan, sessionId, null)],
  ])('links a run to a session that is %s', (_status, subject) => {
    const [session] = completeSession(subject, sessionId, runId).sessions;
    expect(session).toMatchObject({ status: 'done', runId });
  });

  it('keeps the first run of a session', () => {
    expect(completeSession(completed, sessionId, createRunId())).toBe(completed);
  });

  it('ignores an unknown session id', () => {
    expect(completeSession(plan, 'unknown', runId)).toBe(plan);
  });
});

describe('reopenSessionOfRun', () => {
  it('plans the session of a deleted run again', () => {
    expect(reopenSessionOfRun(completed, runId)).toEqual(plan);
  });

  it('ignores a run that has no session', () => {
    expect(reopenSessionOfRun(completed, createRunId())).toBe(completed);
  });
});
