import union from 'lodash/union';
import { completeSession, reopenSessionOfRun } from '@/core/plan/editSession';
import { type Plan } from '@/core/plan/schema';
import { measureFiveK } from '@/core/runs/measureFiveK';
import { type RunRecord, runSummarySchema } from '@/core/runs/schema';
import { type Transaction } from '@/services/database/Database';
import { type AppThunk } from '@/store/createStore';
import { proposePaceUpdate } from '@/store/paceUpdate/paceUpdateThunks';
import { commitTransaction } from '@/store/storage/commitTransaction';
import { createPlanEdit } from '@/store/training/createPlanEdit';
import { selectTraining } from '@/store/training/trainingSlice';
import { type TrainingEdit, writeTrainingEdit } from '@/store/training/trainingStorage';
import { loadRuns } from './loadRuns';
import { readRunDetails, readRunIds, readRunsById, type RunOrigin } from './runQueries';
import { selectSessionIdsByRunId } from './runsSlice';
import { deleteRunRows, insertRunRows } from './runStatements';

function completeSessionOfRun(plan: Plan, { id, sessionId }: RunRecord): Plan {
  const isLinked = plan.sessions.some((session) => session.runId === id);
  return isLinked || sessionId === null ? plan : completeSession(plan, sessionId, id);
}

function createDeletionEdit(runId: string): TrainingEdit {
  const reopenSession = createPlanEdit(({ plan }) => reopenSessionOfRun(plan, runId));
  return (training) =>
    reopenSession({ ...training, deletedRunIds: union(training.deletedRunIds, [runId]) });
}

/** Returns false if the watch has delivered the run before. A copy from Health is replaced. */
async function upsertRun(
  transaction: Transaction,
  run: RunRecord,
  origin: RunOrigin,
): Promise<boolean> {
  const [storedRun] = await readRunsById(transaction, [run.id]);
  if (storedRun?.origin === 'watch') return false;
  if (storedRun) await deleteRunRows(transaction, storedRun);
  const healthId = run.healthId ?? storedRun?.healthId ?? null;
  await insertRunRows(transaction, { ...run, healthId }, origin);
  return true;
}

/** Stores `runs` and completes their sessions. Returns those that were not deleted or repeated. */
export function writeRuns(
  transaction: Transaction,
  runs: RunRecord[],
  origin: RunOrigin,
): AppThunk<Promise<RunRecord[]>> {
  return async (dispatch, getState) => {
    const { deletedRunIds } = selectTraining(getState());
    const writtenRuns: RunRecord[] = [];
    for (const run of runs.filter(({ id }) => !deletedRunIds.includes(id))) {
      if (await upsertRun(transaction, run, origin)) writtenRuns.push(run);
    }
    await dispatch(loadRuns(transaction));
    const edit = createPlanEdit(({ plan }) => writtenRuns.reduce(completeSessionOfRun, plan));
    await dispatch(writeTrainingEdit(transaction, edit));
    return writtenRuns;
  };
}

/** Stores a run from the watch in one transaction. Saving it again changes nothing. */
export function saveRun(run: RunRecord): AppThunk<Promise<boolean>> {
  return (dispatch) =>
    dispatch(
      commitTransaction(async (transaction) => {
        const writtenRuns = await dispatch(writeRuns(transaction, [run], 'watch'));
        const fiveK = writtenRuns.length > 0 ? measureFiveK(run) : null;
        if (fiveK) await dispatch(proposePaceUpdate(transaction, { ...fiveK, runId: run.id }));
      }),
    );
}

/** Removes those of `runIds` that this device has, and reloads the rest. */
export function removeRuns(transaction: Transaction, runIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    for (const run of await readRunsById(transaction, runIds)) {
      await deleteRunRows(transaction, run);
    }
    await dispatch(loadRuns(transaction));
  };
}

/** Deletes a run on every device and reopens its session. Its workout stays in Health. */
export function deleteRun(runId: string): AppThunk<Promise<boolean>> {
  return (dispatch) =>
    dispatch(
      commitTransaction(async (transaction) => {
        await dispatch(writeTrainingEdit(transaction, createDeletionEdit(runId)));
        await dispatch(removeRuns(transaction, [runId]));
      }),
    );
}

/** Reads a run with its samples, or null when it is not stored. Rejects on a storage error. */
export function loadRunRecord(runId: string): AppThunk<Promise<RunRecord | null>> {
  return (_dispatch, getState, { database }) =>
    database.runTransaction(async (transaction) => {
      const [run] = await readRunsById(transaction, [runId]);
      if (!run) return null;
      const sessionId = selectSessionIdsByRunId(getState()).get(runId) ?? null;
      const summary = runSummarySchema.parse({ ...run, sessionId });
      return { ...summary, ...(await readRunDetails(transaction, runId)) };
    });
}

/** Returns the id of every stored run, oldest first. Rejects on a storage error. */
export function listRunIds(): AppThunk<Promise<string[]>> {
  return (_dispatch, _getState, { database }) => database.runTransaction(readRunIds);
}
