import difference from 'lodash/difference';
import * as z from 'zod/mini';
import { calendarDateSchema, getCalendarWeekStart } from '@/core/calendar/calendarDate';
import { selectToday } from '@/store/calendar/calendarSlice';
import { type AppThunk } from '@/store/createStore';
import { readRunsById } from '@/store/runs/runQueries';
import { writeRun } from '@/store/runs/runThunks';
import { readDocument, writeDocument } from '@/store/storage/documents';
import { selectTraining } from '@/store/training/trainingSlice';
import { withTimeout } from '@/store/withTimeout';
import { attemptEachRun } from './attemptEachRun';
import { restoreProgressChanged } from './healthSlice';

// An anchor limits a query to new workouts. It is used for one calendar week, because it misses
// what becomes readable later: older workouts after a change of permission, and late routes.
const ANCHOR_DOCUMENT = {
  key: 'healthAnchor',
  schema: z.object({ anchor: z.nullable(z.string()), weekStart: calendarDateSchema }),
};

function restoreRunFromHealth(runId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, healthStore }) => {
    const run = await withTimeout(healthStore.readRun(runId));
    if (run === null) return;
    await database.runTransaction((transaction) => dispatch(writeRun(transaction, run, 'health')));
  };
}

/** Restores those of `runIds` that are missing, or that Health delivered without their route. */
function restoreRuns(runIds: string[]): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { database }) => {
    const storedRuns = await database.runTransaction((transaction) =>
      readRunsById(transaction, runIds),
    );
    const storedIds = storedRuns.map((run) => run.id);
    const missingIds = difference(runIds, storedIds, selectTraining(getState()).deletedRunIds);
    const routelessIds = storedRuns
      .filter((run) => run.origin === 'health' && run.thumbnailPoints === null)
      .map((run) => run.id);

    const hasSucceeded = await dispatch(
      attemptEachRun(missingIds, (runId, finishedCount) => {
        dispatch(restoreProgressChanged({ finishedCount, totalCount: missingIds.length }));
        return dispatch(restoreRunFromHealth(runId));
      }),
    );
    dispatch(restoreProgressChanged(null));
    await dispatch(attemptEachRun(routelessIds, (runId) => dispatch(restoreRunFromHealth(runId))));
    return hasSucceeded;
  };
}

/** Imports the Pacenote workouts that this device lacks. After a failure, the next call retries. */
export function restoreRunsFromHealth(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database, healthStore }) => {
    const weekStart = getCalendarWeekStart(selectToday(getState()));
    const stored = await database.runTransaction((transaction) =>
      readDocument(transaction, ANCHOR_DOCUMENT),
    );
    const { runIds, anchor } = await withTimeout(
      healthStore.listAddedRuns(stored?.weekStart === weekStart ? stored.anchor : null),
    );
    if (runIds.length === 0 || !(await dispatch(restoreRuns(runIds)))) return;
    await database.runTransaction((transaction) =>
      writeDocument(transaction, ANCHOR_DOCUMENT, { anchor, weekStart }),
    );
  };
}
