import { type SpokenCue } from '@/core/runs/schema';
import { type ScheduleSnapshot } from '@/core/watch/protocol/snapshot';
import { type PhoneServices } from '@/dev/phone/loadPhoneServices';
import { type PreviewClock } from '@/dev/state/createPreviewClock';
import { createObservable, type Observable } from '@/dev/state/observable';
import { type Scenario } from '@/dev/state/scenario';
import { createFakeSensors, type SensorInput } from '@/dev/watch/host/createFakeSensors';
import { connectCloud } from './connectCloud';
import { connectHealth } from './connectHealth';
import { connectPermissions } from './connectPermissions';
import { connectPhone } from './connectPhone';
import { connectSpeech } from './connectSpeech';
import { createReplaySource, type ReplaySource } from './createReplaySource';
import { createRunnerSource } from './createRunnerSource';
import { createWatchApp, type WatchApp } from './createWatchApp';
import { type SensorSource } from './SensorSource';
import { startPlayback } from './startPlayback';

export interface SimulatedWatch {
  app: WatchApp;
  cues: Observable<SpokenCue[]>;
  snapshot: Observable<ScheduleSnapshot | null>;
  replay: ReplaySource;
}

/** Launches the watch app, with everything that watchOS and a runner would supply. */
export function startSimulatedWatch(
  scenario: Scenario,
  clock: PreviewClock,
  phone: PhoneServices,
): SimulatedWatch {
  // The watch's time moves in whole seconds, so that a run does not depend on the frame rate.
  let watchEpochMs = clock.getEpochMs();
  const app = createWatchApp(() => watchEpochMs);
  const sensors = createFakeSensors();
  const runner = createRunnerSource(app, scenario);
  const replay = createReplaySource(app);
  const snapshot = createObservable<ScheduleSnapshot | null>(null);
  const cues = connectSpeech(app, scenario);

  function getSource(): SensorSource {
    return replay.recording.getValue() ? replay : runner;
  }

  function reportInput(input: SensorInput, ageS: number): void {
    const hasGps = scenario.gps.getValue() && scenario.location.getValue() !== 'denied';
    const location = hasGps ? input.location : null;
    const heartRateBpm = scenario.health.getValue() === 'denied' ? null : input.heartRateBpm;
    const events = sensors.createEvents(
      { ...input, location, heartRateBpm },
      watchEpochMs - ageS * 1000,
    );
    events.forEach(app.dispatchEvent);
  }

  connectPermissions(app, scenario);
  connectPhone(app, scenario, phone.watchLink);
  connectHealth(app, scenario, phone.healthStore);
  connectCloud(app, scenario, phone.planSync.cloud);
  app.subscribeToEffects(sensors.executeEffect);
  app.subscribeToEffects((effect) => {
    if (effect.type === 'publishSnapshot') snapshot.setValue(effect.snapshot);
    if (effect.type === 'logError') console.error(effect.message);
  });

  app.launchApp();
  startPlayback({
    clock,
    getSpeed: () => (getSource().isInProgress() ? scenario.speed.getValue() : 1),
    onSecond(epochMs) {
      watchEpochMs = epochMs;
      getSource().advanceSecond(reportInput);
      app.dispatchEvent({ type: 'tick' });
    },
  });
  return { app, cues, snapshot, replay };
}
