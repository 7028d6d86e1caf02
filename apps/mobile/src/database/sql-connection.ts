import { DomainError } from '@trade-service/domain';
import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
} from 'kysely';

/** A page of a first sync changes index pages at random. With the default 2 MB, SQLite reads and writes each several times. */
const PAGE_CACHE_KILOBYTES = 16_000;

export type SqlParameter = string | number | null;

/** One open SQLite database: expo-sqlite on the phone, `node:sqlite` in tests. */
export interface SqlConnection {
  query<Row>(sql: string, parameters: SqlParameter[]): Promise<Row[]>;
}

/** Adapts `connection` to Kysely, which runs one query or transaction on it at a time. */
export function createSqliteDialect(connection: SqlConnection): Dialect {
  const runStatement = async (sql: string): Promise<void> =>
    void (await connection.query(sql, []).catch(translateError));
  const kyselyConnection: DatabaseConnection = {
    executeQuery: async <Row>({ sql, parameters }: CompiledQuery) => ({
      rows: await connection.query<Row>(sql, parameters as SqlParameter[]).catch(translateError),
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
      async init() {
        await runStatement('pragma journal_mode = wal');
        await runStatement(`pragma cache_size = -${PAGE_CACHE_KILOBYTES}`);
      },
      acquireConnection: () => Promise.resolve(kyselyConnection),
      releaseConnection: () => Promise.resolve(),
      beginTransaction: () => runStatement('begin immediate'),
      commitTransaction: () => runStatement('commit'),
      rollbackTransaction: () => runStatement('rollback').catch(ignoreAutomaticRollback),
      destroy: () => Promise.resolve(),
    }),
  };
}

// expo-sqlite reports SQLite's result code only as text.
function translateError(error: unknown): never {
  if (!String(error).includes('database or disk is full')) throw error;
  throw new DomainError('storage_full', 'SQLite returned SQLITE_FULL', { cause: error });
}

/** SQLite rolls back by itself on a full disk or an I/O error, and the caller needs that error rather than this one. */
function ignoreAutomaticRollback(error: unknown): void {
  if (!String(error).includes('no transaction is active')) throw error;
}
