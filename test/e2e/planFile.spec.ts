import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { pressButton } from './support/PreviewPage';

test('a shared plan replaces another runner’s plan, at that runner’s paces', async ({
  page,
  preview,
}) => {
  const { phone } = preview;
  await preview.openScenario({ sample: 'firstTimer' });
  await preview.openTab('Plan');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(phone, 'Share plan');
  const download = await downloadPromise;
  const planText = await readFile(await download.path(), 'utf8');

  await preview.openScenario({ sample: 'firstDay' });
  await preview.chooseFile('Open a plan file', download.suggestedFilename(), planText);
  await expect(phone.getByText('From your 25:00 5K')).toBeVisible();
  await pressButton(phone, 'Replace my plan');

  await expect(phone.getByText('5K · April 20')).toBeVisible();
});

test('a damaged plan file leaves the plan unchanged', async ({ preview }) => {
  const { phone } = preview;
  await preview.openScenario({ sample: 'firstDay' });

  await preview.chooseFile('Open a plan file', 'damaged.pacenote', '{"format":"plan-v1","goal":');

  await expect(phone.getByText('This plan file can’t be read')).toBeVisible();
  await pressButton(phone, 'Back to Today');
  await expect(phone.getByText('10K · April 17')).toBeVisible();
});
