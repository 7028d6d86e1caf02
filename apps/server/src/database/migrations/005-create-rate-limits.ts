import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Unlogged: losing the counts in a crash costs less than writing each one to the log.
    create unlogged table rate_limits (
      key text primary key,
      request_count integer not null,
      expires_at timestamptz not null
    );
  `.execute(database);
}
