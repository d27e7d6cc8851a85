import { getDaySchedule } from '@/core/plan/daySchedule';
import { completeSession, skipSession } from '@/core/plan/editSession';
import { createProgram } from '@/test/support/plans';

const { plan } = createProgram();
const [firstSession, secondSession] = plan.sessions;

describe('getDaySchedule', () => {
  it('gives the planned session of the day', () => {
    expect(getDaySchedule(plan, firstSession.date)).toEqual({
      type: 'session',
      session: firstSession,
    });
  });

  it('still gives the session once it is done', () => {
    const schedule = getDaySchedule(
      completeSession(plan, firstSession.id, null),
      firstSession.date,
    );
    expect(schedule).toMatchObject({
      type: 'session',
      session: { id: firstSession.id, status: 'done' },
    });
  });

  it('gives the next session on a rest day', () => {
    expect(getDaySchedule(plan, '2027-01-05')).toEqual({
      type: 'rest',
      nextSession: secondSession,
    });
  });

  it('treats the day of a skipped session as a rest day', () => {
    const schedule = getDaySchedule(skipSession(plan, firstSession.id), firstSession.date);
    expect(schedule).toEqual({ type: 'rest', nextSession: secondSession });
  });

  it('prefers the planned one of two sessions on a date', () => {
    const session = { ...secondSession, date: firstSession.date };
    const merged = completeSession(
      { ...plan, sessions: [firstSession, session] },
      firstSession.id,
      null,
    );
    expect(getDaySchedule(merged, firstSession.date)).toEqual({ type: 'session', session });
  });

  it('is finished on the day after the race', () => {
    expect(getDaySchedule(plan, '2027-03-16')).toEqual({ type: 'finished' });
  });
});
