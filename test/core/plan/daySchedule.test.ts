import { getDaySchedule } from '@/core/plan/daySchedule';
import { completeSession, skipSession } from '@/core/plan/editSession';
import { getSessionStatus } from '@/core/plan/sessionStatus';
import { createProgram } from '@/test/support/plans';

const { plan } = createProgram();
const [first, second] = plan.sessions;

describe('getDaySchedule', () => {
  it('gives the planned session of the day', () => {
    expect(getDaySchedule(plan, first.date)).toEqual({ type: 'session', session: first });
  });

  it('still gives the session once it is done', () => {
    const schedule = getDaySchedule(completeSession(plan, first.id, null), first.date);
    expect(schedule).toMatchObject({ type: 'session', session: { id: first.id, status: 'done' } });
  });

  it('gives the next session on a rest day', () => {
    expect(getDaySchedule(plan, '2027-01-05')).toEqual({ type: 'rest', nextSession: second });
  });

  it('treats the day of a skipped session as a rest day', () => {
    const schedule = getDaySchedule(skipSession(plan, first.id), first.date);
    expect(schedule).toEqual({ type: 'rest', nextSession: second });
  });

  it('prefers the planned one of two sessions on a date', () => {
    const session = { ...second, date: first.date };
    const merged = completeSession({ ...plan, sessions: [first, session] }, first.id, null);
    expect(getDaySchedule(merged, first.date)).toEqual({ type: 'session', session });
  });

  it('is finished on the day after the race', () => {
    expect(getDaySchedule(plan, '2027-03-16')).toEqual({ type: 'finished' });
  });
});

describe('getSessionStatus', () => {
  it.each([
    ['planned', '2027-01-04', 'planned'],
    ['planned', '2027-01-05', 'missed'],
    ['skipped', '2027-01-05', 'skipped'],
    ['done', '2027-01-05', 'done'],
  ] as const)('reports a %s session of January 4 on %s as %s', (status, today, expected) => {
    expect(getSessionStatus({ status, date: '2027-01-04' }, today)).toBe(expected);
  });
});
