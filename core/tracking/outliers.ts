import { getSpeedMps, MAX_RUNNING_SPEED_MPS, type SampleDelta } from './displacement';

/** More than a runner's acceleration and ordinary position noise add up to between two samples. */
const MAX_VELOCITY_CHANGE_MPS = 5.5;

/** A position that has not jumped back after this long was a correction by the receiver. */
const OUTLIER_TIMEOUT_S = 8;

function isAbruptChange(from: SampleDelta, to: SampleDelta): boolean {
  const eastMps = to.eastM / to.durationS - from.eastM / from.durationS;
  const northMps = to.northM / to.durationS - from.northM / from.durationS;
  return Math.hypot(eastMps, northMps) > MAX_VELOCITY_CHANGE_MPS;
}

/** Returns whether `window[index]` is a change of position that no runner could have made. */
export function isJump(window: SampleDelta[], index: number): boolean {
  const delta = window[index];
  if (getSpeedMps(delta) > MAX_RUNNING_SPEED_MPS) return true;
  // Two predecessors are compared because one of them may be a jump itself.
  return (
    index >= 2 &&
    isAbruptChange(window[index - 1], delta) &&
    isAbruptChange(window[index - 2], delta)
  );
}

/**
 * Returns whether the newest position is an outlier, given a trusted one at `trustedS`. A signal
 * that a building reflects makes the position jump away and, some seconds later, jump back.
 */
export function endsAtOutlier(window: SampleDelta[], trustedS: number): boolean {
  const newestIndex = window.length - 1;
  if (isJump(window, newestIndex)) return true;
  const { startS, durationS } = window[newestIndex];
  const sinceS = Math.max(trustedS, startS + durationS - OUTLIER_TIMEOUT_S);
  let jumpCount = 0;
  for (let index = newestIndex - 1; index >= 0 && window[index].startS >= sinceS; index -= 1) {
    if (isJump(window, index)) jumpCount += 1;
  }
  return jumpCount === 1;
}
