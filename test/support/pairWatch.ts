import { launchWatch } from './launchWatch';

/**
 * Launches the real watch engine at the phone's time, with the fake link as its only connection.
 * Call it before the app launches, so that it receives the plan.
 */
export function pairWatch({ clock, watchLink }, options = {}) {
  const watch = launchWatch({
    now: clock.getNow(),
    training: null,
    onEffect(effect) {
      if (effect.type === 'sendFile' || effect.type === 'sendContext') {
        watchLink.receiveMessage(effect.text);
      }
    },
    ...options,
  });
  watchLink.subscribeToDeliveries((text) => watch.dispatchEvent({ type: 'phoneMessage', text }));
  return watch;
}
