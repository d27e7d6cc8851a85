import { screen } from '@testing-library/react-native';
import { createProgram } from '@/test/support/plans';
import { openTab, pressButton, renderSeededApp, runAndSettle } from '@/test/support/renderApp';

async function openSettings() {
  const services = await renderSeededApp({ program: createProgram() });
  await openTab('Settings');
  return services;
}

it('shows the time of the last sync', async () => {
  await openSettings();
  expect(screen.getByText('Last synced 6:00 AM')).toBeVisible();
});

it('shows a sync that is in progress', async () => {
  const { planSync, system } = await openSettings();
  let finishPull;
  jest
    .spyOn(planSync, 'pullPlan')
    .mockReturnValueOnce(new Promise((resolve) => (finishPull = resolve)));
  await runAndSettle(system.enterForeground);
  expect(screen.getByText('Syncing')).toBeVisible();
  await runAndSettle(() => finishPull(null));
});

it.each([
  ['offline', /keeps trying/],
  ['signedOut', /sign in to your Apple Account/],
  ['quotaExceeded', /this plan needs more/],
] as const)('says what to do when iCloud is %s', async (condition, advice) => {
  const { planSync } = await openSettings();
  planSync.cloud.text = null;
  await runAndSettle(() => planSync.setCondition(condition));
  await pressButton(/^iCloud/);
  expect(screen.getByText(advice)).toBeOnTheScreen();
});

it('gives the date of a last sync that was before today', async () => {
  const { planSync, clock } = await openSettings();
  await runAndSettle(() => planSync.setCondition('signedOut'));
  clock.setNow('2027-01-13T09:00:00-05:00');
  await runAndSettle(clock.emitMinute);
  await pressButton(/^iCloud/);
  expect(screen.getByText('Last synced Jan 11, 6:00 AM')).toBeOnTheScreen();
});

it('asks for an update when another device has a newer version', async () => {
  const { planSync, system } = await openSettings();
  planSync.cloud.text = '{"version":2}';
  await runAndSettle(system.enterForeground);
  expect(screen.getByText('Update Pacenote to sync')).toBeVisible();
});

it.each([
  ['Resume syncing', true],
  ['Cancel', false],
])('follows the answer %s after an account change', async (answer, isUploaded) => {
  const { planSync } = await openSettings();
  await runAndSettle(() => planSync.changeAccount(null));
  await pressButton(/^iCloud/);
  await pressButton(answer);
  expect(planSync.cloud.text !== null).toBe(isUploaded);
});
