import { migrateDatabase } from '@/store/storage/migrations';
import { openMemoryConnection } from '@/test/support/openMemoryConnection';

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
