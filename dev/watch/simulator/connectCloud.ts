import { type FakeCloud } from '@/dev/fakes/createFakePlanSync';
import { type Scenario } from '@/dev/state/scenario';
import { type WatchApp } from './createWatchApp';

/** Gives the watch the iCloud document whenever it is online. */
export function connectCloud(
  app: WatchApp,
  { cloud: condition, flightMode }: Scenario,
  cloud: FakeCloud,
): void {
  function deliverDocument(): void {
    const isOnline = condition.getValue() === 'online' && !flightMode.getValue();
    const { text } = cloud;
    if (isOnline && text !== null) app.dispatchEvent({ type: 'cloudDocument', text });
  }

  for (const source of [app.isRunning, cloud.writes, condition, flightMode]) {
    source.addListener(deliverDocument);
  }
}
