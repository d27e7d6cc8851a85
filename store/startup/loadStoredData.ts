import { type AppThunk } from '@/store/createStore';
import { loadDeviceState } from '@/store/device/deviceStorage';
import { loadPaceUpdate } from '@/store/paceUpdate/paceUpdateThunks';
import { loadRuns } from '@/store/runs/loadRuns';
import { migrateDatabase } from '@/store/storage/migrations';
import { loadSyncState } from '@/store/sync/syncStorage';
import { loadTraining } from '@/store/training/trainingStorage';
import { startupStatusChanged } from './startupSlice';

/** A failure leaves the database as it is, so that a retry or a later release can still open it. */
export function loadStoredData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, system }) => {
    dispatch(startupStatusChanged('loading'));
    try {
      await database.runTransaction(async (transaction) => {
        await migrateDatabase(transaction);
        await dispatch(loadDeviceState(transaction));
        await dispatch(loadSyncState(transaction));
        await dispatch(loadTraining(transaction));
        await dispatch(loadRuns(transaction));
        await dispatch(loadPaceUpdate(transaction));
      });
      dispatch(startupStatusChanged('ready'));
    } catch (error) {
      system.logError(error);
      dispatch(startupStatusChanged('failed'));
    }
  };
}
