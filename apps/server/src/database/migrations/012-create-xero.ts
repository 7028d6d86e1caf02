import { sql, type Kysely } from 'kysely';
import { syncedColumns } from './synced-columns.ts';

const organisationColumns = sql`
  business_id uuid not null references businesses on delete cascade,
  organisation_id text not null
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table xero_connections (
      ${syncedColumns},
      status text not null,
      organisation jsonb,
      settings jsonb,
      last_synced_at timestamptz,
      waiting_counts jsonb not null,
      delay jsonb,
      log jsonb not null
    );

    create table xero_problems (
      ${syncedColumns},
      record_kind text not null,
      record_id uuid not null,
      record_name text not null,
      cause jsonb not null,
      is_dismissed boolean not null,
      created_at timestamptz not null
    );
    create index on xero_problems (business_id, version);
    create index on xero_problems (business_id, record_id);

    create table xero_authorizations (
      business_id uuid primary key references businesses on delete cascade,
      state_hash text not null unique,
      expires_at timestamptz not null
    );

    create table xero_tokens (
      business_id uuid primary key references businesses on delete cascade,
      encrypted_access_token text not null,
      encrypted_refresh_token text not null,
      access_expires_at timestamptz not null,
      refreshed_at timestamptz not null
    );

    create table xero_sync_states (
      ${organisationColumns},
      settings jsonb not null,
      scanned_version bigint not null default 0,
      polled_at timestamptz,
      started_at timestamptz not null,
      next_sync_at timestamptz not null,
      failure_count integer not null default 0,
      idempotency_seed uuid not null default gen_random_uuid(),
      lease_id uuid,
      lease_expires_at timestamptz,
      primary key (business_id, organisation_id)
    );

    create table xero_pending_records (
      ${organisationColumns},
      record_kind text not null,
      record_id uuid not null,
      sequence bigint generated always as identity,
      primary key (business_id, organisation_id, record_kind, record_id)
    );
    create index on xero_pending_records (business_id, organisation_id, record_kind, sequence);

    create table xero_links (
      ${organisationColumns},
      kind text not null,
      record_id uuid not null,
      xero_id text not null,
      snapshot jsonb,
      primary key (business_id, organisation_id, kind, record_id)
    );
    -- With the primary key's prefix, a first sync's lookups by record_id would scan this index until the table is analysed.
    create index on xero_links (xero_id);
  `.execute(database);
}
