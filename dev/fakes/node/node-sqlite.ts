import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import type { SqlConnection, SqlParameter } from '../../../apps/mobile/src/database/sql-connection.ts';

/** Returns an `openDatabase` whose in-memory databases outlive a restart of the app, as files do. With `directory`, they are files. */
export function createSqliteOpener(directory?: string): (name: string) => Promise<SqlConnection> {
  const databases = new Map<string, DatabaseSync>();
  return (name) => {
    const database = databases.get(name) ?? new DatabaseSync(directory ? join(directory, name) : ':memory:');
    databases.set(name, database);
    return Promise.resolve({
      query: <Row>(sql: string, parameters: SqlParameter[]) =>
        Promise.resolve().then(() =>
          database
            .prepare(sql)
            .all(...parameters)
            .map((row) => ({ ...row }) as Row),
        ),
    });
  };
}
