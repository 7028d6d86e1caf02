import { sql, type Kysely } from 'kysely';
import { syncedColumns } from './synced-columns.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table locations add coordinates jsonb;

    alter table jobs
      add billing text not null default 'per_visit',
      add schedule_type text not null default 'oneoff',
      add rrule text,
      add dates jsonb not null default '[]';
    create index on jobs (business_id) where schedule_type = 'recurring' and status in ('scheduled', 'in_progress');

    alter table visits
      add occurrence_date date,
      add is_exception boolean not null default false,
      add booking_status text not null default 'unconfirmed',
      add requested_time timestamptz,
      add has_skip_reminder boolean not null default false,
      add public_token text unique,
      add invoice_id uuid,
      add frozen_pricing jsonb,
      add foreign key (business_id, invoice_id) references invoices,
      add unique (business_id, job_id, occurrence_date);
    create index on visits (business_id, invoice_id);
    create index on visits (business_id) where state = 'on_way';

    alter table deliveries add purpose text not null default 'document';

    create table notifications (
      ${syncedColumns},
      kind text not null,
      title text not null,
      body text not null,
      target_table text not null,
      target_id uuid not null,
      is_read boolean not null,
      created_at timestamptz not null
    );
    create index on notifications (business_id, version);

    -- A token belongs to a session, so that signing out stops the pushes.
    create table push_tokens (
      token text primary key,
      session_token_hash text not null references sessions on delete cascade
    );
    create index on push_tokens (session_token_hash);

    -- Not synced: a position changes every 30 seconds, and no phone reads it.
    create table tracking_sessions (
      business_id uuid not null references businesses on delete cascade,
      id uuid not null,
      visit_id uuid not null,
      token text not null unique,
      expires_at timestamptz not null,
      is_ended boolean not null default false,
      position jsonb,
      primary key (business_id, id),
      foreign key (business_id, visit_id) references visits on delete cascade
    );
    create index on tracking_sessions (business_id, visit_id);
    create index on tracking_sessions (business_id) where not is_ended;
  `.execute(database);
}
