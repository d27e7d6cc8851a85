import { addDays } from '@/core/calendar/calendarDate';
import { selectPlanWeeks } from '@/store/training/planSelectors';
import { acceptRebuildOffer } from '@/store/training/planThunks';
import { launchStoreOn } from '@/test/support/launchStore';
import { createProgram, PLAN_START_DATE } from '@/test/support/plans';

const program = createProgram();

it('reduces the coming week when the plan is rebuilt after a break', async () => {
  const { store } = await launchStoreOn(addDays(PLAN_START_DATE, 30), { program });
  const previousDistanceM = selectPlanWeeks(store.getState())[5].distanceM;
  await store.dispatch(acceptRebuildOffer());
  expect(selectPlanWeeks(store.getState())[5].distanceM).toBeLessThan(previousDistanceM);
});
