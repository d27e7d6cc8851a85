import { getEpochMs } from '@/core/calendar/timestamp';
import { completeSession } from '@/core/plan/editSession';
import { runDetailsSchema, type RunRecord, runSummarySchema } from '@/core/runs/schema';
import { type Transaction } from '@/services/database/Database';
import { type AppThunk } from '@/store/createStore';
import { commitTransaction } from '@/store/storage/commitTransaction';
import { createPlanEdit } from '@/store/training/createPlanEdit';
import { selectTraining } from '@/store/training/trainingSlice';
import { writeTrainingEdit } from '@/store/training/trainingStorage';
import { runsLoaded, selectRunById } from './runsSlice';

export function loadRuns(transaction: Transaction): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const rows = await transaction.queryRows<{ json: string }>('SELECT json FROM runs');
    dispatch(runsLoaded(rows.map((row) => runSummarySchema.parse(JSON.parse(row.json)))));
  };
}

/** Stores `run` and completes its session. A run that is stored or deleted already is ignored. */
export function saveRun(run: RunRecord): AppThunk<Promise<boolean>> {
  return (dispatch, getState) =>
    dispatch(
      commitTransaction(async (transaction) => {
        const isDeleted = selectTraining(getState()).deletedRunIds.includes(run.id);
        if (isDeleted || selectRunById(getState(), run.id)) return;
        const summary = runSummarySchema.parse(run);
        await transaction.runStatement('INSERT INTO runs VALUES (?, ?, ?)', [
          run.id,
          getEpochMs(run.start),
          JSON.stringify(summary),
        ]);
        await transaction.runStatement('INSERT INTO run_details VALUES (?, ?)', [
          run.id,
          JSON.stringify(runDetailsSchema.parse(run)),
        ]);
        transaction.afterCommit(() => dispatch(runsLoaded([summary])));
        const { sessionId } = run;
        if (sessionId === null) return;
        const edit = createPlanEdit(({ plan }) => completeSession(plan, sessionId, run.id));
        await dispatch(writeTrainingEdit(transaction, edit));
      }),
    );
}
