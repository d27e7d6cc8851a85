import { Mutex } from 'async-mutex';
import noop from 'lodash/noop';
import { type Database, type SqlConnection } from './Database';

async function runAtomically<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN');
  try {
    const result = await work();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as on a full disk. `error` is the cause.
    await connection.executeScript('ROLLBACK').catch(noop);
    throw error;
  }
}

/** Opens the connection on first use. After a failure, the next transaction tries again. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const mutex = new Mutex();
  let connection: SqlConnection | undefined;

  return {
    runTransaction: (work) =>
      mutex.runExclusive(async () => {
        connection ??= await openConnection();
        const commitCallbacks: (() => void)[] = [];
        const transaction = {
          ...connection,
          afterCommit: (callback: () => void): number => commitCallbacks.push(callback),
        };
        const result = await runAtomically(connection, () => work(transaction));
        commitCallbacks.forEach((callback) => callback());
        return result;
      }),
  };
}
