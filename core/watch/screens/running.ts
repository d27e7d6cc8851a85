import { MS_PER_MINUTE } from '@/core/calendar/timestamp';
import { type Cue } from '@/core/cues/cue';
import { type Effect } from '@/core/watch/protocol/effects';
import { getAction, type WatchEvent } from '@/core/watch/protocol/events';
import {
  type ActiveRun,
  getCurrentPace,
  getHeartRateBpm,
  getRunTotals,
} from '@/core/watch/run/activeRun';
import { advanceRun } from '@/core/watch/run/advanceRun';
import {
  announceDueCues,
  announceReply,
  announceSkippedStep,
  type CoachedRun,
} from '@/core/watch/run/coaching';
import {
  endRun,
  pauseRun,
  resumeRun,
  skipCurrentStep,
  startRun,
} from '@/core/watch/run/controlRun';
import { updateReadings } from '@/core/watch/run/sensorReadings';
import { playAnnouncement } from '@/core/watch/speech';
import { type Preparation, type RunScreen, type WatchState } from '@/core/watch/state';
import { checkpointScreen, DELETE_JOURNAL, isCheckpointDue } from '@/core/watch/storage/checkpoint';
import { appendHeader, readRunLog } from '@/core/watch/storage/runLog';
import { hasTimedOut } from '@/core/watch/timeout';
import { addEffects, chainTransitions, showScreen, type Transition } from '@/core/watch/transition';

const EVENT_TIMEOUT_MS = 5 * MS_PER_MINUTE;

/** Shows the run and plays its announcement. The checkpoint keeps a recovery from repeating it. */
function commitRun(
  state: WatchState,
  name: RunScreen['name'],
  { run, announcement }: CoachedRun,
  event: WatchEvent,
): Transition {
  const stored = checkpointScreen(state, { name, run });
  if (!announcement) return stored;
  return chainTransitions(stored, (next) => playAnnouncement(next, announcement, event));
}

function createStatsCue(run: ActiveRun, paceSecondsPerKm: number | null): Cue {
  return {
    type: 'stats',
    stepIndex: run.progress.stepIndex,
    paceSecondsPerKm,
    distanceM: getRunTotals(run).distanceM,
    heartRateBpm: getHeartRateBpm(run),
  };
}

export function beginRun(
  state: WatchState,
  { setup, readings }: Preparation,
  event: WatchEvent,
): Transition {
  const run = startRun(setup, readings, event);
  const effects: Effect[] = [
    { type: 'beginHealthWorkout', startEpochMs: event.epochMs },
    appendHeader(run.header),
  ];
  return chainTransitions({ state, effects }, (next) =>
    commitRun(next, 'running', announceDueCues(run), event),
  );
}

/**
 * A workout session guarantees regular ticks, so a long time without an event means that the system
 * clock was changed. Without Health access there is no session, and the app may have been suspended.
 */
function skipClockJump({ permissions }: WatchState, run: ActiveRun, epochMs: number): ActiveRun {
  const isClockJump =
    permissions.health === 'granted' && hasTimedOut(run.clock.epochMs, EVENT_TIMEOUT_MS, epochMs);
  return isClockJump ? { ...run, clock: { ...run.clock, epochMs } } : run;
}

export function reduceRunning(state: WatchState, screen: RunScreen, event: WatchEvent): Transition {
  const run = advanceRun(skipClockJump(state, screen.run, event.epochMs), event);
  const action = getAction(event);
  switch (action) {
    case 'pause':
    case 'end': {
      const name = action === 'end' ? 'endConfirmation' : 'paused';
      const paused = announceReply(pauseRun(run), { type: 'pause' });
      return addEffects(commitRun(state, name, paused, event), [{ type: 'pauseHealthWorkout' }]);
    }
    case 'nextStep': {
      // If `advanceRun` has just completed the step, the tap must not skip the next one too.
      const skipped = run.progress === screen.run.progress ? skipCurrentStep(run) : run;
      return commitRun(state, 'running', announceSkippedStep(skipped), event);
    }
    case 'speakStats': {
      const reply = createStatsCue(run, getCurrentPace(run));
      return commitRun(state, 'running', announceReply(run, reply), event);
    }
    default: {
      const coached = announceDueCues(run);
      return coached.announcement || isCheckpointDue(run)
        ? commitRun(state, 'running', coached, event)
        : showScreen(state, { name: 'running', run: coached.run });
    }
  }
}

/** Handles the paused screen and the two prompts that appear over a paused run. */
export function reducePaused(
  state: WatchState,
  { name, run }: RunScreen,
  event: WatchEvent,
): Transition {
  switch (getAction(event)) {
    case 'resume': {
      const resumed = announceReply(resumeRun(run, event.epochMs), { type: 'resume' });
      const committed = commitRun(state, 'running', resumed, event);
      return addEffects(committed, [{ type: 'resumeHealthWorkout' }]);
    }
    case 'nextStep':
      return commitRun(state, name, announceSkippedStep(skipCurrentStep(run)), event);
    case 'speakStats':
      return commitRun(state, name, announceReply(run, createStatsCue(run, null)), event);
    case 'end':
      return showScreen(state, { name: 'endConfirmation', run });
    case 'back':
      return showScreen(state, { name: 'paused', run });
    case 'confirmEnd':
      return addEffects(checkpointScreen(state, { name: 'ended', run: endRun(run) }), [
        { type: 'stopSensors' },
        readRunLog(run.header.id),
      ]);
    default: {
      // Readings during a pause add nothing to the run, so the journal need not keep them.
      const readings = updateReadings(run.readings, event);
      const effects = event.type === 'tick' ? [DELETE_JOURNAL] : [];
      return showScreen(state, { name, run: { ...run, readings } }, effects);
    }
  }
}
