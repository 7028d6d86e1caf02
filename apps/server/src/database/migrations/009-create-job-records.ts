import { sql, type Kysely } from 'kysely';
import { syncedColumns } from './synced-columns.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table job_notes (
      ${syncedColumns},
      job_id uuid not null,
      text text not null,
      created_at timestamptz not null,
      foreign key (business_id, job_id) references jobs
    );
    create index on job_notes (business_id, version);
    create index on job_notes (business_id, job_id);

    create table job_photos (
      ${syncedColumns},
      job_id uuid not null,
      file_id uuid not null,
      created_at timestamptz not null,
      foreign key (business_id, job_id) references jobs
    );
    create index on job_photos (business_id, version);
    create index on job_photos (business_id, job_id);
  `.execute(database);
}
