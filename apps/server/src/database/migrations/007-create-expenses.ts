import { sql, type Kysely } from 'kysely';
import { syncedColumns } from './synced-columns.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table expenses (
      ${syncedColumns},
      supplier text not null,
      date date not null,
      amount_cents bigint not null,
      gst_cents bigint not null,
      category text not null,
      notes text not null,
      job_id uuid,
      project_id uuid,
      receipt_file_id uuid,
      created_at timestamptz not null,
      foreign key (business_id, job_id) references jobs,
      foreign key (business_id, project_id) references projects
    );
    create index on expenses (business_id, version);
    create index on expenses (business_id, date);
    create index on expenses (business_id, job_id) where job_id is not null;
    create index on expenses (business_id, project_id) where project_id is not null;
  `.execute(database);
}
