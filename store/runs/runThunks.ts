import union from 'lodash/union';
import { reopenSessionOfRun } from '@/core/plan/editSession';
import { measureFiveK } from '@/core/runs/measureFiveK';
import { type RunDetails, type RunRecord, runSummarySchema } from '@/core/runs/schema';
import { getText } from '@/i18n';
import { type AppThunk } from '@/store/createStore';
import { proposePaceUpdate } from '@/store/paceUpdate/paceUpdateThunks';
import { commitTransaction } from '@/store/storage/commitTransaction';
import { toastShown } from '@/store/toast/toastSlice';
import { createSessionEdit } from '@/store/training/createSessionEdit';
import { writeTrainingEdit } from '@/store/training/trainingStorage';
import { readRunDetails, readRunIds, readRunsById } from './runQueries';
import { selectSessionIdsByRunId } from './runsSlice';
import { removeRuns, writeRuns } from './runStorage';

const EMPTY_DETAILS: RunDetails = {
  splits: [],
  route: [],
  samples: [],
  pauses: [],
  stepResults: [],
  cues: [],
};

/** Stores a run from the watch. Saving it again changes nothing. Rejects on a storage error. */
export function saveRun(run: RunRecord): AppThunk<Promise<void>> {
  return (dispatch, _getState, { database }) =>
    database.runTransaction(async (transaction) => {
      const writtenRuns = await dispatch(writeRuns(transaction, [run], 'watch'));
      const fiveK = writtenRuns.length > 0 ? measureFiveK(run) : null;
      if (fiveK) await dispatch(proposePaceUpdate(transaction, { ...fiveK, runId: run.id }));
    });
}

/** Deletes a run on every device and reopens its session. Its workout stays in Health. */
export function deleteRun(runId: string): AppThunk<Promise<boolean>> {
  return (dispatch, getState) =>
    dispatch(
      commitTransaction(async (transaction) => {
        const reopenSession = createSessionEdit(getState, ({ plan }) =>
          reopenSessionOfRun(plan, runId),
        );
        await dispatch(
          writeTrainingEdit(transaction, (training) =>
            reopenSession({ ...training, deletedRunIds: union(training.deletedRunIds, [runId]) }),
          ),
        );
        await dispatch(removeRuns(transaction, [runId]));
      }),
    );
}

/**
 * Reads a run with its samples, or null when it is not stored. A run whose samples are damaged
 * keeps its totals. Rejects on a storage error.
 */
export function loadRunRecord(runId: string): AppThunk<Promise<RunRecord | null>> {
  return (dispatch, getState, { database }) =>
    database.runTransaction(async (transaction) => {
      const [run] = await readRunsById(transaction, [runId]);
      if (!run) return null;
      const details = await readRunDetails(transaction, runId);
      if (details === null) dispatch(toastShown(getText('runs.damaged')));
      const sessionId = selectSessionIdsByRunId(getState()).get(runId) ?? null;
      return { ...runSummarySchema.parse({ ...run, sessionId }), ...(details ?? EMPTY_DETAILS) };
    });
}

/** Returns the id of every stored run, oldest first. Rejects on a storage error. */
export function listRunIds(): AppThunk<Promise<string[]>> {
  return (_dispatch, _getState, { database }) => database.runTransaction(readRunIds);
}
