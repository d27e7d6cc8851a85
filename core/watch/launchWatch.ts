import { parseSyncDocument, unpackTrainingData } from '@/core/sync/syncDocument';
import { createEmptyTrainingData } from '@/core/sync/trainingData';
import { publishSnapshot } from './localTrainingData';
import { createOutbox, dequeueRun } from './outbox';
import { type Effect } from './protocol/effects';
import { type EventOfType, getEventDate } from './protocol/events';
import { recoverRun } from './recoverRun';
import { type WatchState } from './state';
import { DELETE_CHECKPOINT, DELETE_JOURNAL, parseCheckpoint } from './storage/checkpoint';
import {
  CHECKPOINT_FILE_NAME,
  DOCUMENT_FILE_NAME,
  getRunId,
  HISTORY_FILE_NAME,
  isRunLogFileName,
} from './storage/fileNames';
import { parseHistory } from './storage/history';
import { addEffects, type Transition } from './transition';

type LaunchEvent = EventOfType<'launched'>;

const CLEANUP_EFFECTS: Effect[] = [
  DELETE_CHECKPOINT,
  DELETE_JOURNAL,
  { type: 'discardHealthWorkout' },
];

function loadState(event: LaunchEvent): WatchState {
  const document = parseSyncDocument(event.fileTexts[DOCUMENT_FILE_NAME] ?? '');
  return {
    screen: { name: 'home' },
    today: getEventDate(event),
    trainingData: document.success
      ? unpackTrainingData(document.data)
      : createEmptyTrainingData(event.usesMetricSystem ? 'km' : 'mi'),
    history: parseHistory(event.fileTexts[HISTORY_FILE_NAME]),
    permissions: { health: 'undetermined', location: 'undetermined', motion: 'undetermined' },
    outbox: createOutbox(event.fileNames.filter(isRunLogFileName).map(getRunId)),
    phoneLaunchEpochMs: null,
    utterance: null,
    lastTap: null,
  };
}

/** A run that cannot be recovered stays in the outbox, so it is saved as far as it was logged. */
function restoreCheckpoint(state: WatchState, event: LaunchEvent): Transition {
  const withoutRun = { state, effects: CLEANUP_EFFECTS };
  if (!event.fileNames.includes(CHECKPOINT_FILE_NAME)) return withoutRun;
  try {
    const checkpoint = parseCheckpoint(event.fileTexts[CHECKPOINT_FILE_NAME]);
    const runId = checkpoint.run.header.id;
    const isDiscarded = !state.outbox.runIds.includes(runId);
    return isDiscarded ? withoutRun : recoverRun(dequeueRun(state, runId), checkpoint, event);
  } catch (error) {
    const message = `Failed to restore ${CHECKPOINT_FILE_NAME}: ${String(error)}`;
    return addEffects(withoutRun, [{ type: 'logError', message }]);
  }
}

export function launchWatch(event: LaunchEvent): Transition {
  const state = loadState(event);
  return addEffects(restoreCheckpoint(state, event), [publishSnapshot(state)]);
}
