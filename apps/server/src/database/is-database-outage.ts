import pg from 'pg';

/** SQLSTATE prefixes: connection exception, read-only server, full disk or memory, shutdown, and I/O error. */
const OUTAGE_CODE_PREFIXES = ['08', '25006', '53', '57P', '58'];

/** Whether `error` reports the state of PostgreSQL, so that any other write would have failed too. */
export function isDatabaseOutage(error: unknown): boolean {
  return error instanceof pg.DatabaseError && OUTAGE_CODE_PREFIXES.some((prefix) => error.code?.startsWith(prefix));
}
