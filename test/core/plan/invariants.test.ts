import fc from 'fast-check';
import { programSchema } from '@/core/plan/schema';
import { createProgram } from '@/test/support/plans';
import * as checks from './invariantChecks';
import { measureProgram } from './measureProgram';
import { createOptionsArbitrary } from './planArbitraries';

describe('every generated plan', () => {
  it.each([
    ['has daysPerWeek sessions a week, in proportion if shorter', checks.findWrongSessionCounts],
    ['1: has one session a date from today, and the race last', checks.findMisplacedSessions],
    ['2: lengthens a run by at most 10% or 1 km in 30 days', checks.findExcessRunIncreases],
    ['3: lengthens a week by at most 15% or 3 km', checks.findExcessWeekIncreases],
    ['4: stops each run at the distance and time of its goal', checks.findRunsOverLimit],
    ['5: keeps the long run within its share of the week', checks.findOversizedLongRuns],
    ['5: has one long run a week on longRunDay', checks.findMisplacedLongRuns],
    ['6: never has hard days or long runs on adjacent dates', checks.findAdjacentHardDays],
    ['6: limits the hard days of a week', checks.findExcessHardDays],
    ['7: limits tempo and interval work', checks.findExcessWork],
    ['8: cuts every fourth week back to 70-85%', checks.findMissingCutbacks],
    ['8: has no session under 15 min or over 200 steps', checks.findMalformedSessions],
    ['9: tapers by the shares of its race', checks.findWrongTaperWeeks],
    ['has no run longer than the long run of its week', checks.findRunsLongerThanLongRun],
  ])('%s', (_rule, findViolations) => {
    fc.assert(
      fc.property(createOptionsArbitrary(), (options) => {
        const program = measureProgram(createProgram(options), options.fiveKSeconds);
        expect(findViolations(program)).toEqual([]);
      }),
    );
  });

  it('matches the stored schema', () => {
    fc.assert(
      fc.property(createOptionsArbitrary(), (options) => {
        expect(programSchema.safeParse(createProgram(options)).error).toBeUndefined();
      }),
    );
  });

  it('measures continuous runs in multiples of 500 m or in whole minutes', () => {
    fc.assert(
      fc.property(createOptionsArbitrary(), (options) => {
        const unroundedSteps = createProgram(options)
          .plan.sessions.filter(({ kind }) => ['easy', 'long', 'tempo'].includes(kind))
          .flatMap(({ steps }) => steps.filter(({ type }) => type === 'run'))
          .filter(({ measure, amount }) => amount % (measure === 'time' ? 60 : 500) !== 0);
        expect(unroundedSteps).toEqual([]);
      }),
    );
  });

  it.each([
    ['10k', 6000, 10_000, 70],
    ['half', 9000, 17_000, 84],
    ['marathon', 13_000, 29_000, 126],
  ] as const)(
    '10: builds a %s runner from %i m to %i m in %i days',
    (type, fromM, toM, dayCount) => {
      fc.assert(
        fc.property(createOptionsArbitrary(), ({ startDate, goal: { longRunDay } }) => {
          const goal = { type, longRunDay, daysPerWeek: 4, longestRecentRunM: fromM };
          const { plan } = createProgram({
            goal,
            startDate,
            daysToRace: dayCount,
            fiveKSeconds: 1500,
          });
          const longRuns = plan.sessions.filter(({ kind }) => kind === 'long');
          expect(Math.max(...longRuns.map(({ steps }) => steps[0].amount))).toBeGreaterThanOrEqual(
            toM,
          );
        }),
      );
    },
  );
});
