import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { pressButton, PreviewPage } from './support/PreviewPage';

test('the mid-plan sample opens with its history', async ({ page, preview }) => {
  await preview.openScenario();

  await pressButton(page, 'Mid-plan with history');

  await expect(preview.phone.getByText('14 of 40 runs')).toBeVisible();
});

test('changing the date moves both devices to that day', async ({ page, preview }) => {
  await preview.openScenario({ sample: 'firstDay' });

  await page.getByLabel('Today’s date').fill('2027-02-12');

  await expect(preview.phone.getByText('You missed Thursday’s run')).toBeVisible();
  await expect(preview.watch).toContainText('Rest day');
});

test('allowing notifications in the Settings app schedules reminders', async ({
  page,
  preview,
}) => {
  await preview.openScenario({ sample: 'firstDay', notifications: 'denied' });
  await preview.openTab('Settings');

  await pressButton(preview.phone, 'Open Settings');
  await page.getByRole('main').getByLabel('Notifications').selectOption('Allowed');
  await pressButton(page, 'Back to Pacenote');

  await expect(page.getByRole('group', { name: 'Next reminders' })).toContainText('7:00 AM');
});

test('pressing a reminder opens its session', async ({ page, preview }) => {
  await preview.openScenario({ sample: 'firstDay' });

  await pressButton(page.getByRole('group', { name: 'Next reminders' }), /Long run/);

  await expect(preview.phone.getByRole('heading', { name: 'Long run' })).toBeVisible();
});

test('a second tab waits until the first one closes', async ({ context, page, preview }) => {
  await preview.openScenario({ sample: 'firstDay' });
  await expect(preview.phone.getByText('On your watch')).toBeVisible();

  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Pacenote is open in another tab')).toBeVisible();
  await page.close();

  await expect(new PreviewPage(secondPage).phone.getByText('10K · April 17')).toBeVisible();
});
