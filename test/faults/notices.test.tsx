import { screen } from '@testing-library/react-native';
import { createTestServices } from '@/test/support/createTestServices';
import { FAULTS, injectFault } from '@/test/support/injectFault';
import { elapseTimeouts } from '@/test/support/phoneEvents';
import { createProgram } from '@/test/support/plans';
import {
  openTab,
  pressButton,
  renderApp,
  renderSeededApp,
  runAndSettle,
} from '@/test/support/renderApp';
import { createRunOn } from '@/test/support/runs';

const program = createProgram({ startDate: '2027-01-11', daysToRace: 28 });
const storedRun = createRunOn('2027-01-10', 200);
const healthRun = { ...createRunOn('2027-01-09', 200), healthId: 'workout-1' };

describe.each(FAULTS)('the app explains a call that %s', (fault) => {
  it.each([
    ['healthStore', 'getPermission', 'Runs', [], 'Not saving to Health'],
    ['healthStore', 'saveWorkout', 'Runs', [], 'Health didn’t take them all'],
    ['healthStore', 'listAddedRuns', 'Runs', [], 'Some runs may be missing'],
    ['healthStore', 'readRun', 'Runs', [], 'Some runs may be missing'],
    ['healthStore', 'listRuns', 'Settings', [/5K time/], 'Health isn’t answering'],
    ['notifier', 'getPermission', 'Settings', [], 'Notifications are off'],
    ['notifier', 'scheduleReminder', 'Today', [], 'reminders couldn’t be updated'],
    ['planSync', 'pullPlan', 'Settings', [], 'Can’t reach iCloud'],
    ['speech', 'speakText', 'Settings', ['Hear a sample: Splits'], 'The voice couldn’t play'],
    ['watchLink', 'updateContext', 'Today', [], 'Sending to watch'],
    ['watchLink', 'listInboxMessages', 'Today', [], 'couldn’t sync with your watch'],
    ['watchLink', 'sendMessage', 'Today', ['Start on watch'], 'That didn’t reach your watch'],
    ['watchLink', 'launchWatchApp', 'Today', ['Start on watch'], 'It’s on your watch'],
  ])('for %s.%s', async (serviceName, methodName, tabName, buttonNames, expectedText) => {
    const services = createTestServices();
    services.healthStore.workouts.push(healthRun);
    injectFault(services[serviceName], methodName, fault);
    await renderSeededApp({ program, runs: [storedRun] }, services);

    await openTab(tabName);
    for (const name of buttonNames) await pressButton(name);
    await runAndSettle(elapseTimeouts);

    expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
  });

  it('for the text of an opened file', async () => {
    const services = createTestServices();
    const subscribeToFiles = jest.spyOn(services.files, 'subscribeToOpenedFiles');
    const file = { name: '10K', sizeBytes: 1, readText: jest.fn(), deleteCopy: async () => {} };
    injectFault(file, 'readText', fault);
    await renderSeededApp({}, services);

    subscribeToFiles.mock.lastCall[0](file);
    await runAndSettle(elapseTimeouts);

    expect(screen.getByText('This plan file can’t be read', { exact: false })).toBeOnTheScreen();
  });
});

// These calls wait for the runner, so they have no timeout.
describe('the app explains a system screen that fails to open', () => {
  it.each([
    ['files', 'shareFile', 'granted', [/Export all runs/], 'The export didn’t finish'],
    ['healthStore', 'requestPermission', 'undetermined', [/^Health/], 'couldn’t ask for access'],
    ['system', 'openHealthApp', 'denied', [/^Health/, 'Open Health'], 'Health couldn’t be opened'],
    ['system', 'openAppSettings', 'denied', ['Open Settings'], 'That didn’t open'],
  ] as const)(
    'for %s.%s',
    async (serviceName, methodName, permission, buttonNames, expectedText) => {
      const services = createTestServices();
      services.healthStore.setPermission(permission);
      services.notifier.setPermission(permission);
      injectFault(services[serviceName], methodName, 'fails');
      await renderSeededApp({ runs: [storedRun] }, services);

      await openTab('Settings');
      for (const name of buttonNames) await pressButton(name);

      expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
    },
  );
});

it('lets the runner skip a permission request that hangs', async () => {
  const services = createTestServices();
  injectFault(services.healthStore, 'requestPermission', 'hangs');
  await renderApp(services);
  await pressButton('Get started');
  await pressButton('Allow Health access');

  await pressButton('Not now');

  expect(screen.getByRole('button', { name: 'Turn on reminders' })).toBeEnabled();
});
