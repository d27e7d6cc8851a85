import { completeSessionOfRun } from '@/core/plan/completeSessionOfRun';
import { type RunRecord } from '@/core/runs/schema';
import { type Transaction } from '@/services/database/Database';
import { type AppThunk } from '@/store/createStore';
import { createPlanEdit } from '@/store/training/createPlanEdit';
import { selectProgram, selectTraining } from '@/store/training/trainingSlice';
import { writeTrainingEdit } from '@/store/training/trainingStorage';
import { loadRuns } from './loadRuns';
import { readRunsById, readSessionRuns, type RunOrigin } from './runQueries';
import { deleteRunRows, insertRunRows } from './runStatements';

/** Completes each session for which a run is stored, whichever of the two arrived first. */
export function completeSessionsOfRuns(transaction: Transaction): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const sessions = selectProgram(getState())?.plan.sessions ?? [];
    const sessionIds = sessions.filter(({ runId }) => runId === null).map(({ id }) => id);
    const runs = await readSessionRuns(transaction, sessionIds);
    const edit = createPlanEdit((program) => runs.reduce(completeSessionOfRun, program).plan);
    await dispatch(writeTrainingEdit(transaction, edit));
  };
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
    await dispatch(completeSessionsOfRuns(transaction));
    return writtenRuns;
  };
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
