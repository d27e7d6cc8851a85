/** A system clock that is set back by more than `timeoutMs` also ends the timeout. */
export function hasTimedOut(startEpochMs: number, timeoutMs: number, nowEpochMs: number): boolean {
  return Math.abs(nowEpochMs - startEpochMs) >= timeoutMs;
}
