import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const databaseUrl = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/trade_service_dev';

export async function createDatabaseIfMissing(url: string): Promise<void> {
  const name = getDatabaseName(url);
  const { rowCount } = await queryServer('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) await queryServer(`create database ${pg.escapeIdentifier(name)}`);
}

export async function dropDatabase(url: string): Promise<void> {
  await queryServer(`drop database if exists ${pg.escapeIdentifier(getDatabaseName(url))} with (force)`);
}

/** Creates an empty database with a random name on the server of `DATABASE_URL`, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const url = replaceDatabaseName(`trade_service_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(url);
  return url;
}

/** Ends the process with one sentence if PostgreSQL cannot be reached. */
export async function exitUnlessPostgresIsReachable(): Promise<void> {
  try {
    await queryServer('select 1');
  } catch (error) {
    const reason = error instanceof AggregateError ? 'connection refused' : String(error);
    console.error(
      `PostgreSQL at ${new URL(databaseUrl).host} can't be reached (${reason}): start it, or set DATABASE_URL.`,
    );
    process.exit(1);
  }
}

async function queryServer(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: replaceDatabaseName('postgres'), connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

function getDatabaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

function replaceDatabaseName(name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: name }).href;
}
