import { selectSessionById } from '@/store/training/planSelectors';
import { markSessionSkipped, undoSessionSkip } from '@/store/training/sessionThunks';
import { updateFiveKTime } from '@/store/training/settingsThunks';
import { launchStoreOn } from '@/test/support/launchStore';
import { createProgram, PLAN_START_DATE } from '@/test/support/plans';

const program = createProgram();
const [firstSession] = program.plan.sessions;

it('gives a restored session the paces set while it was skipped', async () => {
  const { store } = await launchStoreOn(PLAN_START_DATE, { program });
  await store.dispatch(markSessionSkipped(firstSession.id));
  await store.dispatch(updateFiveKTime({ fiveKSeconds: 1440, source: 'typed' }));
  await store.dispatch(undoSessionSkip(firstSession.id));
  expect(selectSessionById(store.getState(), firstSession.id).steps[0].paceMin).toBe(360);
});
