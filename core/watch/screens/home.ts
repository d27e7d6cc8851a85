import { getFiveKSeconds } from '@/core/sync/trainingData';
import { type EventOfType, type WatchEvent } from '@/core/watch/protocol/events';
import { type RunSetup } from '@/core/watch/run/activeRun';
import { type HomeScreen, type WatchState } from '@/core/watch/state';
import { updateHistory } from '@/core/watch/storage/history';
import { hasTimedOut } from '@/core/watch/timeout';
import { chainTransitions, keepState, showScreen, type Transition } from '@/core/watch/transition';
import { QUICK_START_KINDS } from '@/core/workout/quickStart';
import { workoutSchema } from '@/core/workout/schema';
import { getHomeContent } from './homeContent';
import { prepareRun } from './preparation';

const REQUEST_TIMEOUT_MS = 60_000;

export function startWorkout(
  state: WatchState,
  { workout, sessionId, isIndoor }: Pick<RunSetup, 'workout' | 'sessionId' | 'isIndoor'>,
  epochMs: number,
): Transition {
  const setup = {
    // Parsing drops the other fields of a session, which every checkpoint would repeat.
    workout: workoutSchema.parse(workout),
    sessionId,
    isIndoor,
    settings: state.trainingData.settings,
    fiveKSeconds: getFiveKSeconds(state.trainingData),
  };
  return prepareRun(state, setup, epochMs);
}

function dismissPhoneRequest(state: WatchState): Transition {
  const { request } = state.history;
  if (!request?.isPending) return keepState(state);
  return updateHistory(state, { request: { ...request, isPending: false } });
}

/** The system suspends an app that the phone launched unless it prepares a workout session. */
function awaitPhoneRequest(state: WatchState, epochMs: number): Transition {
  return {
    state: { ...state, phoneLaunchEpochMs: epochMs },
    effects: [{ type: 'prepareHealthWorkout', isIndoor: false }],
  };
}

function expirePhoneLaunch(state: WatchState, epochMs: number): Transition {
  const { phoneLaunchEpochMs } = state;
  const isExpired =
    phoneLaunchEpochMs !== null && hasTimedOut(phoneLaunchEpochMs, REQUEST_TIMEOUT_MS, epochMs);
  if (!isExpired) return keepState(state);
  return {
    state: { ...state, phoneLaunchEpochMs: null },
    effects: [{ type: 'discardHealthWorkout' }],
  };
}

function handleAction(
  state: WatchState,
  screen: HomeScreen,
  { action, epochMs }: EventOfType<'action'>,
): Transition {
  switch (action) {
    case 'start':
    case 'startIndoor': {
      const content = getHomeContent(state, screen);
      if (!('workout' in content)) return keepState(state);
      return chainTransitions(dismissPhoneRequest(state), (next) =>
        startWorkout(next, { ...content, isIndoor: action === 'startIndoor' }, epochMs),
      );
    }
    case 'back':
      return screen.name === 'quickStart'
        ? showScreen(state, { name: 'home' })
        : dismissPhoneRequest(state);
    default: {
      const kind = QUICK_START_KINDS.find((candidate) => candidate === action);
      return kind ? showScreen(state, { name: 'quickStart', kind }) : keepState(state);
    }
  }
}

export function reduceHome(state: WatchState, screen: HomeScreen, event: WatchEvent): Transition {
  switch (event.type) {
    case 'action':
      return handleAction(state, screen, event);
    case 'phoneLaunch':
      return awaitPhoneRequest(state, event.epochMs);
    default:
      return expirePhoneLaunch(state, event.epochMs);
  }
}
