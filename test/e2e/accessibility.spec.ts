import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { listAxeViolations } from './support/listAxeViolations';

for (const name of ['Today', 'Plan', 'Runs', 'Settings']) {
  test(`${name} has no axe violation`, async ({ page, preview }) => {
    await preview.openScenario({ sample: 'firstDay', device: 'window' });
    await page.getByRole('tab', { name }).click();
    await page.getByRole('heading', { name, exact: true }).waitFor();

    expect(await listAxeViolations(page)).toEqual([]);
  });
}

test('the preview’s controls and watch have no axe violation', async ({ page, preview }) => {
  await preview.openScenario({ sample: 'firstDay' });
  await preview.watch.getByRole('button', { name: 'Start', exact: true }).waitFor();

  expect(await listAxeViolations(page)).toEqual([]);
});
