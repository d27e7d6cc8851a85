import { createWatchEngine } from './createWatchEngine';

const engine = createWatchEngine();

/**
 * The function that the Swift host calls. The host's own types encode the event, so it is not
 * validated again; text inside it that comes from a file or another device is.
 */
export function dispatchEvent(eventJson: string): string {
  return JSON.stringify(engine.dispatchEvent(JSON.parse(eventJson)));
}
