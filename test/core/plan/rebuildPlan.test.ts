import fc from 'fast-check';
import { addDays } from '@/core/calendar/calendarDate';
import { completeSession } from '@/core/plan/editSession';
import { moveSession } from '@/core/plan/moveSession';
import { rebuildPlan, rebuildPlanAfterBreak } from '@/core/plan/rebuildPlan';
import { programSchema } from '@/core/plan/schema';
import { createIdGenerator } from '@/test/support/ids';
import {
  completeSessionsBefore,
  createProgram,
  findSessionOn,
  PLAN_START_DATE,
} from '@/test/support/plans';
import * as checks from './invariantChecks';
import { measureProgram } from './measureProgram';
import { createOptionsArbitrary, longestRunArbitrary } from './planArbitraries';

const RACE_TYPES = ['5k', '10k', 'half', 'marathon'] as const;

const SAFETY_CHECKS = [
  checks.findExcessRunIncreases,
  checks.findExcessWeekIncreases,
  checks.findRunsOverLimit,
  checks.findOversizedLongRuns,
  checks.findExcessWork,
  checks.findMissingCutbacks,
  checks.findMalformedSessions,
  checks.findMisplacedSessions,
  checks.findAdjacentHardDays,
  checks.findExcessHardDays,
];

function rebuildProgramOn(program, today, overrides = {}) {
  const createId = createIdGenerator(1);
  return rebuildPlan({
    program,
    today,
    createId,
    fiveKSeconds: 1500,
    longestRecentRunM: 5000,
    ...overrides,
  });
}

function completeFirstSession({ goal, plan }) {
  return { goal, plan: completeSession(plan, plan.sessions[0].id, null) };
}

/** Returns the part of a measured program from `firstDay` on, as if a plan started there. */
function sliceFromDay({ goal, sessions, weeks }, firstDay) {
  return {
    goal,
    weeks: weeks.filter((week) => week.sessions.every(({ day }) => day >= firstDay)),
    sessions: sessions
      .filter(({ day }) => day >= firstDay)
      .map((session) => ({ ...session, day: session.day - firstDay })),
  };
}

