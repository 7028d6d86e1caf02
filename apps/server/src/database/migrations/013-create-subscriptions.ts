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

    -- Without an index on each foreign key, deleting a business takes time quadratic in its row count.
    create index on quotes (business_id, location_id);
    create index on jobs (business_id, location_id);
    create index on invoices (business_id, location_id);
    create index on quotes (business_id, job_id) where job_id is not null;
    create index on jobs (business_id, quote_id) where quote_id is not null;
    create index on payments (business_id, reversed_payment_id) where reversed_payment_id is not null;
  `.execute(database);
}
