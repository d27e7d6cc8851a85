import { withTimeout } from '@/services/withTimeout';
import { type AppThunk } from '@/store/createStore';
import { processEachItem } from '@/store/listeners/processEachItem';
import { selectHealthPermission } from '@/store/permissions/permissionsSlice';
import { readRunIdsWithoutHealthId } from '@/store/runs/runQueries';
import { runUpdated } from '@/store/runs/runsSlice';
import { updateHealthId } from '@/store/runs/runStatements';
import { loadRunRecord } from '@/store/runs/runThunks';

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

/** Saves the runs that the watch could not save. Rejects when one of them stays unsaved. */
export function saveRunsToHealth(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    if (selectHealthPermission(getState()) !== 'granted') return;
    const runIds = await database.runTransaction(readRunIdsWithoutHealthId);
    await processEachItem(runIds, (runId) => dispatch(saveRunToHealth(runId)));
  };
}
