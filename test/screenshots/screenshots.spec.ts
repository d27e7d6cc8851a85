import { expect, type Locator, type Page, test } from '@playwright/test';
import { listAxeViolations } from '@/test/e2e/support/listAxeViolations';
import { PreviewPage } from '@/test/e2e/support/PreviewPage';
import { type Flows, performAction, setConditions } from './actions';
import { REVIEW_FLOWS } from './flows/review';
import { SETUP_FLOWS } from './flows/setup';
import { TRAINING_FLOWS } from './flows/training';
import { WATCH_FLOWS } from './flows/watch';

const PHONE_SIZE = { width: 390, height: 844 };

/** The last layout is the one in which actions are performed. */
const LAYOUTS = [
  { directory: '320', size: { width: 320, height: 568 }, largeText: false },
  { directory: '1180', size: { width: 1180, height: 820 }, largeText: false },
  { directory: 'large-text', size: PHONE_SIZE, largeText: true },
  { directory: '390', size: PHONE_SIZE, largeText: false },
];

/** Charts measure themselves and render again after a resize. */
const LAYOUT_DELAY_MS = 200;
const HIDDEN_SWITCH_STYLE = '[data-testid=simulator-switch] { opacity: 0 }';

function findText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text).or(scope.getByLabel(text)).filter({ visible: true }).last();
}

async function capturePhone(page: Page, fileName: string, text: string | RegExp) {
  await findText(page, text).waitFor();
  for (const { directory, size, largeText } of LAYOUTS) {
    await page.setViewportSize(size);
    await performAction(page, setConditions({ largeText }));
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await findText(page, text).evaluate((element) => {
      element.style.scrollMarginBottom = '48px';
      element.scrollIntoView({ block: 'end' });
    });
    await page.screenshot({
      path: `screenshots/${directory}/${fileName}`,
      style: HIDDEN_SWITCH_STYLE,
    });
  }
}

async function captureWatch(page: Page, fileName: string, text: string | RegExp) {
  const { watch } = new PreviewPage(page);
  await findText(watch, text).scrollIntoViewIfNeeded();
  await watch.screenshot({ path: `screenshots/watch/${fileName}` });
}

function defineTests(flows: Flows, captureState: typeof capturePhone) {
  for (const [flowName, states] of Object.entries(flows)) {
    test(flowName, async ({ page }) => {
      for (const [stateName, text, ...actions] of states) {
        await test.step(stateName, async () => {
          for (const action of actions) await performAction(page, action);
          await captureState(page, `${flowName}-${stateName}.png`, text);
          expect.soft(await listAxeViolations(page), `axe violations in ${stateName}`).toEqual([]);
        });
      }
    });
  }
}

test.use({ viewport: PHONE_SIZE });

defineTests({ ...SETUP_FLOWS, ...TRAINING_FLOWS, ...REVIEW_FLOWS }, capturePhone);
defineTests(WATCH_FLOWS, captureWatch);
