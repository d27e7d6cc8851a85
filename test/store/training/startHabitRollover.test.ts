import { addDays } from '@/core/calendar/calendarDate';
import { selectPlanWeeks } from '@/store/training/planSelectors';
import { launchStoreOn } from '@/test/support/launchStore';
import { advanceClockTo } from '@/test/support/phoneEvents';
import { createProgram, PLAN_START_DATE } from '@/test/support/plans';

it('adds the next habit block when the last week of a block begins', async () => {
  const { store, services } = await launchStoreOn(PLAN_START_DATE, {
    program: createProgram({ goal: { type: 'habit' } }),
  });
  await advanceClockTo(services, `${addDays(PLAN_START_DATE, 21)}T00:00:00-05:00`);
  expect(selectPlanWeeks(store.getState())).toHaveLength(8);
});
