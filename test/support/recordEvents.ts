import { createWatchEngine } from '@/core/watch/createWatchEngine';

/** Returns an engine factory that adds the JSON of each dispatched event to `eventTexts`. */
export function recordEvents(eventTexts: string[]) {
  return function createRecordingEngine() {
    const engine = createWatchEngine();
    return {
      dispatchEvent(event) {
        eventTexts.push(JSON.stringify(event));
        return engine.dispatchEvent(event);
      },
    };
  };
}
