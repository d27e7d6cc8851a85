import { getEpochMs, type Timestamp } from '@/core/calendar/timestamp';
import {
  MESSAGE_VERSION,
  parsePhoneMessage,
  type PhoneMessage,
  serializeMessage,
} from './messages';
import { acknowledgeRun } from './outbox';
import { type EventOfType } from './protocol/events';
import { receiveDocument } from './receiveDocument';
import { startWorkout } from './screens/home';
import { type Screen, type WatchState } from './state';
import { updateHistory } from './storage/history';
import { hasTimedOut } from './timeout';
import { addEffects, chainTransitions, keepState, type Transition } from './transition';

/** A request that took longer to arrive waits on the home screen instead of starting by itself. */
const MAX_AUTOSTART_AGE_MS = 60_000;

/** The screens that a fresh request replaces. On any other, it waits until the run is over. */
const REPLACEABLE_SCREEN_NAMES: Screen['name'][] = [
  'home',
  'quickStart',
  'permissions',
  'findingGps',
  'countdown',
];

type MessageOfType<Type> = Extract<PhoneMessage, { type: Type }>;

function receiveContext(
  state: WatchState,
  { document, revision }: MessageOfType<'context'>,
): Transition {
  const text = serializeMessage({
    version: MESSAGE_VERSION,
    type: 'contextAcknowledged',
    revision,
  });
  return addEffects(receiveDocument(state, document), [{ type: 'sendContext', text }]);
}

/** Detects a request that is repeated or arrives out of order. */
function isSuperseded({ history }: WatchState, sentAt: Timestamp, nowEpochMs: number): boolean {
  if (!history.request) return false;
  const lastEpochMs = getEpochMs(history.request.sentAt);
  const wasClockSetBack = lastEpochMs - nowEpochMs > MAX_AUTOSTART_AGE_MS;
  return !wasClockSetBack && getEpochMs(sentAt) <= lastEpochMs;
}

function receiveWorkoutRequest(
  state: WatchState,
  { sentAt, sessionId, workout }: MessageOfType<'workoutRequest'>,
  epochMs: number,
): Transition {
  if (isSuperseded(state, sentAt, epochMs)) return keepState(state);

  const isFresh = !hasTimedOut(getEpochMs(sentAt), MAX_AUTOSTART_AGE_MS, epochMs);
  const startsNow = isFresh && REPLACEABLE_SCREEN_NAMES.includes(state.screen.name);
  const request = { sentAt, sessionId, workout, isPending: !startsNow };
  const stored = updateHistory(state, { request });
  if (!startsNow) return stored;
  return chainTransitions(stored, (next) =>
    startWorkout(next, { workout, sessionId, isIndoor: false }, epochMs),
  );
}

export function receivePhoneMessage(
  state: WatchState,
  { text, epochMs }: EventOfType<'phoneMessage'>,
): Transition {
  const result = parsePhoneMessage(text);
  if (!result.success) {
    const message = `Ignored a phone message: ${result.error}`;
    return { state, effects: [{ type: 'logError', message }] };
  }
  switch (result.data.type) {
    case 'context':
      return receiveContext(state, result.data);
    case 'workoutRequest':
      return receiveWorkoutRequest(state, result.data, epochMs);
    case 'runAcknowledged':
      return acknowledgeRun(state, result.data.runId);
  }
}
