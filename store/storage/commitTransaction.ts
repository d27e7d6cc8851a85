import { type Transaction } from '@/services/database/Database';
import { type AppThunk } from '@/store/createStore';
import { attemptAction } from '@/store/toast/attemptAction';

/** Runs `work` as one transaction and returns whether it committed. A failure is shown. */
export function commitTransaction(
  work: (transaction: Transaction) => Promise<void>,
): AppThunk<Promise<boolean>> {
  return attemptAction(({ database }) => database.runTransaction(work), 'common.saveFailed');
}
