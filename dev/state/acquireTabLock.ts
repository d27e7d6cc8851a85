import noop from 'lodash/noop';

/** After a reload, the previous page can hold the lock for a moment. */
const BLOCKED_DELAY_MS = 1500;

/**
 * Resolves once no other tab runs the preview, because SQLite can open its files in one tab only.
 * Calls `onBlocked` if it has to wait.
 */
export function acquireTabLock(onBlocked: () => void): Promise<void> {
  const timer = setTimeout(onBlocked, BLOCKED_DELAY_MS);
  return new Promise((resolve) => {
    navigator.locks.request('pacenote-preview', () => {
      clearTimeout(timer);
      resolve();
      // A promise that never settles holds the lock until the tab closes.
      return new Promise(noop);
    });
  });
}
