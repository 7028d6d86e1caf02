import { sql, type Kysely } from 'kysely';
import { syncedColumns } from './synced-columns.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table extra_items (
      ${syncedColumns},
      job_id uuid not null,
      visit_id uuid not null,
      item jsonb not null,
      tax_mode text not null,
      invoice_id uuid,
      created_at timestamptz not null,
      foreign key (business_id, job_id) references jobs,
      foreign key (business_id, visit_id) references visits,
      foreign key (business_id, invoice_id) references invoices
    );
    create index on extra_items (business_id, version);
    create index on extra_items (business_id, job_id);
    create index on extra_items (business_id, visit_id);
    create index on extra_items (business_id, invoice_id);

    alter table invoices add extra_item_ids jsonb not null default '[]';
  `.execute(database);
}
