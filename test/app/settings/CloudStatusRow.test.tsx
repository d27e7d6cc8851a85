import { screen } from '@testing-library/react-native';
import { injectFault } from '@/test/support/injectFault';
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
  injectFault(planSync, 'pullPlan', 'hangs');
  await runAndSettle(system.enterForeground);
  expect(screen.getByText('Syncing')).toBeVisible();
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

describe('the question after an account change', () => {
  async function answerQuestion(answer) {
    const { planSync } = await openSettings();
    await runAndSettle(() => planSync.changeAccount(null));
    await pressButton(/^iCloud/);
    await pressButton(answer);
    return planSync.cloud;
  }

  it('uploads the plan on Resume syncing', async () => {
    const cloud = await answerQuestion('Resume syncing');
    expect(cloud.text).not.toBeNull();
  });

  it('uploads nothing on Cancel', async () => {
    const cloud = await answerQuestion('Cancel');
    expect(cloud.text).toBeNull();
  });
});
