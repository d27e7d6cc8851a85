import * as z from 'zod/mini';
import { createSimulatedRunner, type SimulatedRunner } from '@/dev/simulation/simulatedRunner';
import { type Scenario } from '@/dev/state/scenario';
import { createStoredObservable } from '@/dev/state/storage';
import { type WatchApp } from './createWatchApp';
import { readTargetPace } from './inspectRun';
import { type SensorSource } from './SensorSource';

const routePositionSchema = z.object({ seed: z.int(), distanceM: z.number() });

function createRunnerAt({ seed, distanceM }: z.infer<typeof routePositionSchema>): SimulatedRunner {
  const runner = createSimulatedRunner({ seed });
  runner.advanceSecond(distanceM);
  return runner;
}

/** A runner who moves while the workout runs, and who takes another route each time. */
export function createRunnerSource(app: WatchApp, { followTarget, pace }: Scenario): SensorSource {
  const position = createStoredObservable('runner', routePositionSchema, { seed: 1, distanceM: 0 });
  let runner = createRunnerAt(position.getValue());

  function getSpeedMps(): number {
    const view = app.view.getValue();
    if (view.type !== 'live' || view.state === 'paused') return 0;
    const targetPace = followTarget.getValue() ? readTargetPace(app.files) : null;
    return 1000 / (targetPace ?? pace.getValue());
  }

  app.subscribeToEffects((effect) => {
    if (effect.type !== 'stopSensors') return;
    position.setValue({ seed: position.getValue().seed + 1, distanceM: 0 });
    runner = createRunnerAt(position.getValue());
  });

  return {
    isInProgress() {
      const view = app.view.getValue();
      return view.type === 'live' && view.state !== 'paused' && view.state !== 'stepsComplete';
    },
    advanceSecond(reportInput) {
      const second = runner.advanceSecond(getSpeedMps());
      position.setValue({ ...position.getValue(), distanceM: second.trueDistanceM });
      reportInput(second, 0);
    },
  };
}
