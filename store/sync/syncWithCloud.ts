import isEqual from 'lodash/isEqual';
import { mergeTrainingData } from '@/core/sync/mergeTrainingData';
import { packTrainingData, parseSyncDocument, unpackTrainingData } from '@/core/sync/syncDocument';
import { isFreshInstall, type TrainingData } from '@/core/sync/trainingData';
import { withTimeout } from '@/services/withTimeout';
import { type AppThunk } from '@/store/createStore';
import { selectTraining } from '@/store/training/trainingSlice';
import { writeTraining } from '@/store/training/trainingStorage';
import { selectIsAccountUnconfirmed, syncEnded, type SyncOutcome, syncStarted } from './syncSlice';

/** Reads the local data inside the transaction, so that an edit made during the pull is kept. */
function mergeRemoteData(remote: TrainingData): AppThunk<Promise<void>> {
  return (dispatch, getState, { database }) =>
    database.runTransaction(async (transaction) => {
      const local = selectTraining(getState());
      if (isEqual(local, remote)) return;
      const merged = mergeTrainingData(local, remote);
      if (!isEqual(merged, local)) await dispatch(writeTraining(transaction, merged));
    });
}

function pushLocalData(remote: TrainingData | null): AppThunk<Promise<SyncOutcome>> {
  return async (_dispatch, getState, { planSync }) => {
    if (selectIsAccountUnconfirmed(getState())) return 'accountChanged';
    const local = selectTraining(getState());
    // On a new device, a document that seems to be missing may only be waiting for its download.
    const needsPush = remote === null ? !isFreshInstall(local) : !isEqual(local, remote);
    if (!needsPush) return 'synced';
    const result = await withTimeout(planSync.pushPlan(JSON.stringify(packTrainingData(local))));
    return result === 'accepted' ? 'synced' : result;
  };
}

function exchangeData(): AppThunk<Promise<SyncOutcome>> {
  return async (dispatch, getState, { planSync }) => {
    if ((await withTimeout(planSync.getStatus())) === 'signedOut') return 'signedOut';
    const text = await withTimeout(planSync.pullPlan());
    if (selectIsAccountUnconfirmed(getState())) return 'accountChanged';

    const result = parseSyncDocument(text ?? '');
    if (!result.success && result.error === 'newerVersion') return 'newerVersion';
    const remote = result.success ? unpackTrainingData(result.data) : null;
    if (remote) await dispatch(mergeRemoteData(remote));
    return dispatch(pushLocalData(remote));
  };
}

/** Pulls, merges and pushes once. It never rejects. */
export function syncWithCloud(): AppThunk<Promise<SyncOutcome>> {
  return async (dispatch, _getState, { clock, system }) => {
    dispatch(syncStarted());
    const outcome = await dispatch(exchangeData()).catch((error): SyncOutcome => {
      system.logError(error);
      return 'retrying';
    });
    dispatch(syncEnded({ outcome, now: clock.getNow() }));
    return outcome;
  };
}
