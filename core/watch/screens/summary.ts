import clamp from 'lodash/clamp';
import { MS_PER_MINUTE } from '@/core/calendar/timestamp';
import { MAX_EFFORT, MIN_EFFORT, type RunRecord } from '@/core/runs/schema';
import { createHealthWorkout } from '@/core/watch/createHealthWorkout';
import { publishSnapshot } from '@/core/watch/localTrainingData';
import { enqueueRun } from '@/core/watch/outbox';
import { type Effect } from '@/core/watch/protocol/effects';
import { getAction, type WatchEvent } from '@/core/watch/protocol/events';
import { getRunTotals } from '@/core/watch/run/activeRun';
import { type RunScreen, type SummaryScreen, type WatchState } from '@/core/watch/state';
import { assembleRun, extendToTotals } from '@/core/watch/storage/assembleRun';
import { DELETE_CHECKPOINT } from '@/core/watch/storage/checkpoint';
import { getRunId } from '@/core/watch/storage/fileNames';
import { recordSavedRun } from '@/core/watch/storage/history';
import { appendHeader, deleteRunLog, parseRunLog, readRunLog } from '@/core/watch/storage/runLog';
import { hasTimedOut } from '@/core/watch/timeout';
import {
  addEffects,
  chainTransitions,
  keepState,
  showScreen,
  type Transition,
} from '@/core/watch/transition';

const AUTOSAVE_DELAY_MS = 5 * MS_PER_MINUTE;
const HEALTH_SAVE_TIMEOUT_MS = 20_000;

/** Opens the Summary once the log of the ended run has been read. Each tick retries the read. */
export function reduceEnded(state: WatchState, { run }: RunScreen, event: WatchEvent): Transition {
  const { header } = run;
  if (event.type === 'tick') return { state, effects: [readRunLog(header.id)] };
  if (event.type !== 'fileRead' || getRunId(event.fileName) !== header.id) return keepState(state);
  const totals = getRunTotals(run);
  const record = assembleRun(header, extendToTotals(parseRunLog(event.text).series, totals));
  return showScreen(state, { name: 'summary', record, startEpochMs: event.epochMs });
}

function changeEffort(screen: SummaryScreen, change: number): SummaryScreen {
  const effort = clamp(screen.record.effort + change, MIN_EFFORT, MAX_EFFORT);
  return { ...screen, record: { ...screen.record, effort } };
}

/** Without a checkpoint the log counts as a saved run, even if the Health save fails. */
function saveRun(state: WatchState, screen: SummaryScreen): Transition {
  return chainTransitions(recordSavedRun(state, screen.record), (next) =>
    showScreen(next, { ...screen, name: 'saving' }, [
      appendHeader(screen.record),
      DELETE_CHECKPOINT,
      { type: 'saveHealthWorkout', workout: createHealthWorkout(screen.record) },
    ]),
  );
}

/** Deletes the log first, because a log without a checkpoint would be sent as a saved run. */
function discardRun(state: WatchState, runId: string): Transition {
  return showScreen(state, { name: 'home' }, [
    deleteRunLog(runId),
    DELETE_CHECKPOINT,
    { type: 'discardHealthWorkout' },
  ]);
}

export function reduceSummary(
  state: WatchState,
  previous: SummaryScreen,
  event: WatchEvent,
): Transition {
  const { epochMs } = event;
  const screen = { ...previous, startEpochMs: epochMs };
  switch (getAction(event)) {
    case 'decreaseEffort':
      return showScreen(state, changeEffort(screen, -1));
    case 'increaseEffort':
      return showScreen(state, changeEffort(screen, 1));
    case 'save':
      return saveRun(state, screen);
    case 'discard':
      return showScreen(state, { ...screen, name: 'discardConfirmation' });
    case 'back':
      return showScreen(state, { ...screen, name: 'summary' });
    case 'confirmDiscard':
      return screen.name === 'discardConfirmation'
        ? discardRun(state, screen.record.id)
        : keepState(state);
    default:
      return hasTimedOut(previous.startEpochMs, AUTOSAVE_DELAY_MS, epochMs)
        ? saveRun(state, screen)
        : keepState(state);
  }
}

/**
 * The snapshot is published here and not with the Health workout: its curly apostrophes would make
 * QuickJS store that large output with two bytes per character.
 */
function finishSaving(state: WatchState, run: RunRecord, epochMs: number): Transition {
  const effects: Effect[] = [
    appendHeader(run),
    publishSnapshot(state),
    { type: 'playHaptic', haptic: 'success' },
  ];
  return chainTransitions(showScreen(state, { name: 'home' }, effects), (next) =>
    enqueueRun(next, run, epochMs),
  );
}

/** Waits for Health. A run that is sent without a `healthId` is saved to Health by the phone. */
export function reduceSaving(
  state: WatchState,
  { record, startEpochMs }: SummaryScreen,
  event: WatchEvent,
): Transition {
  const { epochMs } = event;
  if (event.type === 'healthSaveSucceeded' && event.runId === record.id) {
    return finishSaving(state, { ...record, healthId: event.healthId }, epochMs);
  }
  const hasFailed = event.type === 'healthSaveFailed' && event.runId === record.id;
  return hasFailed || hasTimedOut(startEpochMs, HEALTH_SAVE_TIMEOUT_MS, epochMs)
    ? addEffects(finishSaving(state, record, epochMs), [{ type: 'discardHealthWorkout' }])
    : keepState(state);
}
