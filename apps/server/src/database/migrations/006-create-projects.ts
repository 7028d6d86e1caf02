import { sql, type Kysely } from 'kysely';
import { syncedColumns } from './synced-columns.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table projects (
      ${syncedColumns},
      client_id uuid not null,
      name text not null,
      milestones jsonb not null,
      created_at timestamptz not null,
      foreign key (business_id, client_id) references clients
    );
    create index on projects (business_id, version);
    create index on projects (business_id, client_id);

    alter table jobs add project_id uuid, add foreign key (business_id, project_id) references projects;
    create index on jobs (business_id, project_id) where project_id is not null;
  `.execute(database);
}
