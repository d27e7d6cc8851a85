import { getEpochMs } from '@/core/calendar/timestamp';
import { restartGpsTimeout } from '@/core/workout/odometer';
import { type Effect } from './protocol/effects';
import { type EventOfType, sensorEventSchema } from './protocol/events';
import { type ActiveRun, getElapsedS } from './run/activeRun';
import { advanceRun } from './run/advanceRun';
import { pauseRun } from './run/controlRun';
import { NO_READINGS } from './run/sensorReadings';
import { type RunScreen, type WatchState } from './state';
import { checkpointScreen } from './storage/checkpoint';
import { JOURNAL_FILE_NAME } from './storage/fileNames';
import { parseJsonLines } from './storage/jsonLines';
import { readRunLog } from './storage/runLog';
import { hasTimedOut } from './timeout';
import { addEffects, showScreen, type Transition } from './transition';

/** After a shorter interruption the runner is still running, so the run resumes at once. */
const AUTORESUME_TIMEOUT_MS = 60_000;

/** Applies the sensor events since the checkpoint. Applying an event twice changes nothing. */
function replayJournal(run: ActiveRun, journalText = ''): ActiveRun {
  return [...parseJsonLines(journalText, sensorEventSchema)]
    .filter((event) => event.epochMs >= run.clock.epochMs)
    .reduce(advanceRun, run);
}

function getRecoveredScreen(checkpoint: RunScreen, event: EventOfType<'launched'>): RunScreen {
  if (checkpoint.name !== 'running') return { ...checkpoint, name: 'recovery' };
  const run = replayJournal(checkpoint.run, event.fileTexts[JOURNAL_FILE_NAME]);
  if (hasTimedOut(run.clock.epochMs, AUTORESUME_TIMEOUT_MS, event.epochMs)) {
    return { name: 'recovery', run: pauseRun(run) };
  }
  const resumedRun = advanceRun(run, event);
  const odometer = restartGpsTimeout(resumedRun.odometer, getElapsedS(resumedRun));
  return { name: 'running', run: { ...resumedRun, odometer } };
}

/** Restores an interrupted run without reading its log, so the cost is the same at any length. */
export function recoverRun(
  state: WatchState,
  checkpoint: RunScreen,
  event: EventOfType<'launched'>,
): Transition {
  const { header, setup } = checkpoint.run;
  const healthEffects: Effect[] = [
    { type: 'prepareHealthWorkout', isIndoor: setup.isIndoor },
    { type: 'beginHealthWorkout', startEpochMs: getEpochMs(header.start) },
  ];
  if (checkpoint.name === 'ended') {
    return showScreen(state, checkpoint, [
      ...healthEffects,
      { type: 'pauseHealthWorkout' },
      readRunLog(header.id),
    ]);
  }
  const { name, run } = getRecoveredScreen(checkpoint, event);
  // The restarted pedometer counts from zero.
  return addEffects(checkpointScreen(state, { name, run: { ...run, readings: NO_READINGS } }), [
    ...healthEffects,
    { type: name === 'running' ? 'resumeHealthWorkout' : 'pauseHealthWorkout' },
    { type: 'startSensors', usesLocation: !setup.isIndoor },
  ]);
}
