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
  it('asks for access that was skipped, and then saves the waiting run', async () => {
    const { healthStore } = await openRunsWithOneRun('undetermined');
    await pressButton(/Not saving to Health/);
    expect(screen.queryByText('Not saving to Health')).toBeNull();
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

it('shows the progress of a restore until it is finished', async () => {
  const services = createTestServices();
  const [newerRun, olderRun] = createDailyRuns(2);
  await services.healthStore.saveWorkout(newerRun);
  await services.healthStore.saveWorkout(olderRun);
  let resolveSecondRead;
  jest
    .spyOn(services.healthStore, 'readRun')
    .mockResolvedValueOnce(newerRun)
    .mockReturnValueOnce(new Promise((resolve) => (resolveSecondRead = resolve)));

  await renderSeededApp({}, services);
  await openTab('Runs');
  expect(screen.getByText('Run 2 of 2')).toBeOnTheScreen();

  await runAndSettle(() => resolveSecondRead(olderRun));
  expect(screen.queryByText('Restoring from Health')).toBeNull();
});
