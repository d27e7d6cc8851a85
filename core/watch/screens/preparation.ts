import { MS_PER_MINUTE, MS_PER_SECOND } from '@/core/calendar/timestamp';
import { GPS_GAP_S } from '@/core/tracking/tracker';
import { type Effect } from '@/core/watch/protocol/effects';
import { getAction, type WatchEvent } from '@/core/watch/protocol/events';
import { type RunSetup } from '@/core/watch/run/activeRun';
import { isFixAccurate, NO_READINGS, updateReadings } from '@/core/watch/run/sensorReadings';
import {
  type CountdownScreen,
  type FindingGpsScreen,
  type PermissionsScreen,
  type Preparation,
  type WatchState,
} from '@/core/watch/state';
import { DELETE_JOURNAL } from '@/core/watch/storage/checkpoint';
import { hasTimedOut } from '@/core/watch/timeout';
import { chainTransitions, keepState, showScreen, type Transition } from '@/core/watch/transition';
import { SETTLED_FIX_ACCURACY_M } from '@/core/workout/odometer';
import { beginRun } from './running';

export const COUNTDOWN_S = 3;

/** Ticks are not aligned with the start of the countdown, so an early one is not counted. */
const MIN_FIRST_COUNT_MS = 500;
/** Limits the battery use of a search that the runner has abandoned. */
const GPS_SEARCH_TIMEOUT_MS = 10 * MS_PER_MINUTE;

const COUNTDOWN_HAPTIC: Effect = { type: 'playHaptic', haptic: 'click' };

function startCountdown(
  state: WatchState,
  { setup, readings }: Preparation,
  startEpochMs: number,
): Transition {
  const screen: CountdownScreen = {
    name: 'countdown',
    setup,
    readings,
    startEpochMs,
    remainingS: COUNTDOWN_S,
  };
  return showScreen(state, screen, [COUNTDOWN_HAPTIC]);
}

function startSensors(state: WatchState, setup: RunSetup, epochMs: number): Transition {
  const preparation = { setup, readings: NO_READINGS };
  // GPS is requested also while location is denied, so that it starts if access is granted mid-run.
  const effects: Effect[] = [
    { type: 'prepareHealthWorkout', isIndoor: setup.isIndoor },
    { type: 'startSensors', usesLocation: !setup.isIndoor },
  ];
  if (setup.isIndoor || state.permissions.location !== 'granted') {
    return chainTransitions({ state, effects }, (next) =>
      startCountdown(next, preparation, epochMs),
    );
  }
  return showScreen(state, { name: 'findingGps', ...preparation, startEpochMs: epochMs }, effects);
}

function cancelPreparation(state: WatchState): Transition {
  return showScreen(state, { name: 'home' }, [
    { type: 'stopSensors' },
    { type: 'discardHealthWorkout' },
    DELETE_JOURNAL,
  ]);
}

/** Shows the first screen that the run needs: permissions, the GPS search or the countdown. */
export function prepareRun(state: WatchState, setup: RunSetup, epochMs: number): Transition {
  return Object.values(state.permissions).includes('undetermined')
    ? showScreen(state, { name: 'permissions', setup })
    : startSensors(state, setup, epochMs);
}

export function reducePermissions(
  state: WatchState,
  { setup }: PermissionsScreen,
  event: WatchEvent,
): Transition {
  if (event.type === 'permissions') return prepareRun(state, setup, event.epochMs);
  switch (getAction(event)) {
    case 'requestPermissions':
      return { state, effects: [{ type: 'requestPermissions' }] };
    case 'skip':
      return startSensors(state, setup, event.epochMs);
    case 'back':
      return showScreen(state, { name: 'home' });
    default:
      return keepState(state);
  }
}

export function reduceFindingGps(
  state: WatchState,
  previous: FindingGpsScreen,
  event: WatchEvent,
): Transition {
  const screen = { ...previous, readings: updateReadings(previous.readings, event) };
  const action = getAction(event);
  const isAbandoned = hasTimedOut(screen.startEpochMs, GPS_SEARCH_TIMEOUT_MS, event.epochMs);
  if (action === 'back' || isAbandoned) return cancelPreparation(state);
  // The first fix can be a cached one from another location.
  const isGpsReady =
    event.type === 'location' &&
    isFixAccurate(event, SETTLED_FIX_ACCURACY_M) &&
    event.epochMs - event.fixEpochMs <= GPS_GAP_S * MS_PER_SECOND;
  return action === 'skip' || isGpsReady
    ? startCountdown(state, screen, event.epochMs)
    : showScreen(state, screen);
}

export function reduceCountdown(
  state: WatchState,
  screen: CountdownScreen,
  event: WatchEvent,
): Transition {
  if (getAction(event) === 'back') return cancelPreparation(state);
  const isTooEarly = !hasTimedOut(screen.startEpochMs, MIN_FIRST_COUNT_MS, event.epochMs);
  if (event.type !== 'tick' || isTooEarly) {
    return showScreen(state, { ...screen, readings: updateReadings(screen.readings, event) });
  }
  return screen.remainingS > 1
    ? showScreen(state, { ...screen, remainingS: screen.remainingS - 1 }, [COUNTDOWN_HAPTIC])
    : beginRun(state, screen, event);
}
