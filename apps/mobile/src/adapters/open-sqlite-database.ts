import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../database/sql-connection.ts';

export async function openSqliteDatabase(name: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name);
  return { query: (sql, parameters) => database.getAllAsync(sql, parameters) };
}
