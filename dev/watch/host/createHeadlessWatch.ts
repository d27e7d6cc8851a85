import moment from 'moment';
import { createTimestamp, getEpochMs, type Timestamp } from '@/core/calendar/timestamp';
import { type RunRecord } from '@/core/runs/schema';
import { packTrainingData } from '@/core/sync/syncDocument';
import { type TrainingData } from '@/core/sync/trainingData';
import { MESSAGE_VERSION, parseWatchMessage, serializeMessage } from '@/core/watch/messages';
import { type Effect } from '@/core/watch/protocol/effects';
import { type Action, type Permissions } from '@/core/watch/protocol/events';
import { type WatchView } from '@/core/watch/protocol/views';
import { LOADING_VIEW } from '@/core/watch/views/promptViews';
import { type Workout } from '@/core/workout/schema';
import { createFakeSensors, type SensorInput } from './createFakeSensors';
import { createWatchHost, type HostEvent, type WatchHostOptions } from './createWatchHost';

const ALL_GRANTED: Permissions = { health: 'granted', location: 'granted', motion: 'granted' };

export interface HeadlessWatchOptions extends Partial<
  Pick<WatchHostOptions, 'files' | 'onEffect' | 'createEngine'>
> {
  now: Timestamp;
  createId(): string;
  permissions?: Partial<Permissions>;
  /** The effects that get no answer, as when the synthesizer or Health hangs. */
  unansweredEffects?: Effect['type'][];
}

/** A launched watch on a simulated clock, whose speech and Health answer at once. */
export interface HeadlessWatch {
  files: Map<string, string>;
  getNow(): Timestamp;
  getView(): WatchView;
  listEffects<Type extends Effect['type']>(type: Type): Extract<Effect, { type: Type }>[];
  listSentRuns(): RunRecord[];
  dispatchEvent(event: HostEvent): void;
  sendAction(action: Action): void;
  /** Moves the clock without a tick. */
  advanceClock(durationS: number): void;
  /** Reports `input` through the sensors that are on, and then ticks. */
  feedSensors(input: SensorInput): void;
  relaunchApp(): void;
  receiveTrainingData(trainingData: TrainingData, revision?: string): void;
  receiveWorkoutRequest(workout: Workout, sessionId?: string | null, sentAt?: Timestamp): void;
}

export function createHeadlessWatch(options: HeadlessWatchOptions): HeadlessWatch {
  const { now, createId, files = new Map<string, string>(), unansweredEffects = [] } = options;
  const permissions = { ...ALL_GRANTED, ...options.permissions };
  const utcOffsetMinutes = moment.parseZone(now).utcOffset();
  const sensors = createFakeSensors();
  const effects: Effect[] = [];
  let epochMs = getEpochMs(now);
  let view: WatchView = LOADING_VIEW;

  const { dispatchEvent, launchApp } = createWatchHost({
    files,
    createEngine: options.createEngine,
    createEnvelope: () => ({ id: createId(), epochMs, utcOffsetMinutes }),
    onView(nextView) {
      view = nextView;
    },
    onEffect(effect) {
      effects.push(effect);
      sensors.executeEffect(effect);
      options.onEffect?.(effect);
      if (!unansweredEffects.includes(effect.type)) answerEffect(effect);
    },
  });

  function answerEffect(effect: Effect): void {
    if (effect.type === 'speak') {
      dispatchEvent({ type: 'speechEnded', utteranceId: effect.utteranceId });
    }
    if (effect.type === 'saveHealthWorkout') {
      const { runId } = effect.workout;
      dispatchEvent(
        permissions.health === 'granted'
          ? { type: 'healthSaveSucceeded', runId, healthId: `health-${runId}` }
          : { type: 'healthSaveFailed', runId },
      );
    }
  }

  function getNow(): Timestamp {
    return createTimestamp(epochMs, utcOffsetMinutes);
  }

  function relaunchApp(): void {
    sensors.executeEffect({ type: 'stopSensors' });
    launchApp();
    dispatchEvent({ type: 'permissions', permissions });
  }

  relaunchApp();
  return {
    files,
    getNow,
    relaunchApp,
    dispatchEvent,
    getView: () => view,
    listEffects: (type) =>
      effects.filter(
        (effect): effect is Extract<Effect, { type: typeof type }> => effect.type === type,
      ),
    listSentRuns: () =>
      effects.flatMap((effect) => {
        const result = effect.type === 'sendFile' ? parseWatchMessage(effect.text) : null;
        return result?.success && result.data.type === 'run' ? [result.data.run] : [];
      }),
    sendAction: (action) => dispatchEvent({ type: 'action', action }),
    advanceClock(durationS) {
      epochMs += Math.round(durationS * 1000);
    },
    feedSensors(input) {
      sensors.createEvents(input, epochMs).forEach(dispatchEvent);
      dispatchEvent({ type: 'tick' });
    },
    receiveTrainingData(trainingData, revision = createId()) {
      const fields = { revision, sentAt: getNow(), document: packTrainingData(trainingData) };
      const text = serializeMessage({ version: MESSAGE_VERSION, type: 'context', ...fields });
      dispatchEvent({ type: 'phoneMessage', text });
    },
    receiveWorkoutRequest(workout, sessionId = null, sentAt = getNow()) {
      const fields = { requestId: createId(), sentAt, sessionId, workout };
      const text = serializeMessage({
        version: MESSAGE_VERSION,
        type: 'workoutRequest',
        ...fields,
      });
      dispatchEvent({ type: 'phoneMessage', text });
    },
  };
}
