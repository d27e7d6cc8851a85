import { addDays } from '@/core/calendar/calendarDate';
import { selectPlanWeeks, selectSessionById } from '@/store/training/planSelectors';
import { acceptRebuildOffer } from '@/store/training/planThunks';
import { markSessionSkipped, undoSessionSkip } from '@/store/training/sessionThunks';
import { updateFiveKTime, updateSettings } from '@/store/training/settingsThunks';
import { selectProgram, selectTraining } from '@/store/training/trainingSlice';
import { executeSql } from '@/test/support/executeSql';
import { launchStore, launchStoreOn } from '@/test/support/launchStore';
import { advanceClockTo } from '@/test/support/phoneEvents';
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

it('gives a restored session the paces set while it was skipped', async () => {
  const { store } = await launchStoreOn(PLAN_START_DATE, { program });
  await store.dispatch(markSessionSkipped(firstSession.id));
  await store.dispatch(updateFiveKTime({ fiveKSeconds: 1440, source: 'typed' }));
  await store.dispatch(undoSessionSkip(firstSession.id));
  expect(selectSessionById(store.getState(), firstSession.id).steps[0].paceMin).toBe(360);
});

it('regenerates the plan for the first real 5K time', async () => {
  const estimatedProgram = createProgram({ fiveKSeconds: null });
  const { store } = await launchStoreOn(PLAN_START_DATE, {
    program: estimatedProgram,
    fiveKSeconds: null,
  });
  await store.dispatch(updateFiveKTime({ fiveKSeconds: 1500, source: 'typed' }));
  expect(selectProgram(store.getState()).plan.sessions[0].kind).toBe('easy');
});

it('reduces the coming week when the plan is rebuilt after a break', async () => {
  const { store } = await launchStoreOn(addDays(PLAN_START_DATE, 30), { program });
  const previousDistanceM = selectPlanWeeks(store.getState())[5].distanceM;
  await store.dispatch(acceptRebuildOffer());
  expect(selectPlanWeeks(store.getState())[5].distanceM).toBeLessThan(previousDistanceM);
});

it('adds the next habit block when the last week of a block begins', async () => {
  const { store, services } = await launchStoreOn(PLAN_START_DATE, {
    program: createProgram({ goal: { type: 'habit' } }),
  });
  await advanceClockTo(services, `${addDays(PLAN_START_DATE, 21)}T00:00:00-05:00`);
  expect(selectPlanWeeks(store.getState())).toHaveLength(8);
});
