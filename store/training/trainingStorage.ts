import { recordEdits } from '@/core/sync/recordEdits';
import { type TrainingData, trainingDataSchema } from '@/core/sync/trainingData';
import { type Transaction } from '@/services/database/Database';
import { type AppThunk } from '@/store/createStore';
import { writeDeviceState } from '@/store/device/deviceStorage';
import { commitTransaction } from '@/store/storage/commitTransaction';
import { readDocument, writeDocument } from '@/store/storage/documents';
import { selectTraining, trainingChanged } from './trainingSlice';

const TRAINING_DOCUMENT = { key: 'training', schema: trainingDataSchema };

/** Returns the edited data, or its argument to change nothing. */
export type TrainingEdit = (training: TrainingData) => TrainingData;

export function loadTraining(transaction: Transaction): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const training = await readDocument(transaction, TRAINING_DOCUMENT);
    if (training) dispatch(trainingChanged(training));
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
