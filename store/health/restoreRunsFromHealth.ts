import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import * as z from 'zod/mini';
import { calendarDateSchema, getCalendarWeekStart } from '@/core/calendar/calendarDate';
import { type RunRecord } from '@/core/runs/schema';
import { selectToday } from '@/store/calendar/calendarSlice';
import { type AppThunk } from '@/store/createStore';
import { readRunsById } from '@/store/runs/runQueries';
import { writeRuns } from '@/store/runs/runThunks';
import { readDocument, writeDocument } from '@/store/storage/documents';
import { selectTraining } from '@/store/training/trainingSlice';
import { withTimeout } from '@/store/withTimeout';
import { restoreProgressChanged } from './healthSlice';

// An anchor limits a query to new workouts. It is used for one calendar week, because it misses
// what becomes readable later: older workouts after a change of permission, and late routes.
const ANCHOR_DOCUMENT = {
  key: 'healthAnchor',
  schema: z.object({ anchor: z.nullable(z.string()), weekStart: calendarDateSchema }),
};

/** Runs per transaction. Each transaction also reloads the list and the statistics. */
const BATCH_SIZE = 10;

/** Returns whether every run could be read. Calls `onProgress` before each read. */
function importRuns(
  runIds: string[],
  onProgress?: (finishedCount: number) => void,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { database, healthStore, system }) => {
    let hasSucceeded = true;
    for (const [batchIndex, batchIds] of chunk(runIds, BATCH_SIZE).entries()) {
      const runs: RunRecord[] = [];
      for (const [index, runId] of batchIds.entries()) {
        onProgress?.(batchIndex * BATCH_SIZE + index);
        try {
          const run = await withTimeout(healthStore.readRun(runId));
          if (run) runs.push(run);
        } catch (error) {
          system.logError(error);
          hasSucceeded = false;
        }
      }
      await database.runTransaction((transaction) =>
        dispatch(writeRuns(transaction, runs, 'health')),
      );
    }
    return hasSucceeded;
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
      importRuns(missingIds, (finishedCount) =>
        dispatch(restoreProgressChanged({ finishedCount, totalCount: missingIds.length })),
      ),
    ).finally(() => dispatch(restoreProgressChanged(null)));
    await dispatch(importRuns(routelessIds));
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
