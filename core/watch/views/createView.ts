import { type CountdownView, type WatchView } from '@/core/watch/protocol/views';
import { COUNTDOWN_S } from '@/core/watch/screens/preparation';
import { type CountdownScreen, type WatchState } from '@/core/watch/state';
import { getWorkoutName } from '@/core/workout/describeWorkout';
import { createButton } from './buttons';
import { createHomeView } from './homeView';
import { createLiveView } from './liveView';
import {
  createEndConfirmationView,
  createRecoveryView,
  DISCARD_CONFIRMATION_VIEW,
  FINDING_GPS_VIEW,
  LOADING_VIEW,
  PERMISSIONS_VIEW,
  SAVING_VIEW,
} from './promptViews';
import { createSummaryView } from './summaryView';

function createCountdownView({ setup, remainingS }: CountdownScreen): CountdownView {
  return {
    type: 'countdown',
    title: getWorkoutName(setup.workout, setup.settings.units),
    tint: setup.workout.kind,
    countText: String(remainingS),
    remainingFraction: remainingS / COUNTDOWN_S,
    cancelButton: createButton('back', 'common.cancel'),
  };
}

export function createView(state: WatchState): WatchView {
  const { screen } = state;
  switch (screen.name) {
    case 'running':
    case 'paused':
      return createLiveView(screen.run, screen.name === 'paused');
    case 'home':
    case 'quickStart':
      return createHomeView(state, screen);
    case 'permissions':
      return PERMISSIONS_VIEW;
    case 'findingGps':
      return FINDING_GPS_VIEW;
    case 'countdown':
      return createCountdownView(screen);
    case 'endConfirmation':
      return createEndConfirmationView(screen.run);
    case 'recovery':
      return createRecoveryView(screen.run);
    case 'ended':
      return LOADING_VIEW;
    case 'summary':
      return createSummaryView(screen.record, state.trainingData.settings.units);
    case 'discardConfirmation':
      return DISCARD_CONFIRMATION_VIEW;
    case 'saving':
      return SAVING_VIEW;
  }
}
