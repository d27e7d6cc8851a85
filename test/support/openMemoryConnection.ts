import initSqlJs from 'sql.js';
import { type SqlConnection } from '@/services/database/Database';

export const sqlJs = initSqlJs();

/** Opens an empty SQLite database in memory. */
export async function openMemoryConnection(): Promise<SqlConnection> {
  const { Database } = await sqlJs;
  const database = new Database();
  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async runStatement(sql, parameters) {
      database.run(sql, parameters);
    },
    async queryRows(sql, parameters) {
      const rows = [];
      database.each(sql, parameters ?? [], (row) => rows.push(row));
      return rows;
    },
  };
}
