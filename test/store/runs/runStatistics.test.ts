import fc from 'fast-check';
import { addDays } from '@/core/calendar/calendarDate';
import { selectRunStatistics } from '@/store/runs/runsSlice';
import { deleteRun } from '@/store/runs/runThunks';
import { launchSeededStore } from '@/test/support/launchStore';
import { advanceClockTo } from '@/test/support/phoneEvents';
import { createRun, createRunOn, createTrialRun } from '@/test/support/runs';

/** A Monday. */
const TODAY = '2027-01-11';

function getStatistics(store) {
  return selectRunStatistics(store.getState());
}

it('counts a run late on Sunday toward the week of its local date', async () => {
  const run = createRun({ start: '2027-01-10T23:30:00.000-05:00' });
  const { store } = await launchSeededStore({ runs: [run] });
  expect(getStatistics(store).recentWeeks.slice(-2)).toEqual([
    { startDate: '2027-01-04', distanceM: 5000 },
    { startDate: TODAY, distanceM: 0 },
  ]);
});

it('falls back to the second best 5K when the best is deleted', async () => {
  const runs = [createTrialRun(1400), createTrialRun(1450), createTrialRun(1600)];
  const { store } = await launchSeededStore({ runs });
  await store.dispatch(deleteRun(runs[0].id));
  expect(getStatistics(store).bestFiveKSeconds).toBe(1450);
});

describe('the week streak', () => {
  const runs = ['2026-12-14', '2026-12-31', '2027-01-04'].map((date) => createRunOn(date));

  it('continues while the current week has no run yet', async () => {
    const { store } = await launchSeededStore({ runs });
    expect(getStatistics(store).streakWeekCount).toBe(2);
  });

  it('ends when a week passes without a run', async () => {
    const { store, services } = await launchSeededStore({ runs });
    await advanceClockTo(services, '2027-01-18T00:00:00-05:00');
    expect(getStatistics(store).streakWeekCount).toBe(0);
  });

  it('equals a recount after any insertions and deletions', async () => {
    const entryArbitrary = fc.record({ weeksAgo: fc.nat(5), isDeleted: fc.boolean() });
    const property = fc.asyncProperty(fc.array(entryArbitrary), async (entries) => {
      const allRuns = entries.map(({ weeksAgo }) => createRunOn(addDays(TODAY, -7 * weeksAgo), 50));
      const { store } = await launchSeededStore({ runs: allRuns });
      for (const run of allRuns.filter((_run, index) => entries[index].isDeleted)) {
        await store.dispatch(deleteRun(run.id));
      }

      const weekOffsets = entries
        .filter((entry) => !entry.isDeleted)
        .map((entry) => entry.weeksAgo);
      const firstOffset = weekOffsets.includes(0) ? 0 : 1;
      let expectedCount = 0;
      while (weekOffsets.includes(firstOffset + expectedCount)) expectedCount += 1;
      expect(getStatistics(store).streakWeekCount).toBe(expectedCount);
    });
    await fc.assert(property, { numRuns: 40 });
  });
});
