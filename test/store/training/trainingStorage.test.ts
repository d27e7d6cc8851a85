import { selectSessionById } from '@/store/training/planSelectors';
import { markSessionSkipped } from '@/store/training/sessionThunks';
import { updateSettings } from '@/store/training/settingsThunks';
import { selectTraining } from '@/store/training/trainingSlice';
import { executeSql } from '@/test/support/executeSql';
import { launchStore, launchStoreOn } from '@/test/support/launchStore';
import { createProgram, PLAN_START_DATE } from '@/test/support/plans';

const program = createProgram();
const [firstSession, secondSession] = program.plan.sessions;

it('restores the same training data after a restart', async () => {
  const { store, services } = await launchStoreOn(PLAN_START_DATE, { program });
  await store.dispatch(markSessionSkipped(firstSession.id));
  const restarted = await launchStore(services);
  expect(selectTraining(restarted.store.getState())).toEqual(selectTraining(store.getState()));
});

it('keeps both of two concurrent edits', async () => {
  const { store } = await launchStoreOn(PLAN_START_DATE, { program });
  const sessionIds = [firstSession.id, secondSession.id];
  await Promise.all(sessionIds.map((id) => store.dispatch(markSessionSkipped(id))));
  const statuses = sessionIds.map((id) => selectSessionById(store.getState(), id).status);
  expect(statuses).toEqual(['skipped', 'skipped']);
});

it('leaves the state unchanged when a write fails', async () => {
  const { store, services } = await launchStoreOn(PLAN_START_DATE, { program });
  const training = selectTraining(store.getState());
  await executeSql(services, 'PRAGMA query_only = ON');
  await store.dispatch(updateSettings({ units: 'mi' }));
  expect(selectTraining(store.getState())).toBe(training);
});
