import { sql, type Kysely } from 'kysely';
import { syncedColumns } from './synced-columns.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table businesses
      add next_adjustment_note_no integer not null default 1,
      add has_automatic_reminders boolean not null default false,
      add card_payment_status text not null default 'disconnected';

    alter table clients add bounced_email text;
    alter table quotes add declined_at timestamptz;
    alter table payments add external_ref text;
    create index on deliveries (business_id, document_id);

    alter table invoices
      add visit_ids jsonb not null default '[]',
      add stage text,
      add deductions jsonb not null default '[]',
      add adjusted_cents bigint not null default 0,
      add should_add_payment_link boolean not null default true,
      add payment_link_url text,
      add voided_at timestamptz;
    create index on invoices (business_id, due_date) where status in ('sent', 'partially_paid');

    create table adjustment_notes (
      ${syncedColumns},
      invoice_id uuid not null,
      number text not null,
      reason text not null,
      portions jsonb not null,
      issue_date date not null,
      created_at timestamptz not null,
      unique (business_id, number),
      foreign key (business_id, invoice_id) references invoices
    );
    create index on adjustment_notes (business_id, version);
    create index on adjustment_notes (business_id, invoice_id);

    create table saved_items (
      ${syncedColumns},
      description text not null,
      kind text not null,
      unit_price_cents bigint not null,
      gst_code text not null,
      unit_cost_cents bigint,
      tax_mode text not null,
      use_count integer not null,
      created_at timestamptz not null
    );
    create index on saved_items (business_id, version);

    create table stripe_connections (
      business_id uuid primary key references businesses on delete cascade,
      idempotency_key uuid not null default gen_random_uuid(),
      account_id text unique,
      onboarding_token text not null unique,
      onboarding_expires_at timestamptz not null
    );

    create table checkouts (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses on delete cascade,
      invoice_id uuid not null,
      account_id text not null,
      amount_cents bigint not null,
      session_id text unique,
      is_open boolean not null default true,
      foreign key (business_id, invoice_id) references invoices on delete cascade
    );
    create index on checkouts (business_id, invoice_id);
  `.execute(database);
}
