import { type CalendarDate } from '@/core/calendar/calendarDate';
import { type TrainingData } from '@/core/sync/trainingData';
import { type QuickStartKind } from '@/core/workout/quickStart';
import { type Tap } from './doubleTap';
import { type Permissions } from './protocol/events';
import { type ActiveRun, type RunSetup } from './run/activeRun';
import { type SensorReadings } from './run/sensorReadings';
import { type AssembledRun } from './storage/assembleRun';
import { type History } from './storage/history';

export type HomeScreen = { name: 'home' } | { name: 'quickStart'; kind: QuickStartKind };

export interface PermissionsScreen {
  name: 'permissions';
  setup: RunSetup;
}

/** The sensors are on, and the run has not started. */
export interface Preparation {
  setup: RunSetup;
  readings: SensorReadings;
}

export interface FindingGpsScreen extends Preparation {
  name: 'findingGps';
  startEpochMs: number;
}

export interface CountdownScreen extends Preparation {
  name: 'countdown';
  startEpochMs: number;
  remainingS: number;
}

export interface RunScreen {
  /** The run's clock advances only in `running`. `ended` waits for the run log to be read. */
  name: 'running' | 'paused' | 'endConfirmation' | 'recovery' | 'ended';
  run: ActiveRun;
}

export interface SummaryScreen {
  name: 'summary' | 'discardConfirmation' | 'saving';
  record: AssembledRun;
  /** The autosave and the wait for Health are timed from here. A tap resets it. */
  startEpochMs: number;
}

export type Screen =
  HomeScreen | PermissionsScreen | FindingGpsScreen | CountdownScreen | RunScreen | SummaryScreen;

export interface WatchState {
  screen: Screen;
  today: CalendarDate;
  /** The newest document from the phone or iCloud. */
  trainingData: TrainingData;
  history: History;
  permissions: Permissions;
  /** Set while an app that the phone launched stays awake for the phone's workout request. */
  phoneLaunchEpochMs: number | null;
  /** The saved runs that the phone has not acknowledged. */
  outbox: { runIds: string[]; lastSendEpochMs: number };
  /** The last utterance, until it ends. Other audio is ducked while there is one. */
  utterance: { id: string; startEpochMs: number } | null;
  lastTap: Tap | null;
}
