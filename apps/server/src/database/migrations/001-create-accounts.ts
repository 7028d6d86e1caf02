import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      provider text not null,
      subject text not null,
      email text,
      unique (provider, subject)
    );

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table sign_in_nonces (
      nonce text primary key,
      expires_at timestamptz not null
    );
    create index on sign_in_nonces (expires_at);

    create table businesses (
      id uuid primary key,
      -- Gives this table the key of every other synced table.
      business_id uuid not null unique generated always as (id) stored,
      version bigint not null default 1,
      owner_uid uuid not null unique references users on delete cascade,
      change_counter bigint not null default 1,
      epoch uuid not null default gen_random_uuid(),
      name text not null,
      abn text not null,
      gst_registered boolean not null,
      default_gst_code text not null,
      logo_file_id uuid,
      email text not null,
      phone text not null,
      invoice_prefix text not null,
      timezone text not null,
      address text not null,
      licence text not null,
      bank_account jsonb,
      pay_id text not null,
      payment_terms_days integer not null,
      default_tax_mode text not null,
      call_out_tax_mode text not null,
      gst_basis text not null,
      next_invoice_no integer not null,
      next_quote_no integer not null,
      is_getting_started_hidden boolean not null default false,
      subscription_state text not null,
      trial_ends_at timestamptz not null
    );

    create table tombstones (
      business_id uuid not null references businesses on delete cascade,
      table_name text not null,
      id uuid not null,
      version bigint not null,
      primary key (business_id, table_name, id)
    );
    create index on tombstones (business_id, version);

    create table mutation_results (
      business_id uuid not null references businesses on delete cascade,
      id uuid not null,
      rejection jsonb,
      primary key (business_id, id)
    );
  `.execute(database);
}
