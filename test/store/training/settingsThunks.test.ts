import { updateFiveKTime } from '@/store/training/settingsThunks';
import { selectProgram } from '@/store/training/trainingSlice';
import { launchStoreOn } from '@/test/support/launchStore';
import { createProgram, PLAN_START_DATE } from '@/test/support/plans';

it('regenerates the plan for the first real 5K time', async () => {
  const estimatedProgram = createProgram({ fiveKSeconds: null });
  const { store } = await launchStoreOn(PLAN_START_DATE, {
    program: estimatedProgram,
    fiveKSeconds: null,
  });
  await store.dispatch(updateFiveKTime({ fiveKSeconds: 1500, source: 'typed' }));
  expect(selectProgram(store.getState()).plan.sessions[0].kind).toBe('easy');
});
