import { screen } from '@testing-library/react-native';
import { createTestServices } from '@/test/support/createTestServices';
import { injectFault } from '@/test/support/injectFault';
import { openTab, pressButton, renderSeededApp, runAndSettle } from '@/test/support/renderApp';
import { createDailyRuns } from '@/test/support/runs';

async function openRunsWithOneRun(permission, services = createTestServices()) {
  services.healthStore.setPermission(permission);
  await renderSeededApp({ runs: createDailyRuns(1) }, services);
  await openTab('Runs');
  return services;
}

describe('the Health banner', () => {
  it('disappears when a tap obtains the access that was skipped', async () => {
    await openRunsWithOneRun('undetermined');
    await pressButton(/Not saving to Health/);
    expect(screen.queryByText('Not saving to Health')).toBeNull();
  });

  it('saves the pending run when a tap obtains access', async () => {
    const { healthStore } = await openRunsWithOneRun('undetermined');
    await pressButton(/Not saving to Health/);
    expect(healthStore.workouts).toHaveLength(1);
  });

  it('leads to the Health app after a refusal', async () => {
    const { system } = await openRunsWithOneRun('denied');
    await pressButton(/Not saving to Health/);
    await pressButton('Open Health');
    expect(system.openedApps).toEqual(['health']);
  });

  it('retries after Health was unreachable', async () => {
    const services = createTestServices();
    const saveWorkout = jest.spyOn(services.healthStore, 'saveWorkout');
    saveWorkout.mockRejectedValue(new Error('Health is unavailable'));
    await openRunsWithOneRun('granted', services);
    saveWorkout.mockRestore();
    await pressButton(/Tap to try again/);
    expect(screen.queryByText('Not saving to Health')).toBeNull();
    expect(services.healthStore.workouts).toHaveLength(1);
  });

  it('does not report a failure from while the phone was locked', async () => {
    const services = createTestServices();
    injectFault(services.healthStore, 'saveWorkout', 'fails');
    await openRunsWithOneRun('granted', services);
    injectFault(services.healthStore, 'saveWorkout', 'hangs');
    await runAndSettle(services.system.enterForeground);
    expect(screen.queryByText('Not saving to Health')).toBeNull();
  });
});
