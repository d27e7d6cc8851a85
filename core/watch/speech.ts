import { type Effect, type Haptic } from './protocol/effects';
import { type WatchEvent } from './protocol/events';
import { type WatchState } from './state';
import { hasTimedOut } from './timeout';
import { keepState, type Transition } from './transition';

/** The synthesizer does not always report the end of an utterance, as after a phone call. */
const UTTERANCE_TIMEOUT_MS = 30_000;

export interface Announcement {
  /** Empty when the runner has turned these cues off. */
  text: string;
  haptic: Haptic | null;
}

/** Speaks over other audio. The reply to a tap interrupts the current utterance. */
export function playAnnouncement(
  state: WatchState,
  { text, haptic }: Announcement,
  event: WatchEvent,
): Transition {
  const effects: Effect[] = haptic ? [{ type: 'playHaptic', haptic }] : [];
  if (text === '') return { state, effects };

  if (state.utterance === null) effects.push({ type: 'duckAudio' });
  else if (event.type === 'action') effects.push({ type: 'stopSpeech' });
  effects.push({ type: 'speak', utteranceId: event.id, text });
  const utterance = { id: event.id, startEpochMs: event.epochMs };
  return { state: { ...state, utterance }, effects };
}

/** Restores other audio once the last utterance has ended. */
export function endUtterance(state: WatchState, utteranceId: string): Transition {
  if (state.utterance?.id !== utteranceId) return keepState(state);
  return { state: { ...state, utterance: null }, effects: [{ type: 'releaseAudio' }] };
}

export function expireUtterance(state: WatchState, epochMs: number): Transition {
  const { utterance } = state;
  const isExpired = utterance && hasTimedOut(utterance.startEpochMs, UTTERANCE_TIMEOUT_MS, epochMs);
  if (!isExpired) return keepState(state);
  return {
    state: { ...state, utterance: null },
    effects: [{ type: 'stopSpeech' }, { type: 'releaseAudio' }],
  };
}
