import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table unused_files (
      business_id uuid not null references businesses on delete cascade,
      file_id uuid not null,
      unused_since timestamptz not null,
      primary key (business_id, file_id)
    );
  `.execute(database);
}
