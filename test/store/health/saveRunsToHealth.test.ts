import { selectRunById } from '@/store/runs/runsSlice';
import { saveRun } from '@/store/runs/runThunks';
import { createTestServices } from '@/test/support/createTestServices';
import { launchSeededStore, launchStore, waitUntilIdle } from '@/test/support/launchStore';
import { enterForeground } from '@/test/support/phoneEvents';
import { createDailyRuns, createRun } from '@/test/support/runs';

describe('saving to Health', () => {
  it('saves a run that the watch could not save', async () => {
    const run = createRun();
    const { store } = await launchSeededStore();
    await store.dispatch(saveRun(run));
    await waitUntilIdle();
    expect(selectRunById(store.getState(), run.id)?.healthId).toBe(`health-${run.id}`);
  });

  it('skips a run that the watch has saved', async () => {
    const { services } = await launchSeededStore({ runs: [createRun({ healthId: 'workout-1' })] });
    expect(services.healthStore.workouts).toEqual([]);
  });

  it('saves each pending run once when access is granted', async () => {
    const services = createTestServices();
    const saveWorkout = jest.spyOn(services.healthStore, 'saveWorkout');
    services.healthStore.setPermission('denied');
    await launchSeededStore({ runs: createDailyRuns(3) }, services);
    services.healthStore.setPermission('granted');
    await enterForeground(services);
    await launchStore(services);
    expect(saveWorkout).toHaveBeenCalledTimes(3);
  });

  it('saves the other runs when one fails', async () => {
    const services = createTestServices();
    jest.spyOn(services.healthStore, 'saveWorkout').mockRejectedValueOnce(new Error('failure'));
    await launchSeededStore({ runs: createDailyRuns(3) }, services);
    expect(services.healthStore.workouts).toHaveLength(2);
  });
});
