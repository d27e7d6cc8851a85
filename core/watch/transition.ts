import { type Effect } from './protocol/effects';
import { type Screen, type WatchState } from './state';

export interface Transition {
  state: WatchState;
  effects: Effect[];
}

export function keepState(state: WatchState): Transition {
  return { state, effects: [] };
}

export function showScreen(state: WatchState, screen: Screen, effects: Effect[] = []): Transition {
  return { state: { ...state, screen }, effects };
}

export function addEffects(transition: Transition, effects: Effect[]): Transition {
  return { ...transition, effects: [...transition.effects, ...effects] };
}

/** Applies `getNext` to the state that `first` produced, and keeps the effects of both in order. */
export function chainTransitions(
  first: Transition,
  getNext: (state: WatchState) => Transition,
): Transition {
  const next = getNext(first.state);
  return { state: next.state, effects: [...first.effects, ...next.effects] };
}
