import moment from 'moment';
import { v4 as createUuid } from 'uuid';
import * as z from 'zod/mini';
import { type Effect } from '@/core/watch/protocol/effects';
import { type Action } from '@/core/watch/protocol/events';
import { type WatchView } from '@/core/watch/protocol/views';
import { LOADING_VIEW } from '@/core/watch/views/promptViews';
import { createEmitter } from '@/dev/fakes/createEmitter';
import { createObservable, type Observable } from '@/dev/state/observable';
import { createStorageWriter, readStoredValue } from '@/dev/state/storage';
import { createWatchHost, type HostEvent } from '@/dev/watch/host/createWatchHost';
import { type Unsubscribe } from '@/services/Unsubscribe';

const FILES_KEY = 'watchFiles';

/** The process of the watch app: the real engine, on a disk that survives a reload. */
export interface WatchApp {
  files: Map<string, string>;
  /** Keeps its last value while the app is not running. */
  view: Observable<WatchView>;
  /** Turns true after the engine has handled its `launched` event. */
  isRunning: Observable<boolean>;
  launchApp(): void;
  killApp(): void;
  /** An app that is not running receives no event. */
  dispatchEvent(event: HostEvent): void;
  sendAction(action: Action): void;
  subscribeToEffects(listener: (effect: Effect) => void): Unsubscribe;
}

export function createWatchApp(getEpochMs: () => number): WatchApp {
  const storedFiles = readStoredValue(FILES_KEY, z.record(z.string(), z.string())) ?? {};
  const files = new Map(Object.entries(storedFiles));
  const view = createObservable<WatchView>(LOADING_VIEW);
  const isRunning = createObservable(false);
  const effects = createEmitter<Effect>();
  const storeFiles = createStorageWriter(FILES_KEY, () => Object.fromEntries(files));

  const host = createWatchHost({
    files,
    createEnvelope() {
      const epochMs = getEpochMs();
      return { id: createUuid(), epochMs, utcOffsetMinutes: moment(epochMs).utcOffset() };
    },
    onEffect: effects.notifyListeners,
    onView(nextView) {
      view.setValue(nextView);
      storeFiles();
    },
  });

  function dispatchEvent(event: HostEvent): void {
    if (isRunning.getValue()) host.dispatchEvent(event);
  }

  return {
    files,
    view,
    isRunning,
    launchApp() {
      if (isRunning.getValue()) return;
      host.launchApp();
      isRunning.setValue(true);
    },
    killApp: () => isRunning.setValue(false),
    dispatchEvent,
    sendAction: (action) => dispatchEvent({ type: 'action', action }),
    subscribeToEffects: effects.addListener,
  };
}
