import { type AppThunk } from '@/store/createStore';

/** Returns whether `action` succeeded for all of `runIds`. One failure does not stop the rest. */
export function attemptEachRun(
  runIds: string[],
  action: (runId: string, index: number) => Promise<void>,
): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { system }) => {
    let hasSucceeded = true;
    for (const [index, runId] of runIds.entries()) {
      try {
        await action(runId, index);
      } catch (error) {
        system.logError(error);
        hasSucceeded = false;
      }
    }
    return hasSucceeded;
  };
}
