import { readdirSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { execa } from 'execa';
import pg from 'pg';

/** The fake sign-in's name for the owner of the business in every fixture. */
export const FIXTURE_ACCOUNT_NAME = 'upgrade';

const fixturesDirectory = join(import.meta.dirname, 'fixtures');
const SERVER_FILE_NAME = 'server.sql.gz';
const PHONE_FILE_NAME = 'phone.db.gz';

/** Returns the app versions that have a fixture. */
export function listFixtureVersions(): string[] {
  return readdirSync(fixturesDirectory);
}

export async function saveServerDatabase(version: string, databaseUrl: string): Promise<void> {
  const { stdout } = await execa('pg_dump', ['--rows-per-insert=100', '--no-owner', '--no-privileges', databaseUrl]);
  // Only psql understands these commands, and only the dump's own PostgreSQL version is sure to know its settings.
  await writeFixture(version, SERVER_FILE_NAME, stdout.replace(/^(\\(un)?restrict|SET \w+_timeout) .*$/gm, ''));
}

export async function restoreServerDatabase(version: string, databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query((await readFixture(version, SERVER_FILE_NAME)).toString());
  } finally {
    await client.end();
  }
}

export async function savePhoneDatabase(version: string, path: string): Promise<void> {
  await writeFixture(version, PHONE_FILE_NAME, await readFile(path));
}

export async function restorePhoneDatabase(version: string, path: string): Promise<void> {
  await writeFile(path, await readFixture(version, PHONE_FILE_NAME));
}

async function writeFixture(version: string, fileName: string, content: string | Buffer): Promise<void> {
  await mkdir(join(fixturesDirectory, version), { recursive: true });
  await writeFile(join(fixturesDirectory, version, fileName), gzipSync(content, { level: 9 }));
}

async function readFixture(version: string, fileName: string): Promise<Buffer> {
  return gunzipSync(await readFile(join(fixturesDirectory, version, fileName)));
}
