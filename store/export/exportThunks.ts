import { getLocalDate } from '@/core/calendar/timestamp';
import { hasRoute } from '@/core/runs/analysis/routeGeometry';
import { getTrackName, serializeGpx } from '@/core/runs/gpx';
import { type RunRecord } from '@/core/runs/schema';
import { getText } from '@/i18n';
import { type Services } from '@/services/Services';
import { type AppDispatch, type AppThunk } from '@/store/createStore';
import { readRunIdsWithRoute } from '@/store/runs/runQueries';
import { listRunIds, loadRunRecord } from '@/store/runs/runThunks';
import { attemptAction } from '@/store/toast/attemptAction';
import { toastShown } from '@/store/toast/toastSlice';

// Every GPX point needs a position, so a run without a route cannot be exported.

/** Reads each record only when it is needed, and skips a run that is damaged or deleted by then. */
async function* loadRecords(dispatch: AppDispatch, runIds: string[]): AsyncGenerator<RunRecord> {
  for (const runId of runIds) {
    const record = await dispatch(loadRunRecord(runId));
    if (record && hasRoute(record)) yield record;
  }
}

async function shareRun(dispatch: AppDispatch, { files }: Services, runId: string): Promise<void> {
  const run = await dispatch(loadRunRecord(runId));
  if (!run || !hasRoute(run)) {
    dispatch(toastShown(getText('runDetail.export.noRoute')));
    return;
  }
  await files.shareFile({ name: getTrackName(run), type: 'gpx', chunks: serializeGpx([run]) });
}

async function shareAllRuns(dispatch: AppDispatch, services: Services): Promise<void> {
  const runIds = await services.database.runTransaction(readRunIdsWithRoute);
  const skippedCount = (await dispatch(listRunIds())).length - runIds.length;
  if (runIds.length === 0) {
    dispatch(toastShown(getText(`runDetail.export.${skippedCount > 0 ? 'noRoutes' : 'noRuns'}`)));
    return;
  }
  const date = getLocalDate(services.clock.getNow());
  await services.files.shareFile({
    name: getText('runDetail.export.allRunsFileName', { date }),
    type: 'gpx',
    chunks: serializeGpx(loadRecords(dispatch, runIds)),
  });
  if (skippedCount > 0) {
    dispatch(toastShown(getText('runDetail.export.skippedRuns', { count: skippedCount })));
  }
}

export function exportRun(runId: string): AppThunk<Promise<boolean>> {
  return (dispatch) =>
    dispatch(
      attemptAction((services) => shareRun(dispatch, services, runId), 'runDetail.export.failed'),
    );
}

/** Shares one GPX file with a track for each run, oldest first. */
export function exportAllRuns(): AppThunk<Promise<boolean>> {
  return (dispatch) =>
    dispatch(
      attemptAction((services) => shareAllRuns(dispatch, services), 'runDetail.export.failed'),
    );
}
