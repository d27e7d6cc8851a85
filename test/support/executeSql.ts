export function executeSql({ database }, sql: string) {
  return database.runTransaction((transaction) => transaction.executeScript(sql));
}
