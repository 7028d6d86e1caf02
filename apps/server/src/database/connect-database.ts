import { CamelCasePlugin, CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from './database-schema.ts';

// A process that freezes, or whose machine leaves the network, closes no socket and would keep its row locks.
// The longest pause in a transaction is a Xero token refresh, which times out after 30 seconds.
const setIdleTransactionTimeout = CompiledQuery.raw("set idle_in_transaction_session_timeout = '60s'");

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  // Rows use the domain's representation: dates and instants as ISO text, and integers as numbers.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, (text) => text);
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    types,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
  });
  // Without listeners, a dropped connection ends the process. The pool reports idle ones; a client, those in use.
  const logError = (error: Error): void => logger.warn({ err: error }, 'Database connection failed');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));

  return new Kysely({
    dialect: new PostgresDialect({
      pool,
      onCreateConnection: async (connection) => void (await connection.executeQuery(setIdleTransactionTimeout)),
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
