import { completeSessionOfRun } from '@/core/plan/completeSessionOfRun';
import { getEditEpochMs, getLastEditEpochMs } from '@/core/sync/editTimes';
import { type SyncDocument, unpackTrainingData } from '@/core/sync/syncDocument';
import { type TrainingData } from '@/core/sync/trainingData';
import { createScheduleSnapshot } from './createScheduleSnapshot';
import { type Effect } from './protocol/effects';
import { type WatchState } from './state';
import { DOCUMENT_FILE_NAME } from './storage/fileNames';
import { keepState, type Transition } from './transition';

/** What puts one copy of a plan ahead of another. The phone trims the end of an oversized plan. */
const RECENCY_CRITERIA: ((trainingData: TrainingData) => number | string)[] = [
  getLastEditEpochMs,
  ({ program }) => program?.plan.version ?? 0,
  ({ program }) => program?.plan.sessions.at(-1)?.date ?? '',
];

/** Returns the training data in which the sessions that were run on this watch are done. */
export function getLocalTrainingData({ trainingData, history }: WatchState): TrainingData {
  const { program, deletedRunIds } = trainingData;
  if (!program) return trainingData;
  const runs = history.savedRuns.filter(({ id }) => !deletedRunIds.includes(id));
  return { ...trainingData, program: runs.reduce(completeSessionOfRun, program) };
}

export function publishSnapshot(state: WatchState): Effect {
  const snapshot = createScheduleSnapshot(getLocalTrainingData(state), state.today);
  return { type: 'publishSnapshot', snapshot };
}

function isAhead(left: TrainingData, right: TrainingData): boolean {
  return RECENCY_CRITERIA.some((getRank) => getRank(left) > getRank(right));
}

/** Of two copies that are each ahead in some respect, neither is outdated. */
function isOutdated(received: TrainingData, stored: TrainingData): boolean {
  const receivedEpochMs = getEditEpochMs(received.editTimes.program);
  const storedEpochMs = getEditEpochMs(stored.editTimes.program);
  if (receivedEpochMs !== storedEpochMs) return receivedEpochMs < storedEpochMs;
  return isAhead(stored, received) && !isAhead(received, stored);
}

/** Stores a document from the phone or from iCloud, unless the watch has a newer one. */
export function receiveDocument(previous: WatchState, document: SyncDocument): Transition {
  const trainingData = unpackTrainingData(document);
  // Both sources repeat their document, and the system limits how often the widget reloads.
  const isUnchanged = JSON.stringify(trainingData) === JSON.stringify(previous.trainingData);
  if (isUnchanged || isOutdated(trainingData, previous.trainingData)) return keepState(previous);
  const state = { ...previous, trainingData };
  const text = JSON.stringify(document);
  return {
    state,
    effects: [{ type: 'writeFile', fileName: DOCUMENT_FILE_NAME, text }, publishSnapshot(state)],
  };
}
