import { recordEdits } from '@/core/sync/recordEdits';
import { type TrainingData, trainingDataSchema } from '@/core/sync/trainingData';
import { getText } from '@/i18n';
import { type Transaction } from '@/services/database/Database';
import { type AppThunk } from '@/store/createStore';
import { writeDeviceState } from '@/store/device/deviceStorage';
import { commitTransaction } from '@/store/storage/commitTransaction';
import { readDocument, writeDocument } from '@/store/storage/documents';
import { toastShown } from '@/store/toast/toastSlice';
import { selectTraining, trainingChanged } from './trainingSlice';

const TRAINING_DOCUMENT = { key: 'training', schema: trainingDataSchema };

/** Returns the edited data, or its argument to change nothing. */
export type TrainingEdit = (training: TrainingData) => TrainingData;

/** The document and its revision are written together, so one without the other means damage. */
export function loadTraining(transaction: Transaction): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const training = await readDocument(transaction, TRAINING_DOCUMENT);
    const hasRevision = getState().device.trainingRevision !== null;
    if (training) {
      dispatch(trainingChanged(training));
      if (!hasRevision) await dispatch(writeTraining(transaction, training));
    } else if (hasRevision) {
      // As on a fresh install, iCloud restores the data, and neither it nor the watch is overwritten.
      await dispatch(writeDeviceState(transaction, { trainingRevision: null }));
      dispatch(toastShown(getText('startup.damagedPlan')));
    }
  };
}

/** Stores `training` with the edit times that it has. */
export function writeTraining(
  transaction: Transaction,
  training: TrainingData,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { system }) => {
    await writeDocument(transaction, TRAINING_DOCUMENT, training);
    await dispatch(writeDeviceState(transaction, { trainingRevision: system.createId() }));
    transaction.afterCommit(() => dispatch(trainingChanged(training)));
  };
}

/** Applies the runner's `edit` to the committed data. A transaction can hold one such edit. */
export function writeTrainingEdit(
  transaction: Transaction,
  edit: TrainingEdit,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const previous = selectTraining(getState());
    const next = edit(previous);
    if (next === previous) return;
    await dispatch(writeTraining(transaction, recordEdits(previous, next, clock.getNow())));
  };
}

/** Applies the runner's `edit` in a transaction of its own. */
export function commitTrainingEdit(edit: TrainingEdit): AppThunk<Promise<boolean>> {
  return (dispatch) =>
    dispatch(commitTransaction((transaction) => dispatch(writeTrainingEdit(transaction, edit))));
}
