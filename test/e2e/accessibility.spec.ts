import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { listAxeViolations } from './support/listAxeViolations';

const HEADINGS_BY_TAB = {
  Today: 'Quick Start',
  Plan: 'Week 3',
  Runs: 'Splits',
  Settings: 'Your data',
};

test('no tab or side pane has an axe violation', async ({ page, preview }) => {
  await preview.openScenario({ sample: 'habit', device: 'window' });

  for (const [name, heading] of Object.entries(HEADINGS_BY_TAB)) {
    await page.getByRole('tab', { name }).click();
    await page.getByRole('heading', { name: heading }).waitFor();

    expect.soft(await listAxeViolations(page), name).toEqual([]);
  }
});

test('the preview’s controls and watch have no axe violation', async ({ page, preview }) => {
  await preview.openScenario({ sample: 'firstDay' });
  await preview.watch.getByRole('button', { name: 'Start', exact: true }).waitFor();

  expect(await listAxeViolations(page)).toEqual([]);
});
