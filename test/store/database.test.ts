import { createDatabase } from '@/services/database/createDatabase';
import { migrateDatabase } from '@/store/storage/migrations';
import { openMemoryConnection } from '@/test/support/openMemoryConnection';

async function createNotesDatabase() {
  const database = createDatabase(openMemoryConnection);
  await database.runTransaction((transaction) =>
    transaction.executeScript('CREATE TABLE notes (text)'),
  );
  return database;
}

function insertNote(transaction, text) {
  return transaction.runStatement('INSERT INTO notes VALUES (?)', [text]);
}

function listNotes(database) {
  return database.runTransaction((transaction) => transaction.queryRows('SELECT text FROM notes'));
}

describe('runTransaction', () => {
  it('rolls back only the failed one of two concurrent transactions', async () => {
    const database = await createNotesDatabase();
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
    const database = await createNotesDatabase();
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
    const database = await createNotesDatabase();
    const result = database.runTransaction(async (transaction) => {
      await transaction.executeScript('ROLLBACK');
      throw new Error('database or disk is full');
    });
    await expect(result).rejects.toThrow('database or disk is full');
  });
});

describe('migrateDatabase', () => {
  it('writes nothing to an up-to-date database', async () => {
    const connection = await openMemoryConnection();
    await migrateDatabase(connection);
    await connection.executeScript('PRAGMA query_only = ON');
    await expect(migrateDatabase(connection)).resolves.toBeUndefined();
  });

  it('refuses a database from a newer release', async () => {
    const connection = await openMemoryConnection();
    await connection.executeScript('PRAGMA user_version = 999');
    await expect(migrateDatabase(connection)).rejects.toThrow('found 999');
  });
});
