import { type Action, type EventOfType } from './protocol/events';
import { hasTimedOut } from './timeout';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** For each action that cannot be undone, the action whose button has the same screen position. */
const FIRST_TAP_ACTIONS: Partial<Record<Action, Action>> = {
  nextStep: 'nextStep',
  confirmDiscard: 'discard',
};

export type Tap = EventOfType<'action'>;

export function isDoubleTap(lastTap: Tap | null, tap: Tap): boolean {
  return (
    lastTap !== null &&
    lastTap.action === FIRST_TAP_ACTIONS[tap.action] &&
    !hasTimedOut(lastTap.epochMs, DOUBLE_TAP_INTERVAL_MS, tap.epochMs)
  );
}
