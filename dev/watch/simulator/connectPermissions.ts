import { type Scenario } from '@/dev/state/scenario';
import { type WatchApp } from './createWatchApp';

/** Reports the scenario's permissions to the watch, and grants those that it asks for first. */
export function connectPermissions(app: WatchApp, { health, location }: Scenario): void {
  function reportPermissions(): void {
    const permissions = {
      health: health.getValue(),
      location: location.getValue(),
      motion: location.getValue(),
    };
    app.dispatchEvent({ type: 'permissions', permissions });
  }

  app.subscribeToEffects((effect) => {
    if (effect.type !== 'requestPermissions') return;
    for (const permission of [health, location]) {
      if (permission.getValue() === 'undetermined') permission.setValue('granted');
    }
  });
  for (const source of [app.isRunning, health, location]) source.addListener(reportPermissions);
}
