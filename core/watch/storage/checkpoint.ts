import * as z from 'zod/mini';
import { type Effect } from '@/core/watch/protocol/effects';
import { type ActiveRun } from '@/core/watch/run/activeRun';
import { type RunScreen, type WatchState } from '@/core/watch/state';
import { showScreen, type Transition } from '@/core/watch/transition';
import { CHECKPOINT_FILE_NAME, JOURNAL_FILE_NAME } from './fileNames';
import { appendBatch, createBatch } from './runLog';

/** Increase it when `ActiveRun` changes. A run with an older checkpoint is saved from its log. */
const CHECKPOINT_VERSION = 1;

const CHECKPOINT_INTERVAL_MS = 5000;

// Only this version of the engine writes the screen, so its fields are not validated one by one.
const checkpointSchema = z.object({
  version: z.literal(CHECKPOINT_VERSION),
  screen: z.custom<RunScreen>(),
});

export const DELETE_CHECKPOINT: Effect = { type: 'deleteFile', fileName: CHECKPOINT_FILE_NAME };
export const DELETE_JOURNAL: Effect = { type: 'deleteFile', fileName: JOURNAL_FILE_NAME };

/** Throws when `text` is damaged or from another version. */
export function parseCheckpoint(text: string): RunScreen {
  return checkpointSchema.parse(JSON.parse(text)).screen;
}

export function isCheckpointDue({ clock, checkpointElapsedMs }: ActiveRun): boolean {
  return clock.elapsedMs - checkpointElapsedMs >= CHECKPOINT_INTERVAL_MS;
}

/**
 * Shows `screen` and makes it durable. The effects are ordered so that the app can be killed
 * between any two: the journal is deleted only after the checkpoint that replaces it is written.
 */
export function checkpointScreen(state: WatchState, { name, run }: RunScreen): Transition {
  const batch = createBatch(run.batch.index + 1);
  const screen = { name, run: { ...run, batch, checkpointElapsedMs: run.clock.elapsedMs } };
  const text = JSON.stringify({ version: CHECKPOINT_VERSION, screen });
  return showScreen(state, screen, [
    appendBatch(run.header.id, run.batch),
    { type: 'writeFile', fileName: CHECKPOINT_FILE_NAME, text },
    DELETE_JOURNAL,
  ]);
}
