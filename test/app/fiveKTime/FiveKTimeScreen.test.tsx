import { screen } from '@testing-library/react-native';
import { createTimeTrial } from '@/core/workout/timeTrial';
import { createTestServices } from '@/test/support/createTestServices';
import { pairWatch } from '@/test/support/pairWatch';
import { openTab, pressButton, renderSeededApp, runAndSettle } from '@/test/support/renderApp';

it('shows the accepted time of a trial that ends while the 5K screen is open', async () => {
  const services = createTestServices();
  const watch = pairWatch(services);
  await renderSeededApp({ fiveKSeconds: null }, services);
  await openTab('Settings');
  await pressButton(/^5K time/);
  await runAndSettle(() => {
    watch.startWorkout(createTimeTrial(null, 0));
    watch.runFor(1470, 291);
    watch.finishRun();
  });

  await pressButton('Accept');

  expect(screen.getByDisplayValue(/^24:1\d$/)).toBeOnTheScreen();
});
