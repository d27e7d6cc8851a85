import { expect, type FrameLocator } from '@playwright/test';
import { test } from './support/fixtures';
import { pressButton } from './support/PreviewPage';

async function completeOnboarding(phone: FrameLocator) {
  await pressButton(phone, 'Get started');
  await pressButton(phone, 'Allow Health access');
  await pressButton(phone, 'Turn on reminders');
}

/** A 10K ten weeks away, on 4 days a week, for a 25:00 runner. */
async function setTenKGoal(phone: FrameLocator) {
  await phone.getByRole('radio', { name: /^10K/ }).click();
  await pressButton(phone, 'Continue');
  await phone.getByRole('radio', { name: 'Thursday, April 22' }).click();
  await pressButton(phone, 'Continue');
  await phone.getByRole('radio', { name: '4', exact: true }).click();
  await pressButton(phone, 'Continue');
  await phone.getByRole('textbox', { name: '5K time' }).fill('25:00');
  await pressButton(phone, 'Continue');
  await pressButton(phone, 'Build my plan');
  await pressButton(phone, 'Start my plan');
}

test('a new runner sets a goal, runs today’s session and finds it after a reload', async ({
  page,
  preview,
}) => {
  const { phone, watch, cues } = preview;

  await test.step('set a goal', async () => {
    await preview.openScenario();
    await completeOnboarding(phone);
    await setTenKGoal(phone);
    await expect(phone.getByText('0 of 40 runs')).toBeVisible();
    await expect(phone.getByText('6:15–6:45')).toBeVisible();
  });

  await test.step('run with the coach', async () => {
    await pressButton(phone, 'Start on watch');
    await pressButton(watch, 'Continue');
    await preview.waitForCue('Workout complete');
    await expect(cues).toContainText('6 minutes 15 seconds to 6 minutes 45 seconds per kilometer');
    await expect(cues).toContainText('2 kilometers. Split pace 6 minutes');
    await preview.endAndSaveRun();
    await expect(phone.getByText('Done for today')).toBeVisible();
  });

  await test.step('reload and review the run', async () => {
    await page.reload();
    await expect(phone.getByText('Done for today')).toBeVisible();
    await expect(phone.getByText('1 of 40 runs')).toBeVisible();
    await expect(watch).toContainText('Done for today');
    await preview.openTab('Runs');
    await preview.runRows.click();
    await expect(phone.getByRole('img', { name: /^Route map/ })).toBeVisible();
  });
});
