import { createWatchEngine, type WatchEngine } from '@/core/watch/createWatchEngine';
import { type Effect } from '@/core/watch/protocol/effects';
import { type EventEnvelope, type WatchEvent } from '@/core/watch/protocol/events';
import { type WatchView } from '@/core/watch/protocol/views';
import { isRunLogFileName, JOURNAL_FILE_NAME } from '@/core/watch/storage/fileNames';
import { formatJsonLine } from '@/core/watch/storage/jsonLines';

const JOURNALED_EVENT_TYPES: WatchEvent['type'][] = ['location', 'pedometer', 'heartRate'];

type OmitEnvelope<Event> = Event extends unknown ? Omit<Event, keyof EventEnvelope> : never;

/** An event before the host adds its id and time. */
export type HostEvent = OmitEnvelope<WatchEvent>;

export interface WatchHostOptions {
  /** The watch's disk, as text by file name. */
  files: Map<string, string>;
  createEnvelope(): EventEnvelope;
  /** Receives every effect, file effects after they are executed. It may call `dispatchEvent`. */
  onEffect(effect: Effect): void;
  onView(view: WatchView): void;
  createEngine?: () => WatchEngine;
}

interface WatchHost {
  /** Starts a new engine on the files. A second call acts as a killed and restarted app. */
  launchApp(usesMetricSystem?: boolean): void;
  dispatchEvent(event: HostEvent): void;
}

/** Implements the loop and the file effects of docs/watch-engine.md. */
export function createWatchHost({
  files,
  createEnvelope,
  onEffect,
  onView,
  createEngine = createWatchEngine,
}: WatchHostOptions): WatchHost {
  let engine: WatchEngine | null = null;
  let queue: HostEvent[] = [];

  function appendFile(fileName: string, text: string): void {
    files.set(fileName, (files.get(fileName) ?? '') + text);
  }

  function executeEffect(effect: Effect): void {
    if (effect.type === 'writeFile') files.set(effect.fileName, effect.text);
    if (effect.type === 'appendFile') appendFile(effect.fileName, effect.text);
    if (effect.type === 'deleteFile') files.delete(effect.fileName);
    if (effect.type === 'readFile') {
      const { fileName } = effect;
      queue.push({ type: 'fileRead', fileName, text: files.get(fileName) ?? '' });
    }
    onEffect(effect);
  }

  function handleEvent(hostEvent: HostEvent): void {
    if (!engine) throw new Error(`Call launchApp before dispatching a ${hostEvent.type} event`);
    const event = { ...createEnvelope(), ...hostEvent };
    if (JOURNALED_EVENT_TYPES.includes(event.type)) {
      appendFile(JOURNAL_FILE_NAME, formatJsonLine(event));
    }
    const { view, effects } = engine.dispatchEvent(event);
    effects.forEach(executeEffect);
    onView(view);
  }

  function dispatchEvent(event: HostEvent): void {
    queue.push(event);
    const isDispatching = queue.length > 1;
    if (isDispatching) return;
    try {
      // The loop also visits the events that effects add to the queue.
      for (const queuedEvent of queue) handleEvent(queuedEvent);
    } finally {
      queue = [];
    }
  }

  return {
    dispatchEvent,
    launchApp(usesMetricSystem = true) {
      engine = createEngine();
      dispatchEvent({
        type: 'launched',
        fileNames: [...files.keys()],
        fileTexts: Object.fromEntries([...files].filter(([name]) => !isRunLogFileName(name))),
        usesMetricSystem,
      });
    },
  };
}
