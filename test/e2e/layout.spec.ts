import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { pressButton } from './support/PreviewPage';

test('a tablet opens a plan day beside the list', async ({ page, preview }) => {
  const { phone } = preview;
  await preview.openScenario({ sample: 'firstDay' });
  await page.getByRole('combobox', { name: 'Screen size' }).selectOption('Tablet');
  await preview.openTab('Plan');
  const longRunRow = phone.getByRole('button', { name: /February 20.*Long run/ });

  await longRunRow.click();

  await expect(phone.getByRole('heading', { name: 'Long run' })).toBeInViewport();
  await expect(longRunRow).toBeInViewport();
});

test('a phone-sized window switches between the app and the watch', async ({ page, preview }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await preview.openScenario({ sample: 'firstDay' });

  await pressButton(page, 'Start on watch');
  await preview.waitForCue('Workout complete');
  await preview.endAndSaveRun();
  await pressButton(page, 'Show phone');

  await expect(page.getByRole('button', { name: 'See your run' })).toBeVisible();
  await expect(preview.watch).toBeHidden();
});

test('the app still reaches the watch after the window is narrowed', async ({ page, preview }) => {
  await preview.openScenario({ sample: 'firstDay' });
  await expect(preview.phone.getByText('On your watch')).toBeVisible();

  await page.setViewportSize({ width: 390, height: 844 });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Miles' }).click();
  await pressButton(page, 'Simulator');

  await expect(preview.watch).toContainText(/\d\smi\s/);
});
