import { getEditEpochMs, getLastEditEpochMs } from '@/core/sync/editTimes';
import { type SyncDocument, unpackTrainingData } from '@/core/sync/syncDocument';
import { type TrainingData } from '@/core/sync/trainingData';
import { publishSnapshot } from './localTrainingData';
import { type WatchState } from './state';
import { DOCUMENT_FILE_NAME } from './storage/fileNames';
import { keepState, type Transition } from './transition';

/** A higher value is newer. The last date counts because the phone truncates an oversized plan. */
const RECENCY_CRITERIA: ((trainingData: TrainingData) => number | string)[] = [
  getLastEditEpochMs,
  ({ program }) => program?.plan.version ?? 0,
  ({ program }) => program?.plan.sessions.at(-1)?.date ?? '',
];

function isNewerByAnyCriterion(left: TrainingData, right: TrainingData): boolean {
  return RECENCY_CRITERIA.some((getRank) => getRank(left) > getRank(right));
}

/** When each copy is newer by a different criterion, neither is outdated. */
function isOutdated(received: TrainingData, stored: TrainingData): boolean {
  const receivedEpochMs = getEditEpochMs(received.editTimes.program);
  const storedEpochMs = getEditEpochMs(stored.editTimes.program);
  if (receivedEpochMs !== storedEpochMs) return receivedEpochMs < storedEpochMs;
  return isNewerByAnyCriterion(stored, received) && !isNewerByAnyCriterion(received, stored);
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
