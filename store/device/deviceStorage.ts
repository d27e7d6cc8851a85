import { type Transaction } from '@/services/database/Database';
import { type AppThunk } from '@/store/createStore';
import { commitTransaction } from '@/store/storage/commitTransaction';
import { readDocument, writeDocument } from '@/store/storage/documents';
import {
  deviceSlice,
  type DeviceState,
  deviceStateChanged,
  deviceStateSchema,
} from './deviceSlice';

const DEVICE_DOCUMENT = { key: 'device', schema: deviceStateSchema };

async function readDeviceState(transaction: Transaction): Promise<DeviceState> {
  return (await readDocument(transaction, DEVICE_DOCUMENT)) ?? deviceSlice.getInitialState();
}

export function loadDeviceState(transaction: Transaction): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(deviceStateChanged(await readDeviceState(transaction)));
  };
}

/** Applies `changes` as one part of `transaction`. */
export function writeDeviceState(
  transaction: Transaction,
  changes: Partial<DeviceState>,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const deviceState = { ...(await readDeviceState(transaction)), ...changes };
    await writeDocument(transaction, DEVICE_DOCUMENT, deviceState);
    transaction.afterCommit(() => dispatch(deviceStateChanged(deviceState)));
  };
}

/** Applies `changes` in a transaction of their own. */
export function commitDeviceState(changes: Partial<DeviceState>): AppThunk<Promise<boolean>> {
  return (dispatch) =>
    dispatch(commitTransaction((transaction) => dispatch(writeDeviceState(transaction, changes))));
}
