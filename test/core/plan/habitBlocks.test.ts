import fc from 'fast-check';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { addDays } from '@/core/calendar/calendarDate';
import { extendHabitPlan } from '@/core/plan/habitBlocks';
import { listPlanWeeks } from '@/core/plan/planWeeks';
import { programSchema } from '@/core/plan/schema';
import { isRunWalk } from '@/core/workout/steps';
import { completeSessionsBefore, createProgram, findSessionOfKind } from '@/test/support/plans';
import * as checks from './invariantChecks';
import { measureProgram } from './measureProgram';
import { createOptionsArbitrary } from './planArbitraries';

const LAST_WEEK_DATE = '2027-01-25';
const program = createProgram({ goal: { type: 'habit' } });

function extendHabitOn(habit, today, fiveKSeconds: number | null = 1500) {
  return extendHabitPlan({ program: habit, fiveKSeconds, today });
}

/** Completes every due session, and extends the plan on the first day that allows it. */
function followPlan(habit, blockCount, fiveKSeconds: number | null = 1500) {
  return range(blockCount).reduce((current) => {
    const today = addDays(current.plan.endDate, -6);
    return extendHabitOn(completeSessionsBefore(current, today), today, fiveKSeconds);
  }, habit);
}

function getBlockDistanceM(habit, blockIndex) {
  return sumBy(listPlanWeeks(habit, 1500).slice(blockIndex * 4, blockIndex * 4 + 4), 'distanceM');
}

describe('extendHabitPlan', () => {
  const beginnerFiveKSeconds = 2100;
  const beginner = createProgram({
    fiveKSeconds: beginnerFiveKSeconds,
    goal: { type: 'habit', longestRecentRunM: 0 },
  });

  it('returns the same program before the last week of the block', () => {
    expect(extendHabitOn(program, '2027-01-24')).toBe(program);
  });

  it('returns the same program for a race plan', () => {
    const race = createProgram();
    expect(extendHabitOn(race, '2027-03-14')).toBe(race);
  });

  it('adds four weeks a week before the block ends', () => {
    const { plan } = extendHabitOn(program, LAST_WEEK_DATE);
    expect([plan.endDate, plan.sessions.length]).toEqual(['2027-02-28', 32]);
  });

  it('grows when 9 of the 12 due sessions were done', () => {
    const extended = extendHabitOn(completeSessionsBefore(program, '2027-01-20'), LAST_WEEK_DATE);
    expect(getBlockDistanceM(extended, 1)).toBeGreaterThan(getBlockDistanceM(extended, 0));
  });

  it('does not grow when 8 of the 12 due sessions were done', () => {
    const extended = extendHabitOn(completeSessionsBefore(program, '2027-01-19'), LAST_WEEK_DATE);
    expect(getBlockDistanceM(extended, 1)).toBeLessThanOrEqual(getBlockDistanceM(extended, 0));
  });

  it('creates the same ids on two devices that add the block on different days', () => {
    const listIds = ({ plan }) => plan.sessions.map(({ id }) => id);
    const phone = extendHabitOn(completeSessionsBefore(program, LAST_WEEK_DATE), LAST_WEEK_DATE);
    expect(listIds(extendHabitOn(program, '2027-01-30'))).toEqual(listIds(phone));
  });

  it('takes a new runner from walking breaks to continuous running', () => {
    const runWalks = followPlan(beginner, 3, beginnerFiveKSeconds).plan.sessions.filter(isRunWalk);
    expect(runWalks.at(-1).weekIndex).toBe(7);
  });

  it('introduces a new runner to one kind of hard session a block', () => {
    const habit = followPlan(beginner, 4, beginnerFiveKSeconds);
    const kinds = ['fartlek', 'tempo', 'intervals'] as const;
    expect(kinds.map((kind) => findSessionOfKind(habit, kind).weekIndex)).toEqual([9, 13, 18]);
  });

  it('drops the blocks that are more than a year old', () => {
    const weeks = listPlanWeeks(followPlan(program, 20), 1500);
    expect(weeks.map(({ weekIndex }) => weekIndex)).toEqual(range(28, 84));
  });

  it('keeps every invariant across blocks', () => {
    fc.assert(
      fc.property(createOptionsArbitrary(['habit']), (options) => {
        const { fiveKSeconds } = options;
        const habit = followPlan(createProgram(options), 4, fiveKSeconds);
        const measured = measureProgram(programSchema.parse(habit), fiveKSeconds);
        expect(Object.values(checks).flatMap((check) => check(measured))).toEqual([]);
      }),
    );
  });

  it('is idempotent on any date', () => {
    fc.assert(
      fc.property(fc.nat(800), (dayCount) => {
        const today = addDays(program.plan.startDate, dayCount);
        const extended = extendHabitOn(program, today);
        expect(extendHabitOn(extended, today)).toBe(extended);
      }),
    );
  });
});

describe('a habit that is extended after months without a run', () => {
  const today = '2027-09-15';
  const trained = followPlan(program, 3);
  const newSessions = extendHabitOn(trained, today).plan.sessions.slice(
    trained.plan.sessions.length,
  );

  it('adds no missed sessions', () => {
    expect(newSessions[0].date).toBe(today);
  });

  it('starts again with walking breaks', () => {
    expect(isRunWalk(newSessions[0])).toBe(true);
  });

  it('starts again within 3 km', () => {
    const { sessions } = measureProgram(extendHabitOn(trained, today), 1500);
    const longRun = sessions.find(({ date, kind }) => date >= today && kind === 'long');
    expect(longRun.distanceM).toBeLessThanOrEqual(3000);
  });
});
