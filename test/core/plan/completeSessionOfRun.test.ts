import { completeSessionOfRun } from '@/core/plan/completeSessionOfRun';
import { createIdGenerator } from '@/test/support/ids';
import { createProgram, findSessionOfKind, findSessionOn } from '@/test/support/plans';

const program = createProgram();
const runId = createIdGenerator(1)();
const hardSession = findSessionOn(program, '2027-01-12');
const easySession = findSessionOn(program, '2027-01-15');
const longSession = findSessionOn(program, '2027-01-17');

function runSessionOn(date, { id }, initialProgram = program) {
  return completeSessionOfRun(initialProgram, {
    id: runId,
    sessionId: id,
    start: `${date}T21:00:00-05:00`,
  });
}

describe('completeSessionOfRun', () => {
  it.each([
    ['on its day', '2027-01-17'],
    ['a day early', '2027-01-16'],
    ['a day late', '2027-01-18'],
  ])('records a session that was run %s on the date of the run', (_name, date) => {
    const expected = { id: longSession.id, status: 'done', runId };
    expect(findSessionOn(runSessionOn(date, longSession), date)).toMatchObject(expected);
  });

  it('leaves the session on the date of an early run where it is', () => {
    const result = runSessionOn(easySession.date, longSession);
    expect(findSessionOn(result, easySession.date)).toBe(easySession);
  });

  it('keeps the date of a missed session that was run on another session’s day', () => {
    const result = runSessionOn(easySession.date, hardSession);
    const expected = { id: hardSession.id, status: 'done' };
    expect(findSessionOn(result, hardSession.date)).toMatchObject(expected);
  });

  it('keeps the race on race day', () => {
    const race = findSessionOfKind(program, 'race');
    expect(findSessionOn(runSessionOn('2027-03-16', race), race.date).status).toBe('done');
  });

  it('changes nothing for a run that already completes a session', () => {
    const completed = runSessionOn(longSession.date, longSession);
    expect(runSessionOn('2027-01-16', easySession, completed)).toBe(completed);
  });
});
