import { addDays } from '@/core/calendar/calendarDate';
import { selectPlanWeeks, selectSessionById } from '@/store/training/planSelectors';
import { acceptRebuildOffer } from '@/store/training/planThunks';
import { markSessionSkipped, undoSessionSkip } from '@/store/training/sessionThunks';
import { updateFiveKTime, updateSettings } from '@/store/training/settingsThunks';
import { selectProgram, selectTraining } from '@/store/training/trainingSlice';
import { createTestServices } from '@/test/support/createTestServices';
import { launchStore, seedDatabase, waitUntilIdle } from '@/test/support/launchStore';
import { createProgram, PLAN_START_DATE } from '@/test/support/plans';

const program = createProgram();
const [firstSession, secondSession] = program.plan.sessions;

async function launchOn(date, data = { program }) {
  const services = createTestServices({ now: `${date}T06:00:00-05:00` });
  await seedDatabase(services, data);
  return launchStore(services);
}

it('restores the same training data after a restart', async () => {
  const { store, services } = await launchOn(PLAN_START_DATE);
  await store.dispatch(markSessionSkipped(firstSession.id));
  const restarted = await launchStore(services);
  expect(selectTraining(restarted.store.getState())).toEqual(selectTraining(store.getState()));
});

it('keeps both of two concurrent edits', async () => {
  const { store } = await launchOn(PLAN_START_DATE);
  const sessionIds = [firstSession.id, secondSession.id];
  await Promise.all(sessionIds.map((id) => store.dispatch(markSessionSkipped(id))));
  const statuses = sessionIds.map((id) => selectSessionById(store.getState(), id).status);
  expect(statuses).toEqual(['skipped', 'skipped']);
});

it('leaves the state unchanged when a write fails', async () => {
  const { store, services } = await launchOn(PLAN_START_DATE);
  const training = selectTraining(store.getState());
  await services.database.runTransaction((transaction) =>
    transaction.executeScript('PRAGMA query_only = ON'),
  );
  await store.dispatch(updateSettings({ units: 'mi' }));
  expect(selectTraining(store.getState())).toBe(training);
});

it('gives a restored session the paces set while it was skipped', async () => {
  const { store } = await launchOn(PLAN_START_DATE);
  await store.dispatch(markSessionSkipped(firstSession.id));
  await store.dispatch(updateFiveKTime({ fiveKSeconds: 1440, source: 'typed' }));
  await store.dispatch(undoSessionSkip(firstSession.id));
  expect(selectSessionById(store.getState(), firstSession.id).steps[0].paceMin).toBe(360);
});

it('regenerates the plan for the first real 5K time', async () => {
  const estimatedProgram = createProgram({ fiveKSeconds: null });
  const { store } = await launchOn(PLAN_START_DATE, {
    program: estimatedProgram,
    fiveKSeconds: null,
  });
  await store.dispatch(updateFiveKTime({ fiveKSeconds: 1500, source: 'typed' }));
  expect(selectProgram(store.getState()).plan.sessions[0].kind).toBe('easy');
});

it('reduces the coming week when the plan is rebuilt after a break', async () => {
  const { store } = await launchOn(addDays(PLAN_START_DATE, 30));
  const previousDistanceM = selectPlanWeeks(store.getState())[5].distanceM;
  await store.dispatch(acceptRebuildOffer());
  expect(selectPlanWeeks(store.getState())[5].distanceM).toBeLessThan(previousDistanceM);
});

it('adds the next habit block when the last week of a block begins', async () => {
  const { store, services } = await launchOn(PLAN_START_DATE, {
    program: createProgram({ goal: { type: 'habit' } }),
  });
  services.clock.setNow(`${addDays(PLAN_START_DATE, 21)}T00:00:00-05:00`);
  services.clock.emitMinute();
  await waitUntilIdle();
  expect(selectPlanWeeks(store.getState())).toHaveLength(8);
});
