import { fireEvent, screen } from '@testing-library/react-native';
import { createServicesOn } from '@/test/support/createTestServices';
import { typeFiveKTime } from '@/test/support/goalSetup';
import { createProgram, PLAN_START_DATE } from '@/test/support/plans';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderSeededApp,
  runAndSettle,
} from '@/test/support/renderApp';

let services;

beforeEach(() => {
  services = createServicesOn(PLAN_START_DATE);
});

async function openSettings() {
  await renderSeededApp({ program: createProgram() }, services);
  await openTab('Settings');
}

describe('units', () => {
  it('default to those of the locale', async () => {
    services.system.localeUnits = 'mi';
    await openSettings();
    expect(screen.getByRole('radio', { name: 'Miles' })).toBeChecked();
  });

  it('apply to the other screens', async () => {
    await openSettings();
    await pressControl('radio', 'Miles');
    await openTab('Today');
    expect(screen.getByText('Target /mi')).toBeVisible();
  });
});

it('applies a new 5K time to today’s session', async () => {
  await openSettings();
  await pressButton(/5K time/);
  typeFiveKTime('24:00');
  await pressButton('Save time');
  await openTab('Today');
  expect(screen.getByText('6:00–6:29')).toBeVisible();
});

describe('voice cues', () => {
  it('stay off after a restart', async () => {
    await openSettings();
    await pressControl('switch', 'Halfway');
    await renderApp(services);
    await openTab('Settings');
    expect(screen.getByRole('switch', { name: 'Halfway' })).not.toBeChecked();
  });

  it('have a spoken sample', async () => {
    await openSettings();
    await pressButton('Hear a sample: Splits');
    expect(services.speech.spokenTexts).toEqual([expect.stringContaining('5 minutes 30 seconds')]);
  });
});

describe('reminders', () => {
  it('move to the chosen time', async () => {
    await openSettings();
    await runAndSettle(() => fireEvent(screen.getByLabelText('Reminder time'), 'change', '18:30'));
    expect(services.notifier.listPendingReminders()[0].time).toBe('18:30');
  });

  it('request the permission when they are first turned on', async () => {
    services.notifier.setPermission('undetermined');
    await openSettings();
    await pressControl('switch', 'Reminders');
    expect(screen.getByRole('switch', { name: 'Reminders' })).toBeChecked();
  });

  it('show as off when notifications are denied', async () => {
    services.notifier.setPermission('denied');
    await openSettings();
    expect(screen.getByRole('switch', { name: 'Reminders' })).not.toBeChecked();
  });

  it('link to the system settings when notifications are denied', async () => {
    services.notifier.setPermission('denied');
    await openSettings();
    await pressButton('Open Settings');
    expect(services.system.openedApps).toEqual(['settings']);
  });
});
