import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
} from 'kysely';

export type SqlParameter = string | number | null;

/** One open SQLite database: expo-sqlite on the phone, `node:sqlite` in tests. */
export interface SqlConnection {
  query<Row>(sql: string, parameters: SqlParameter[]): Promise<Row[]>;
}

/** Adapts `connection` to Kysely, which runs one query or transaction on it at a time. */
export function createSqliteDialect(connection: SqlConnection): Dialect {
  const runStatement = async (sql: string): Promise<void> => void (await connection.query(sql, []));
  const kyselyConnection: DatabaseConnection = {
    executeQuery: async <Row>({ sql, parameters }: CompiledQuery) => ({
      rows: await connection.query<Row>(sql, parameters as SqlParameter[]),
    }),
    streamQuery() {
      throw new Error('SqlConnection does not support streaming');
    },
  };

  return {
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createDriver: () => ({
      init: () => runStatement('pragma journal_mode = wal'),
      acquireConnection: () => Promise.resolve(kyselyConnection),
      releaseConnection: () => Promise.resolve(),
      beginTransaction: () => runStatement('begin immediate'),
      commitTransaction: () => runStatement('commit'),
      rollbackTransaction: () => runStatement('rollback'),
      destroy: () => Promise.resolve(),
    }),
  };
}
