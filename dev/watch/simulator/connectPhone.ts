import { type FakeWatchLink } from '@/dev/fakes/createFakeWatchLink';
import { type Scenario } from '@/dev/state/scenario';
import { type WatchApp } from './createWatchApp';

/** Carries messages between the two apps. The engine resends what it sent while out of reach. */
export function connectPhone(
  app: WatchApp,
  { watch: pairing, flightMode }: Scenario,
  watchLink: FakeWatchLink,
): void {
  function isReachable(): boolean {
    return pairing.getValue() === 'installed' && !flightMode.getValue();
  }

  function reportReachability(): void {
    if (isReachable()) app.dispatchEvent({ type: 'phoneReachable' });
  }

  app.subscribeToEffects((effect) => {
    const isMessage = effect.type === 'sendContext' || effect.type === 'sendFile';
    if (isMessage && isReachable()) watchLink.receiveMessage(effect.text);
  });
  watchLink.subscribeToDeliveries((text) => {
    // watchOS launches an app in the background to deliver a message.
    app.launchApp();
    app.dispatchEvent({ type: 'phoneMessage', text });
  });
  for (const source of [pairing, flightMode]) source.addListener(reportReachability);
}
