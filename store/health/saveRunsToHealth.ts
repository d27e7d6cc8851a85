import { type AppThunk } from '@/store/createStore';
import { readRunIdsWithoutHealthId } from '@/store/runs/runQueries';
import { runUpdated } from '@/store/runs/runsSlice';
import { updateHealthId } from '@/store/runs/runStatements';
import { loadRunRecord } from '@/store/runs/runThunks';
import { withTimeout } from '@/store/withTimeout';
import { healthSaveFinished } from './healthSlice';

/** `saveWorkout` is idempotent, so a crash before `healthId` is stored duplicates nothing. */
function saveRunToHealth(runId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, healthStore }) => {
    const run = await dispatch(loadRunRecord(runId));
    if (run === null) return;
    const healthId = await withTimeout(healthStore.saveWorkout(run));
    await database.runTransaction((transaction) => updateHealthId(transaction, runId, healthId));
    dispatch(runUpdated({ id: runId, changes: { healthId } }));
  };
}

/** Saves the runs that the watch could not save. One failure does not stop the rest. */
export function saveRunsToHealth(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, healthStore, system }) => {
    if ((await withTimeout(healthStore.getPermission())) !== 'granted') return;
    let hasFailed = false;
    for (const runId of await database.runTransaction(readRunIdsWithoutHealthId)) {
      try {
        await dispatch(saveRunToHealth(runId));
      } catch (error) {
        system.logError(error);
        hasFailed = true;
      }
    }
    dispatch(healthSaveFinished({ hasFailed }));
  };
}
