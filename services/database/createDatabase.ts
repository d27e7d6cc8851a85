import { Mutex } from 'async-mutex';
import noop from 'lodash/noop';
import { withTimeout } from '@/services/withTimeout';
import { type Database, type SqlConnection, type Transaction } from './Database';

async function runAtomically<Result>(
  connection: SqlConnection,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const commitCallbacks: (() => void)[] = [];
  let result: Result;
  // BEGIN fails while an earlier transaction, whose ROLLBACK failed, is still open.
  await connection.executeScript('BEGIN').catch(() => connection.executeScript('ROLLBACK; BEGIN'));
  try {
    result = await work({
      ...connection,
      afterCommit: (callback) => commitCallbacks.push(callback),
    });
    await connection.executeScript('COMMIT');
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as on a full disk. `error` is the cause.
    await connection.executeScript('ROLLBACK').catch(noop);
    throw error;
  }
  commitCallbacks.forEach((callback) => callback());
  return result;
}

/** Opens the connection on first use. After a failure, the next transaction tries again. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const mutex = new Mutex();
  let connection: SqlConnection | undefined;

  return {
    runTransaction(work) {
      let isCallerWaiting = true;
      // A timeout does not release the mutex: a late statement would join the next transaction.
      const queuedResult = mutex.runExclusive(async () => {
        connection ??= await openConnection();
        return runAtomically(connection, async (transaction) => {
          const result = await work(transaction);
          if (!isCallerWaiting)
            throw new Error('The transaction exceeded its timeout before COMMIT');
          return result;
        });
      });
      return withTimeout(queuedResult).finally(() => {
        isCallerWaiting = false;
      });
    },
  };
}
