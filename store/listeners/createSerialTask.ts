import { Mutex } from 'async-mutex';

/**
 * Returns a function that requests a run of `task`. Runs never overlap, and all requests made
 * during one run share the next.
 */
export function createSerialTask(
  task: () => Promise<unknown>,
  onError: (error: unknown) => void,
): () => void {
  const mutex = new Mutex();
  let isQueued = false;
  return () => {
    if (isQueued) return;
    isQueued = true;
    mutex
      .runExclusive(() => {
        isQueued = false;
        return task();
      })
      .catch(onError);
  };
}
