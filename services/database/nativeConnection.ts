import { openDatabaseAsync } from 'expo-sqlite';
import { type SqlConnection } from './Database';

export async function openNativeConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('pacenote.db');
  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters) {
      await database.runAsync(sql, parameters);
    },
    queryRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  };
}
