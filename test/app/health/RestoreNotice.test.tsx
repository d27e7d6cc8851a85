import { screen } from '@testing-library/react-native';
import { createTestServices } from '@/test/support/createTestServices';
import { openTab, renderSeededApp, runAndSettle } from '@/test/support/renderApp';
import { createDailyRuns } from '@/test/support/runs';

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
  expect(screen.getByText('Restoring from Health')).toBeOnTheScreen();
  expect(screen.getByText('Run 2 of 2')).toBeOnTheScreen();

  await runAndSettle(() => resolveSecondRead(olderRun));
  expect(screen.queryByText('Restoring from Health')).toBeNull();
});
