import { parseSyncDocument } from '@/core/sync/syncDocument';
import { isDoubleTap } from './doubleTap';
import { publishSnapshot } from './localTrainingData';
import { createOutbox, isOutboxFile, readDueRuns, resendRun } from './outbox';
import { receivePhoneMessage } from './phoneMessages';
import { getEventDate, type WatchEvent } from './protocol/events';
import { receiveDocument } from './receiveDocument';
import { reduceHome } from './screens/home';
import { reduceCountdown, reduceFindingGps, reducePermissions } from './screens/preparation';
import { reducePaused, reduceRunning } from './screens/running';
import { reduceEnded, reduceSaving, reduceSummary } from './screens/summary';
import { endUtterance, expireUtterance } from './speech';
import { type HomeScreen, type WatchState } from './state';
import { chainTransitions, keepState, type Transition } from './transition';

/** Handles the events that do not depend on the screen. */
function reduceSharedState(state: WatchState, event: WatchEvent): Transition {
  switch (event.type) {
    case 'tick':
      return expireUtterance(state, event.epochMs);
    case 'speechEnded':
      return endUtterance(state, event.utteranceId);
    case 'permissions':
      return { state: { ...state, permissions: event.permissions }, effects: [] };
    case 'phoneMessage':
      return receivePhoneMessage(state, event);
    case 'phoneReachable':
      return { state: { ...state, outbox: createOutbox(state.outbox.runIds) }, effects: [] };
    case 'cloudDocument': {
      const document = parseSyncDocument(event.text);
      return document.success ? receiveDocument(state, document.data) : keepState(state);
    }
    case 'fileRead':
      return isOutboxFile(state, event.fileName) ? resendRun(state, event) : keepState(state);
    default:
      return keepState(state);
  }
}

function updateDate(previous: WatchState, event: WatchEvent): Transition {
  const today = getEventDate(event);
  if (today === previous.today) return keepState(previous);
  const state = { ...previous, today };
  return { state, effects: [publishSnapshot(state)] };
}

/** The date and the outbox wait for the home screen, because their work would delay a cue. */
function reduceIdle(state: WatchState, screen: HomeScreen, event: WatchEvent): Transition {
  const updated = chainTransitions(updateDate(state, event), (next) =>
    readDueRuns(next, event.epochMs),
  );
  return chainTransitions(updated, (next) => reduceHome(next, screen, event));
}

function reduceScreen(state: WatchState, event: WatchEvent): Transition {
  const { screen } = state;
  switch (screen.name) {
    case 'running':
      return reduceRunning(state, screen, event);
    case 'paused':
    case 'endConfirmation':
    case 'recovery':
      return reducePaused(state, screen, event);
    case 'home':
    case 'quickStart':
      return reduceIdle(state, screen, event);
    case 'permissions':
      return reducePermissions(state, screen, event);
    case 'findingGps':
      return reduceFindingGps(state, screen, event);
    case 'countdown':
      return reduceCountdown(state, screen, event);
    case 'ended':
      return reduceEnded(state, screen, event);
    case 'summary':
    case 'discardConfirmation':
      return reduceSummary(state, screen, event);
    case 'saving':
      return reduceSaving(state, screen, event);
  }
}

export function reduceWatch(state: WatchState, event: WatchEvent): Transition {
  if (event.type === 'action') {
    return isDoubleTap(state.lastTap, event)
      ? keepState(state)
      : reduceScreen({ ...state, lastTap: event }, event);
  }
  return chainTransitions(reduceSharedState(state, event), (next) => reduceScreen(next, event));
}
