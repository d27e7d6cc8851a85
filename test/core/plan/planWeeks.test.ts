import { listPlanWeeks } from '@/core/plan/planWeeks';
import { createProgram } from '@/test/support/plans';

const program = createProgram();

function replaceInPlan(changes) {
  return { ...program, plan: { ...program.plan, ...changes } };
}

describe('listPlanWeeks', () => {
  const raceOnlyProgram = replaceInPlan({ sessions: program.plan.sessions.slice(-1) });

  it.each([
    [69, '2027-01-10', 10],
    [72, '2027-01-13', 10],
    [73, '2027-01-07', 11],
  ])('for a race in %i days ends week 1 on %s, of %i weeks', (daysToRace, endDate, weekCount) => {
    const weeks = listPlanWeeks(createProgram({ daysToRace }), 1500);
    expect([weeks[0].endDate, weeks.length]).toEqual([endDate, weekCount]);
  });

  it('puts each session in the week and phase that it names', () => {
    const sessions = listPlanWeeks(program, 1500).flatMap(({ weekIndex, phase, sessions }) =>
      sessions.map((session) => ({ ...session, weekIndex, phase })),
    );
    expect(sessions).toEqual(program.plan.sessions);
  });

  it('keeps the weeks that have no sessions', () => {
    const emptyWeeks = listPlanWeeks(raceOnlyProgram, 1500).slice(0, -1);
    expect(emptyWeeks.map(({ distanceM }) => distanceM)).toEqual(Array(9).fill(0));
  });

  it('counts the race in its week', () => {
    expect(listPlanWeeks(raceOnlyProgram, 1500).at(-1).distanceM).toBe(10_000);
  });

  it('gives one taper week for a plan imported two days before its race', () => {
    expect(listPlanWeeks(replaceInPlan({ startDate: '2027-03-13' }), 1500)).toMatchObject([
      { weekIndex: 0, startDate: '2027-03-13', endDate: '2027-03-15', phase: 'taper' },
    ]);
  });
});
