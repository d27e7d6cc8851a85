import { selectPendingPaceUpdate } from '@/store/paceUpdate/paceUpdateSlice';
import { selectRunCount } from '@/store/runs/runsSlice';
import { deleteRun, loadRunRecord, saveRun } from '@/store/runs/runThunks';
import { selectProgram } from '@/store/training/trainingSlice';
import { createTestServices } from '@/test/support/createTestServices';
import { launchSeededStore, launchStore } from '@/test/support/launchStore';
import { enterForeground } from '@/test/support/phoneEvents';
import { createProgram } from '@/test/support/plans';
import { createDailyRuns, createRun, createRunOn, createTrialRun } from '@/test/support/runs';

const NEXT_WEEK = '2027-01-18T06:00:00-05:00';

async function createServicesWithWorkouts(runs) {
  const services = createTestServices();
  for (const run of runs) await services.healthStore.saveWorkout(run);
  return services;
}

async function launchWithWorkouts(runs) {
  return launchSeededStore({}, await createServicesWithWorkouts(runs));
}

describe('restoring from Health', () => {
  it('imports a workout that arrived while the app was in the background', async () => {
    const { store, services } = await launchWithWorkouts(createDailyRuns(2));
    await services.healthStore.saveWorkout(createRun());
    await enterForeground(services);
    expect(selectRunCount(store.getState())).toBe(3);
  });

  it('completes the session of each run, across several batches', async () => {
    const program = createProgram({ startDate: '2026-12-07' });
    const runs = program.plan.sessions
      .slice(0, 15)
      .map(({ id, date }) => createRunOn(date, 1000, { sessionId: id }));
    const { store } = await launchSeededStore({ program }, await createServicesWithWorkouts(runs));
    const { sessions } = selectProgram(store.getState()).plan;
    expect(sessions.flatMap((session) => session.runId ?? [])).toEqual(runs.map((run) => run.id));
  });

  it('lists no workout again at the next launch', async () => {
    const { services } = await launchWithWorkouts(createDailyRuns(2));
    const listAddedRuns = jest.spyOn(services.healthStore, 'listAddedRuns');
    await launchStore(services);
    expect(await listAddedRuns.mock.results[0].value).toMatchObject({ runIds: [] });
  });

  it('retries a workout that could not be read', async () => {
    const services = await createServicesWithWorkouts(createDailyRuns(3));
    jest.spyOn(services.healthStore, 'readRun').mockRejectedValueOnce(new Error('failure'));
    const { store } = await launchStore(services);
    expect(selectRunCount(store.getState())).toBe(2);
    await enterForeground(services);
    expect(selectRunCount(store.getState())).toBe(3);
  });

  it('raises no Pace Update', async () => {
    const { store } = await launchWithWorkouts([createTrialRun(1400)]);
    expect(selectPendingPaceUpdate(store.getState())).toBeNull();
  });

  it('does not restore a deleted run', async () => {
    const run = createRun();
    const { store, services } = await launchWithWorkouts([run]);
    await store.dispatch(deleteRun(run.id));
    services.clock.setNow(NEXT_WEEK);
    await enterForeground(services);
    expect(selectRunCount(store.getState())).toBe(0);
  });

  it('adds a route that reached Health after its workout', async () => {
    const run = createRun();
    const { store, services } = await launchWithWorkouts([{ ...run, route: [] }]);
    services.healthStore.workouts[0].route = run.route;
    services.clock.setNow(NEXT_WEEK);
    await enterForeground(services);
    expect(await store.dispatch(loadRunRecord(run.id))).toMatchObject({ route: run.route });
  });
});

describe('a run that Health delivers before the watch does', () => {
  const run = createTrialRun(1400);

  it('is replaced by the record from the watch', async () => {
    const { store } = await launchWithWorkouts([run]);
    await store.dispatch(saveRun(run));
    expect(selectRunCount(store.getState())).toBe(1);
    expect(await store.dispatch(loadRunRecord(run.id))).toMatchObject({
      stepResults: run.stepResults,
    });
  });

  it('still raises its Pace Update', async () => {
    const { store } = await launchWithWorkouts([run]);
    await store.dispatch(saveRun(run));
    expect(selectPendingPaceUpdate(store.getState())).toMatchObject({ durationS: 1400 });
  });
});
