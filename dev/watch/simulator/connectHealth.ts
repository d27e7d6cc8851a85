import { parseWatchMessage } from '@/core/watch/messages';
import { type Scenario } from '@/dev/state/scenario';
import { type HealthStore } from '@/services/healthStore/HealthStore';
import { type WatchApp } from './createWatchApp';

/** Answers the watch's saves, and syncs its workouts to the phone's Health while it is online. */
export function connectHealth(
  app: WatchApp,
  { health, flightMode }: Scenario,
  healthStore: HealthStore,
): void {
  // The fake stores run records, which the watch emits only in its message to the phone.
  function syncWorkout(messageText: string): void {
    const result = parseWatchMessage(messageText);
    if (!result.success || result.data.type !== 'run') return;
    const { run } = result.data;
    if (run.healthId !== null) healthStore.saveWorkout(run);
  }

  app.subscribeToEffects((effect) => {
    const isGranted = health.getValue() === 'granted';
    if (effect.type === 'saveHealthWorkout') {
      const { runId } = effect.workout;
      app.dispatchEvent(
        isGranted
          ? { type: 'healthSaveSucceeded', runId, healthId: `health-${runId}` }
          : { type: 'healthSaveFailed', runId },
      );
    }
    if (effect.type === 'sendFile' && isGranted && !flightMode.getValue()) syncWorkout(effect.text);
  });
}
