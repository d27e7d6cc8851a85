import { skipSession } from '@/core/plan/editSession';
import { getMoveDateRange, getMoveOption, moveSession } from '@/core/plan/moveSession';
import {
  completeSessionsBefore,
  createProgram,
  findSessionOfKind,
  findSessionOn,
} from '@/test/support/plans';

// Week 2 has a fartlek on Tuesday the 12th, easy runs on the 13th and 15th, a long run on the 17th.
const program = createProgram();
const TODAY = '2027-01-13';
const missedFartlek = findSessionOn(program, '2027-01-12');
const easyRun = findSessionOn(program, '2027-01-15');
const longRun = findSessionOn(program, '2027-01-17');

function getOption(session, date, initialProgram = program) {
  return getMoveOption(initialProgram, session.id, date, TODAY);
}

function applyMove(session, date, initialProgram = program) {
  return { ...initialProgram, plan: moveSession(initialProgram, session.id, date, TODAY) };
}

describe('getMoveDateRange', () => {
  it('runs from today to the day before the race', () => {
    expect(getMoveDateRange(program, TODAY)).toEqual({ minDate: TODAY, maxDate: '2027-03-14' });
  });

  it('ends with the last planned block of a habit', () => {
    const habit = createProgram({ goal: { type: 'habit' } });
    expect(getMoveDateRange(habit, TODAY).maxDate).toBe('2027-01-31');
  });
});

describe('getMoveOption', () => {
  const doneToday = completeSessionsBefore(program, '2027-01-14');

  it('moves to a free day', () => {
    expect(getOption(easyRun, '2027-01-16')).toEqual({ type: 'move', hasAdjacentHardDays: false });
  });

  it('swaps with a planned session', () => {
    expect(getOption(easyRun, longRun.date)).toMatchObject({ type: 'swap', otherSession: longRun });
  });

  it.each([
    ['a past day', easyRun, '2027-01-11', program],
    ['the same day', easyRun, easyRun.date, program],
    ['race day', easyRun, '2027-03-15', program],
    ['moving the race', findSessionOfKind(program, 'race'), '2027-03-14', program],
    ['a swap into the past', missedFartlek, easyRun.date, program],
    ['moving a done session', missedFartlek, '2027-01-14', doneToday],
    ['a day with a done session', easyRun, TODAY, doneToday],
    ['an unknown session', { id: 'unknown' }, '2027-01-14', program],
  ])('refuses %s', (_name, session, date, initialProgram) => {
    expect(getOption(session, date, initialProgram)).toEqual({ type: 'unavailable' });
  });

  it('lets a missed session take the day of a skipped one', () => {
    const skipped = { ...program, plan: skipSession(program.plan, easyRun.id) };
    expect(getOption(missedFartlek, easyRun.date, skipped).type).toBe('swap');
  });

  it('warns when a hard session lands next to a long run', () => {
    expect(getOption(missedFartlek, '2027-01-16')).toMatchObject({ hasAdjacentHardDays: true });
  });

  it('warns when the swapped session lands next to a hard one', () => {
    const dayAfterTempo = findSessionOn(program, '2027-01-20');
    expect(getOption(dayAfterTempo, longRun.date)).toMatchObject({ hasAdjacentHardDays: true });
  });

  it('does not warn about a hard session that was missed', () => {
    expect(getOption(longRun, TODAY)).toMatchObject({ hasAdjacentHardDays: false });
  });
});

describe('moveSession', () => {
  it('exchanges the dates of swapped sessions', () => {
    const moved = applyMove(easyRun, longRun.date);
    const ids = [easyRun.date, longRun.date].map((date) => findSessionOn(moved, date).id);
    expect(ids).toEqual([longRun.id, easyRun.id]);
  });

  it('keeps the sessions in date order', () => {
    const dates = applyMove(easyRun, '2027-03-01').plan.sessions.map(({ date }) => date);
    expect(dates).toEqual([...dates].sort());
  });

  it('takes the week, phase and purpose of the new date', () => {
    const { weekIndex, phase, purpose } = findSessionOn(program, '2027-03-13');
    const session = findSessionOn(applyMove(easyRun, '2027-03-12'), '2027-03-12');
    expect(session).toMatchObject({ id: easyRun.id, weekIndex, phase, purpose });
  });

  it('keeps the purpose of an imported session', () => {
    const sessions = [{ ...easyRun, purpose: 'Meet at the park.' }];
    const imported = { ...program, plan: { ...program.plan, sessions } };
    expect(applyMove(easyRun, '2027-03-12', imported).plan.sessions[0].purpose).toBe(
      'Meet at the park.',
    );
  });

  it('plans a skipped session again', () => {
    const skipped = { ...program, plan: skipSession(program.plan, easyRun.id) };
    expect(findSessionOn(applyMove(easyRun, '2027-01-16', skipped), '2027-01-16').status).toBe(
      'planned',
    );
  });

  it('keeps every other session as the same object', () => {
    const { sessions } = applyMove(easyRun, '2027-01-16').plan;
    expect(sessions.filter((session) => !program.plan.sessions.includes(session))).toHaveLength(1);
  });

  it('returns the same plan for an unavailable date', () => {
    expect(applyMove(easyRun, '2027-01-11').plan).toBe(program.plan);
  });
});
