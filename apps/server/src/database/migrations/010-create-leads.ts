import { sql, type Kysely } from 'kysely';
import { syncedColumns } from './synced-columns.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table leads (
      ${syncedColumns},
      name text not null,
      phone text,
      email text,
      address text not null,
      message text not null,
      source text not null,
      status text not null,
      client_id uuid,
      created_at timestamptz not null,
      foreign key (business_id, client_id) references clients
    );
    create index on leads (business_id, version);
    create index on leads (business_id, client_id) where client_id is not null;

    alter table quotes add lead_id uuid, add foreign key (business_id, lead_id) references leads;
    create index on quotes (business_id, lead_id) where lead_id is not null;

    alter table jobs add lead_id uuid, add foreign key (business_id, lead_id) references leads;
    create index on jobs (business_id, lead_id) where lead_id is not null;
  `.execute(database);
}
