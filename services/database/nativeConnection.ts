import { openDatabaseAsync } from 'expo-sqlite';
import { type SqlConnection } from './Database';

export async function openNativeConnection(fileName = 'pacenote.db'): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName);
  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters) {
      await database.runAsync(sql, parameters);
    },
    queryRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  };
}