describe('rebuildPlan', () => {
  const today = '2027-02-01';
  const program = completeSessionsBefore(createProgram(), '2027-01-15');
  const rebuilt = rebuildProgramOn(program, today);

  it('keeps the past sessions with their ids and statuses', () => {
    const expected = program.plan.sessions
      .filter(({ date }) => date < today)
      .map((session) => ({ ...session, planId: rebuilt.plan.id }));
    expect(rebuilt.plan.sessions.filter(({ date }) => date < today)).toEqual(expected);
  });

  it('gives the plan a new id', () => {
    expect(rebuilt.plan.id).not.toBe(program.plan.id);
  });

  it('keeps the dates and week numbers', () => {
    const listWeeks = ({ plan }) => plan.sessions.map(({ date, weekIndex }) => [date, weekIndex]);
    expect(listWeeks(rebuilt)).toEqual(listWeeks(program));
  });

  it('has no hard session in the first week back', () => {
    const week = rebuilt.plan.sessions.filter(({ weekIndex }) => weekIndex === 4);
    expect(week.map(({ kind }) => kind)).toEqual(['easy', 'easy', 'easy', 'long']);
  });

  it('keeps a future session that was done early', () => {
    const early = completeSessionsBefore(program, '2027-02-03');
    const sessions = rebuildProgramOn(early, today).plan.sessions;
    expect(sessions.filter(({ date }) => date === '2027-02-02')).toMatchObject([
      { status: 'done' },
    ]);
  });

  it('turns a long run on the day after a done trial into an easy run', () => {
    const original = createProgram({ fiveKSeconds: null });
    const trialId = original.plan.sessions[0].id;
    const moved = moveSession(original, trialId, '2027-01-09', PLAN_START_DATE);
    const { plan } = rebuildProgramOn(
      { ...original, plan: completeSession(moved, trialId, null) },
      '2027-01-09',
    );
    expect(plan.sessions.find(({ date }) => date === '2027-01-10')?.kind).toBe('easy');
  });

  it('plans a new trial while the 5K time is unknown', () => {
    const { plan } = rebuildProgramOn(createProgram({ fiveKSeconds: null }), '2027-01-20', {
      fiveKSeconds: null,
    });
    const trials = plan.sessions.filter(({ kind }) => kind === 'trial');
    expect(trials.map(({ date }) => date)).toEqual([PLAN_START_DATE, '2027-02-02']);
  });

  it('plans valid sessions for a plan imported under four weeks before its race', () => {
    fc.assert(
      fc.property(createOptionsArbitrary(RACE_TYPES), fc.nat(27), (options, remainingDayCount) => {
        const { fiveKSeconds } = options;
        const { goal, plan } = createProgram({ ...options, daysToRace: 28 });
        const startDate = addDays(plan.endDate, -remainingDayCount);
        const imported = { goal, plan: { ...plan, startDate, sessions: plan.sessions.slice(-1) } };
        const result = programSchema.parse(rebuildProgramOn(imported, startDate, { fiveKSeconds }));
        const measured = measureProgram(result, fiveKSeconds);
        expect(SAFETY_CHECKS.flatMap((check) => check(measured))).toEqual([]);
      }),
    );
  });

  it('keeps the walking breaks of a runner who covered the longest run with them', () => {
    const options = { fiveKSeconds: 2160, goal: { longestRecentRunM: 0 } };
    const original = completeSessionsBefore(createProgram(options), '2027-01-25');
    const result = rebuildProgramOn(original, '2027-01-25', {
      fiveKSeconds: 2160,
      longestRecentRunM: 4500,
    });
    const [expectedStep] = findSessionOn(original, '2027-01-24').steps;
    expect(findSessionOn(result, '2027-01-26').steps[0].amount).toBe(expectedStep.amount);
  });

  it('adds nothing after the race', () => {
    expect(rebuildProgramOn(program, '2027-04-01').plan.sessions).toHaveLength(40);
  });

  it('rejects a negative longestRecentRunM', () => {
    expect(() => rebuildProgramOn(program, today, { longestRecentRunM: -1 })).toThrow(RangeError);
  });

  it('keeps every invariant when the first trial gives a time', () => {
    const timeArbitrary = fc.integer({ min: 900, max: 3600 });
    fc.assert(
      fc.property(createOptionsArbitrary(), timeArbitrary, (options, fiveKSeconds) => {
        const original = completeFirstSession(createProgram({ ...options, fiveKSeconds: null }));
        const { longestRecentRunM } = options.goal;
        const result = rebuildProgramOn(original, options.startDate, {
          fiveKSeconds,
          longestRecentRunM,
        });
        const measured = measureProgram(result, fiveKSeconds);
        const allChecks = [
          ...SAFETY_CHECKS,
          checks.findWrongSessionCounts,
          checks.findMisplacedLongRuns,
          checks.findWrongTaperWeeks,
        ];
        expect(allChecks.flatMap((check) => check(measured))).toEqual([]);
      }),
    );
  });

  it('keeps the safety limits with any number of days left', () => {
    const raceOptionsArbitrary = createOptionsArbitrary(RACE_TYPES);
    fc.assert(
      fc.property(
        raceOptionsArbitrary,
        fc.nat(),
        longestRunArbitrary,
        (options, seed, longestRecentRunM) => {
          const { fiveKSeconds, startDate, daysToRace } = options;
          const day = daysToRace - (seed % daysToRace);
          const result = rebuildProgramOn(createProgram(options), addDays(startDate, day), {
            fiveKSeconds,
            longestRecentRunM,
          });
          const measured = sliceFromDay(measureProgram(result, fiveKSeconds), day);
          expect(SAFETY_CHECKS.flatMap((check) => check(measured))).toEqual([]);
        },
      ),
    );
  });
});

describe('rebuildPlanAfterBreak', () => {
  it('resumes with a long run well below the last one before the break', () => {
    const result = rebuildPlanAfterBreak({
      program: createProgram({ goal: { type: 'half', longestRecentRunM: 14_000 }, daysToRace: 84 }),
      today: '2027-02-02',
      createId: createIdGenerator(1),
      fiveKSeconds: 1500,
      longestRecentRunM: 14_000,
    });
    expect(findSessionOn(result, '2027-02-07').steps).toMatchObject([{ amount: 10_000 }]);
  });
});
