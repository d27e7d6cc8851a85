import { screen } from '@testing-library/react-native';
import { createTestServices } from '@/test/support/createTestServices';
import { pairWatch } from '@/test/support/pairWatch';
import { openTab, pressButton, renderSeededApp, runAndSettle } from '@/test/support/renderApp';
import { createStep } from '@/test/support/workouts';

async function saveThreeKilometerRun(watchOptions = {}) {
  const services = createTestServices();
  const watch = pairWatch(services, watchOptions);
  await renderSeededApp({}, services);
  await runAndSettle(() => {
    watch.startWorkout({ kind: 'easy', steps: [createStep('distance', 3000)] });
    watch.runFor(1086, 360);
    watch.finishRun();
  });
  return { services, watch };
}

describe('a finished and saved run of 3 km', () => {
  it('had three split cues', async () => {
    const { watch } = await saveThreeKilometerRun();
    expect(watch.listSpokenTexts(/Split pace/)).toHaveLength(3);
  });

  it('is saved to Health with its route by the watch alone', async () => {
    const { services, watch } = await saveThreeKilometerRun();
    const [{ workout }] = watch.listEffects('saveHealthWorkout');
    expect(workout.route.length).toBeGreaterThan(300);
    expect(services.healthStore.workouts).toEqual([]);
  });

  it('is saved to Health with its route by the phone when the watch has no access', async () => {
    const { services, watch } = await saveThreeKilometerRun({ permissions: { health: 'denied' } });
    const [{ id, route }] = watch.listSentRuns();
    expect(route.length).toBeGreaterThan(300);
    expect(services.healthStore.workouts).toMatchObject([{ id, route }]);
  });

  it('shows its map in Runs', async () => {
    await saveThreeKilometerRun();
    await openTab('Runs');
    await pressButton(/^Easy run, Monday, January 11, 3(\.0\d)? kilometers/);
    expect(screen.getByRole('img', { name: /Route map/ })).toBeOnTheScreen();
  });
});
