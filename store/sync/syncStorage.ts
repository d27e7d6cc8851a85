import { type Transaction } from '@/services/database/Database';
import { type AppThunk } from '@/store/createStore';
import { readDocument, writeDocument } from '@/store/storage/documents';
import { storedSyncStateSchema, syncStateLoaded } from './syncSlice';

const SYNC_STATE_DOCUMENT = { key: 'sync', schema: storedSyncStateSchema };

export function loadSyncState(transaction: Transaction): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const syncState = await readDocument(transaction, SYNC_STATE_DOCUMENT);
    if (syncState) dispatch(syncStateLoaded(syncState));
  };
}

/** The state changes before it is stored, so that an account change stops a sync in progress. */
export function saveSyncState(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { database }) =>
    database.runTransaction((transaction) =>
      writeDocument(transaction, SYNC_STATE_DOCUMENT, getState().sync),
    );
}
