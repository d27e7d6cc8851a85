import { MS_PER_MINUTE } from '@/core/calendar/timestamp';
import { type RunRecord } from '@/core/runs/schema';
import { MESSAGE_VERSION, serializeMessage } from './messages';
import { type Effect } from './protocol/effects';
import { type EventOfType } from './protocol/events';
import { type WatchState } from './state';
import { assembleRun, extendToTotals } from './storage/assembleRun';
import { getRunId } from './storage/fileNames';
import { deleteRunLog, parseRunLog, readRunLog } from './storage/runLog';
import { hasTimedOut } from './timeout';
import { keepState, type Transition } from './transition';

const RESEND_INTERVAL_MS = 5 * MS_PER_MINUTE;

/** Returns an outbox whose runs are sent at the next opportunity. */
export function createOutbox(runIds: string[]): WatchState['outbox'] {
  return { runIds, lastSendEpochMs: 0 };
}

export function dequeueRun(state: WatchState, runId: string): WatchState {
  const runIds = state.outbox.runIds.filter((id) => id !== runId);
  return { ...state, outbox: { ...state.outbox, runIds } };
}

function sendRun(run: RunRecord): Effect {
  const text = serializeMessage({ version: MESSAGE_VERSION, type: 'run', run });
  return { type: 'sendFile', transferId: run.id, text };
}

/** Sends a saved run, and keeps it in the outbox until the phone acknowledges it. */
export function enqueueRun(state: WatchState, run: RunRecord, epochMs: number): Transition {
  const runIds = [...state.outbox.runIds, run.id];
  const outbox = { runIds, lastSendEpochMs: epochMs };
  return { state: { ...state, outbox }, effects: [sendRun(run)] };
}

/** Reads the logs of the waiting runs when a send is due. `resendRun` continues with each. */
export function readDueRuns(state: WatchState, epochMs: number): Transition {
  const { runIds, lastSendEpochMs } = state.outbox;
  const isDue = runIds.length > 0 && hasTimedOut(lastSendEpochMs, RESEND_INTERVAL_MS, epochMs);
  if (!isDue) return keepState(state);
  return {
    state: { ...state, outbox: { runIds, lastSendEpochMs: epochMs } },
    effects: runIds.map(readRunLog),
  };
}

export function isOutboxFile({ outbox }: WatchState, fileName: string): boolean {
  return outbox.runIds.includes(getRunId(fileName));
}

/** The history supplies the header and the totals that a damaged log or a full disk has lost. */
function assembleOutboxRun(
  { history }: WatchState,
  runId: string,
  logText: string,
): RunRecord | null {
  const { header, series } = parseRunLog(logText);
  const summary = history.savedRuns.find(({ id }) => id === runId);
  if (!summary) return header && assembleRun(header, series);
  const totals = { elapsedS: summary.durationS, distanceM: summary.distanceM };
  const healthId = header?.healthId ?? null;
  return assembleRun({ ...summary, healthId }, extendToTotals(series, totals));
}

/** An unreadable log stays on disk and is read again at the next launch. */
export function resendRun(
  state: WatchState,
  { fileName, text }: EventOfType<'fileRead'>,
): Transition {
  const runId = getRunId(fileName);
  const run = assembleOutboxRun(state, runId, text);
  if (run) return { state, effects: [sendRun(run)] };
  return {
    state: dequeueRun(state, runId),
    effects: [{ type: 'logError', message: `The run log ${fileName} has no readable header` }],
  };
}

export function acknowledgeRun(state: WatchState, runId: string): Transition {
  if (!state.outbox.runIds.includes(runId)) return keepState(state);
  return { state: dequeueRun(state, runId), effects: [deleteRunLog(runId)] };
}
