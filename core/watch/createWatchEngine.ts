import { launchWatch } from './launchWatch';
import { type Effect } from './protocol/effects';
import { type WatchEvent } from './protocol/events';
import { type WatchView } from './protocol/views';
import { reduceWatch } from './reduceWatch';
import { type WatchState } from './state';
import { type Transition } from './transition';
import { createView } from './views/createView';
import { LOADING_VIEW } from './views/promptViews';

interface EngineOutput {
  view: WatchView;
  effects: Effect[];
}

export interface WatchEngine {
  dispatchEvent(event: WatchEvent): EngineOutput;
}

function getTransition(state: WatchState | null, event: WatchEvent): Transition {
  if (event.type === 'launched') return launchWatch(event);
  if (!state) throw new Error('The first event must have the type "launched"');
  return reduceWatch(state, event);
}

/** Holds the reducer's state. An event that throws is logged and leaves that state unchanged. */
export function createWatchEngine(): WatchEngine {
  let state: WatchState | null = null;
  let view: WatchView = LOADING_VIEW;
  return {
    dispatchEvent(event) {
      try {
        const transition = getTransition(state, event);
        if (transition.state !== state) view = createView(transition.state);
        state = transition.state;
        return { view, effects: transition.effects };
      } catch (error) {
        const message = `Failed to handle a "${event.type}" event: ${String(error)}`;
        return { view, effects: [{ type: 'logError', message }] };
      }
    },
  };
}
