import { screen } from '@testing-library/react-native';
import { createTestServices } from '@/test/support/createTestServices';
import { pairWatch } from '@/test/support/pairWatch';
import { openTab, renderSeededApp, runAndSettle } from '@/test/support/renderApp';
import { createTempoWorkout } from '@/test/support/workouts';

describe('a run that is saved while Health access is denied', () => {
  let services;

  beforeEach(async () => {
    services = createTestServices();
    services.healthStore.setPermission('denied');
    const watch = pairWatch(services, { permissions: { health: 'denied' } });
    await renderSeededApp({}, services);
    await runAndSettle(() => {
      watch.startWorkout(createTempoWorkout());
      watch.runFor(120, 324);
      watch.finishRun();
    });
    await openTab('Runs');
  });

  it('appears in Runs', () => {
    expect(screen.getByRole('button', { name: /^Tempo, Monday, January 11/ })).toBeOnTheScreen();
  });

  it('is shown with the Health banner', () => {
    expect(screen.getByText('Not saving to Health')).toBeOnTheScreen();
  });

  it('is not written to Health', () => {
    expect(services.healthStore.workouts).toEqual([]);
  });
});
