import { type AppThunk } from '@/store/createStore';
import { writeDeviceState } from '@/store/device/deviceStorage';

/** Stores the revision of the training data that the watch has. Rejects on a storage error. */
export function saveWatchRevision(watchRevision: string | null): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    if (watchRevision === getState().device.watchRevision) return;
    await database.runTransaction((transaction) =>
      dispatch(writeDeviceState(transaction, { watchRevision })),
    );
  };
}
