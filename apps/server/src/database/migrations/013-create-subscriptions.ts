import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table businesses
      add subscription_ends_at timestamptz,
      add subscription_renews_at timestamptz,
      add is_subscription_past_due boolean not null default false;

    create table billing_customers (
      business_id uuid primary key references businesses on delete cascade,
      customer_id text not null unique,
      started_read_number bigint not null default 0,
      applied_read_number bigint not null default 0
    );

    alter table users add apple_token_ciphertext text;

    -- No foreign keys: these rows outlive the account.
    create table account_cleanups (
      id uuid primary key default gen_random_uuid(),
      kind text not null,
      reference text not null
    );

    create table deleted_sessions (token_hash text primary key);
  `.execute(database);
}
