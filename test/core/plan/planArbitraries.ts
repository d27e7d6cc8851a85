import fc from 'fast-check';
import { addDays } from '@/core/calendar/calendarDate';
import { GOAL_TYPES, type GoalType } from '@/core/plan/schema';
import { PLAN_START_DATE } from '@/test/support/plans';

const fiveKSecondsArbitrary = fc.oneof(
  fc.integer({ min: 900, max: 3600 }),
  fc.integer({ min: 1200, max: 2400 }),
  fc.constantFrom(null, 900, 2399, 2400, 3600),
);

export const longestRunArbitrary = fc.oneof(fc.nat(8000), fc.nat(40_000));

/** Generates the options of `createProgram`, for the whole range that Goal Setup allows. */
export function createOptionsArbitrary(goalTypes: readonly GoalType[] = GOAL_TYPES) {
  return fc.record({
    goal: fc.record({
      type: fc.constantFrom(...goalTypes),
      daysPerWeek: fc.integer({ min: 3, max: 6 }),
      longRunDay: fc.nat(6),
      longestRecentRunM: longestRunArbitrary,
    }),
    fiveKSeconds: fiveKSecondsArbitrary,
    startDate: fc.nat(730).map((dayCount) => addDays(PLAN_START_DATE, dayCount)),
    daysToRace: fc.oneof(fc.integer({ min: 28, max: 130 }), fc.integer({ min: 28, max: 364 })),
  });
}
