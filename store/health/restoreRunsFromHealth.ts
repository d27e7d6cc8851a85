import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import noop from 'lodash/noop';
import * as z from 'zod/mini';
import { calendarDateSchema, getCalendarWeekStart } from '@/core/calendar/calendarDate';
import { type RunRecord } from '@/core/runs/schema';
import { withTimeout } from '@/services/withTimeout';
import { selectToday } from '@/store/calendar/calendarSlice';
import { type AppThunk } from '@/store/createStore';
import { processEachItem } from '@/store/listeners/processEachItem';
import { selectHealthPermission } from '@/store/permissions/permissionsSlice';
import { readMissingRunIds, readRestoredRunIdsWithoutRoute } from '@/store/runs/runQueries';
import { writeRuns } from '@/store/runs/runStorage';
import { readDocument, writeDocument } from '@/store/storage/documents';
import { selectTraining } from '@/store/training/trainingSlice';
import { restoreProgressChanged } from './healthSlice';

// An anchor limits a query to new workouts. It is used for one calendar week, because it misses
// what becomes readable later: older workouts after a change of permission, and late routes.
const ANCHOR_DOCUMENT = {
  key: 'healthAnchor',
  schema: z.object({ anchor: z.nullable(z.string()), weekStart: calendarDateSchema }),
};

/** Runs per transaction. Each transaction also reloads the list and the statistics. */
const BATCH_SIZE = 10;

/** Calls `onRead` before each read. Stores the readable runs also when it rejects. */
function importRuns(
  runIds: string[],
  onRead: (runId: string) => void = noop,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { database, healthStore }) =>
    processEachItem(chunk(runIds, BATCH_SIZE), async (batchIds) => {
      const runs: RunRecord[] = [];
      try {
        await processEachItem(batchIds, async (runId) => {
          onRead(runId);
          const run = await withTimeout(healthStore.readRun(runId));
          if (run) runs.push(run);
        });
      } finally {
        await database.runTransaction((transaction) =>
          dispatch(writeRuns(transaction, runs, 'health')),
        );
      }
    });
}

function importMissingRuns(runIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    const missingIds = difference(
      await database.runTransaction((transaction) => readMissingRunIds(transaction, runIds)),
      selectTraining(getState()).deletedRunIds,
    );
    function reportProgress(runId: string): void {
      const finishedCount = missingIds.indexOf(runId);
      dispatch(restoreProgressChanged({ finishedCount, totalCount: missingIds.length }));
    }
    try {
      await dispatch(importRuns(missingIds, reportProgress));
    } finally {
      dispatch(restoreProgressChanged(null));
    }
  };
}

/** Health can deliver a workout before its route. */
function importLateRoutes(runIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    const routelessIds = await database.runTransaction(readRestoredRunIdsWithoutRoute);
    await dispatch(importRuns(intersection(routelessIds, runIds)));
  };
}

/** Imports the Pacenote workouts that this device lacks. After a failure, the next call retries. */
export function restoreRunsFromHealth(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database, healthStore }) => {
    // Reading can be allowed although saving is denied.
    if (selectHealthPermission(getState()) === null) return;
    const weekStart = getCalendarWeekStart(selectToday(getState()));
    const stored = await database.runTransaction((transaction) =>
      readDocument(transaction, ANCHOR_DOCUMENT),
    );
    const { runIds, anchor } = await withTimeout(
      healthStore.listAddedRuns(stored?.weekStart === weekStart ? stored.anchor : null),
    );
    if (runIds.length === 0) return;
    const importThunks = [importLateRoutes(runIds), importMissingRuns(runIds)];
    await processEachItem(importThunks, (thunk) => dispatch(thunk));
    await database.runTransaction((transaction) =>
      writeDocument(transaction, ANCHOR_DOCUMENT, { anchor, weekStart }),
    );
  };
}
