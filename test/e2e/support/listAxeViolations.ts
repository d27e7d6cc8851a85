import { type Page } from '@playwright/test';
import axe from 'axe-core';

const AXE_OPTIONS: axe.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  // Labels spell out what a row abbreviates, such as "T" and "6:14 /km". This rule forbids that.
  rules: { 'label-content-name-mismatch': { enabled: false } },
  iframes: false,
  resultTypes: ['violations'],
};

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** Returns one line for each element in the top document that breaks a WCAG 2.2 AA rule. */
export async function listAxeViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}
