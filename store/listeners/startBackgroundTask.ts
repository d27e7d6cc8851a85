import { type Unsubscribe } from '@/services/Unsubscribe';
import { type AppThunk, type RootState } from '@/store/createStore';
import { createSerialTask } from './createSerialTask';
import { type ListenerContext } from './ListenerContext';
import { subscribeToSelector } from './subscribeToSelector';

interface BackgroundTask {
  thunk: AppThunk<Promise<void>>;
  /** The task runs again when one of these returns another value. */
  selectors?: ((state: RootState) => unknown)[];
  /** The task runs again on each event of these. */
  eventSources?: ((listener: () => void) => Unsubscribe)[];
  onSettled?(hasFailed: boolean): void;
}

/** Runs `thunk` now and on each return to the foreground, which also retries a failed run. */
export function startBackgroundTask(
  { store, services: { system } }: ListenerContext,
  { thunk, selectors = [], eventSources = [], onSettled }: BackgroundTask,
): Unsubscribe[] {
  async function runTask(): Promise<void> {
    try {
      await store.dispatch(thunk);
      onSettled?.(false);
    } catch (error) {
      onSettled?.(true);
      throw error;
    }
  }

  const requestRun = createSerialTask(runTask, system.logError);
  requestRun();
  return [
    system.subscribeToForeground(requestRun),
    ...selectors.map((selector) => subscribeToSelector(store, selector, requestRun)),
    ...eventSources.map((subscribeToEvent) => subscribeToEvent(requestRun)),
  ];
}
