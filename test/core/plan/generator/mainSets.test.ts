import { getWorkoutName } from '@/core/workout/describeWorkout';
import { createProgram } from '@/test/support/plans';

describe('a main set', () => {
  it.each([
    { kind: 'intervals', type: 'marathon', daysPerWeek: 4, fiveKSeconds: 1500, daysToRace: 126 },
    { kind: 'intervals', type: 'half', daysPerWeek: 5, fiveKSeconds: 1800, daysToRace: 84 },
    { kind: 'tempo', type: 'marathon', daysPerWeek: 4, fiveKSeconds: 2100, daysToRace: 70 },
  ] as const)(
    'differs from the $kind set of the previous week in a $type plan',
    ({ kind, type, daysPerWeek, ...options }) => {
      const { plan } = createProgram({ goal: { type, daysPerWeek }, ...options });
      const namesByWeekIndex = new Map(
        plan.sessions
          .filter((session) => session.kind === kind)
          .map((session) => [session.weekIndex, getWorkoutName(session, 'km')]),
      );

      const repeatedSets = [...namesByWeekIndex].filter(
        ([weekIndex, name]) => name === namesByWeekIndex.get(weekIndex - 1),
      );
      expect(repeatedSets).toEqual([]);
    },
  );
});
