import { test as baseTest, expect } from '@playwright/test';
import { PreviewPage } from './PreviewPage';

/** Provides `preview`, and fails a test that logs an error or a warning in any tab or frame. */
export const test = baseTest.extend<{ preview: PreviewPage }>({
  async preview({ context, page }, runTest) {
    const problems: string[] = [];
    context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
    context.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    await runTest(new PreviewPage(page));
    expect(problems, 'console errors and warnings').toEqual([]);
  },
});
