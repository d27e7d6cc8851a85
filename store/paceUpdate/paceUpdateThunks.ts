import * as z from 'zod/mini';
import {
  getProposedTime,
  type PaceUpdate,
  paceUpdateSchema,
  shouldOfferUpdate,
  shouldReplaceUpdate,
} from '@/core/pace/paceUpdate';
import { type Transaction } from '@/services/database/Database';
import { type AppThunk } from '@/store/createStore';
import { commitTransaction } from '@/store/storage/commitTransaction';
import { readDocument, writeDocument } from '@/store/storage/documents';
import { createPaceProfileEdit } from '@/store/training/createPaceProfileEdit';
import { selectFiveKSeconds } from '@/store/training/trainingSlice';
import { writeTrainingEdit } from '@/store/training/trainingStorage';
import { paceUpdateChanged, selectPendingPaceUpdate } from './paceUpdateSlice';

const PACE_UPDATE_DOCUMENT = { key: 'paceUpdate', schema: z.nullable(paceUpdateSchema) };

export function loadPaceUpdate(transaction: Transaction): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(paceUpdateChanged(await readDocument(transaction, PACE_UPDATE_DOCUMENT)));
  };
}

function writePaceUpdate(
  transaction: Transaction,
  update: PaceUpdate | null,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await writeDocument(transaction, PACE_UPDATE_DOCUMENT, update);
    transaction.afterCommit(() => dispatch(paceUpdateChanged(update)));
  };
}

/** Makes `candidate` the pending update if it should be offered and outranks the pending one. */
export function proposePaceUpdate(
  transaction: Transaction,
  candidate: PaceUpdate,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!shouldOfferUpdate(candidate, selectFiveKSeconds(getState()))) return;
    if (!shouldReplaceUpdate(selectPendingPaceUpdate(getState()), candidate)) return;
    await dispatch(writePaceUpdate(transaction, candidate));
  };
}

export function acceptPaceUpdate(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, services) =>
    dispatch(
      commitTransaction(async (transaction) => {
        const update = selectPendingPaceUpdate(getState());
        if (update === null) return;
        const edit = createPaceProfileEdit(getProposedTime(update), services);
        await dispatch(writePaceUpdate(transaction, null));
        await dispatch(writeTrainingEdit(transaction, edit));
        transaction.afterCommit(() => services.haptics.playHaptic('success'));
      }),
    );
}

export function declinePaceUpdate(): AppThunk<Promise<boolean>> {
  return (dispatch) =>
    dispatch(commitTransaction((transaction) => dispatch(writePaceUpdate(transaction, null))));
}
