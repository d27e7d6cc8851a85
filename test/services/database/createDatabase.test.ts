import { createDatabase } from '@/services/database/createDatabase';
import { injectFault } from '@/test/support/injectFault';
import { openMemoryConnection } from '@/test/support/openMemoryConnection';
import { elapseTimeouts } from '@/test/support/phoneEvents';

async function createNotesDatabase() {
  const connection = await openMemoryConnection();
  await connection.executeScript('CREATE TABLE notes (text)');
  return { connection, database: createDatabase(async () => connection) };
}

function insertNote(transaction, text) {
  return transaction.runStatement('INSERT INTO notes VALUES (?)', [text]);
}

function listNotes(database) {
  return database.runTransaction((transaction) => transaction.queryRows('SELECT text FROM notes'));
}

describe('runTransaction', () => {
  it('rolls back only the failed one of two concurrent transactions', async () => {
    const { database } = await createNotesDatabase();
    await Promise.allSettled([
      database.runTransaction(async (transaction) => {
        await insertNote(transaction, 'rolled back');
        throw new Error('failure');
      }),
      database.runTransaction((transaction) => insertNote(transaction, 'committed')),
    ]);
    expect(await listNotes(database)).toEqual([{ text: 'committed' }]);
  });

  it('skips the commit callbacks of a failed transaction', async () => {
    const { database } = await createNotesDatabase();
    const callback = jest.fn();
    await Promise.allSettled([
      database.runTransaction(async (transaction) => {
        transaction.afterCommit(callback);
        throw new Error('failure');
      }),
    ]);
    expect(callback).not.toHaveBeenCalled();
  });

  it('reports the original error when SQLite has already rolled back', async () => {
    const { database } = await createNotesDatabase();
    const result = database.runTransaction(async (transaction) => {
      await transaction.executeScript('ROLLBACK');
      throw new Error('database or disk is full');
    });
    await expect(result).rejects.toThrow('database or disk is full');
  });

  it('commits the next transaction after a ROLLBACK that failed', async () => {
    const { connection, database } = await createNotesDatabase();
    await Promise.allSettled([
      database.runTransaction(async (transaction) => {
        await insertNote(transaction, 'rolled back');
        jest.spyOn(connection, 'executeScript').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
        throw new Error('failure');
      }),
      database.runTransaction((transaction) => insertNote(transaction, 'committed')),
    ]);
    expect(await listNotes(database)).toEqual([{ text: 'committed' }]);
  });
});

describe('a hung statement', () => {
  async function timeOutTwoTransactions() {
    const { connection, database } = await createNotesDatabase();
    const fault = injectFault(connection, 'runStatement', 'hangs');
    const results = Promise.allSettled(
      ['hung', 'queued'].map((text) =>
        database.runTransaction((transaction) => insertNote(transaction, text)),
      ),
    );
    await elapseTimeouts();
    return { database, fault, results: await results };
  }

  it('rejects its transaction and the queued one', async () => {
    const { results } = await timeOutTwoTransactions();
    expect(results).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
  });

  it('commits neither when it finishes after the timeout', async () => {
    const { database, fault } = await timeOutTwoTransactions();
    fault.restoreMethod();
    fault.resumeHungCalls();
    expect(await listNotes(database)).toEqual([]);
  });
});
