import pTimeout from 'p-timeout';

const SERVICE_TIMEOUT_MS = 15_000;

/** Rejects when a service does not answer, so that nothing waits for it forever. */
export function withTimeout<Result>(serviceCall: Promise<Result>): Promise<Result> {
  return pTimeout(serviceCall, { milliseconds: SERVICE_TIMEOUT_MS });
}
