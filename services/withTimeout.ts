import pTimeout from 'p-timeout';

export const SERVICE_TIMEOUT_MS = 15_000;

/**
 * The last part of a timeout has its own timer. The first one can expire while iOS has the app
 * suspended, and then fires on resume, before the service can respond.
 */
const GRACE_PERIOD_MS = 5000;

/** Rejects when `serviceCall` has not settled after `timeoutMs`. */
export function withTimeout<Result>(
  serviceCall: Promise<Result>,
  timeoutMs = SERVICE_TIMEOUT_MS,
): Promise<Result> {
  const message = `A service call exceeded its timeout of ${timeoutMs} ms`;
  return pTimeout(serviceCall, {
    milliseconds: timeoutMs - GRACE_PERIOD_MS,
    fallback: () => pTimeout(serviceCall, { milliseconds: GRACE_PERIOD_MS, message }),
  });
}
