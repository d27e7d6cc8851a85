const FIRST_DELAY_MS = 5000;
const MAX_DELAY_MS = 300_000;

interface RetryTimer {
  /** Replaces the pending retry. Each delay is twice the one before, up to `MAX_DELAY_MS`. */
  scheduleRetry(): void;
  /** Cancels the pending retry and restores the first delay. */
  resetBackoff(): void;
  /** Cancels the pending retry and ignores later ones. */
  stopTimer(): void;
}

export function createRetryTimer(onRetry: () => void): RetryTimer {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let delayMs = FIRST_DELAY_MS;
  let isStopped = false;
  return {
    scheduleRetry() {
      if (isStopped) return;
      clearTimeout(timeout);
      timeout = setTimeout(onRetry, delayMs);
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },
    resetBackoff() {
      clearTimeout(timeout);
      delayMs = FIRST_DELAY_MS;
    },
    stopTimer() {
      clearTimeout(timeout);
      isStopped = true;
    },
  };
}
