import { sql, type Kysely } from 'kysely';
import { syncedColumns } from './synced-columns.ts';

const documentColumns = sql`
  client_id uuid not null,
  location_id uuid,
  title text not null,
  items jsonb not null,
  tax_mode text not null,
  notes text not null,
  status text not null,
  created_at timestamptz not null,
  foreign key (business_id, client_id) references clients,
  foreign key (business_id, location_id) references locations
`;

// Without an index on each foreign key, deleting a business takes time quadratic in its row count.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table clients (
      ${syncedColumns},
      name text not null,
      email text,
      phone text,
      notes text not null,
      is_archived boolean not null,
      created_at timestamptz not null
    );
    create index on clients (business_id, version);

    create table locations (
      ${syncedColumns},
      client_id uuid not null,
      label text not null,
      address text not null,
      access_notes text not null,
      is_archived boolean not null,
      created_at timestamptz not null,
      foreign key (business_id, client_id) references clients
    );
    create index on locations (business_id, version);
    create index on locations (business_id, client_id);

    create table quotes (
      ${syncedColumns},
      ${documentColumns},
      expires_on date not null,
      revision integer not null,
      gst_registered boolean,
      number text,
      public_token text unique,
      issue_date date,
      job_id uuid,
      accepted_at timestamptz,
      unique (business_id, number)
    );
    create index on quotes (business_id, version);
    create index on quotes (business_id, client_id);
    create index on quotes (business_id, location_id);
    create index on quotes (business_id, job_id) where job_id is not null;

    create table jobs (
      ${syncedColumns},
      ${documentColumns},
      quote_id uuid,
      start_at timestamptz,
      end_at timestamptz,
      foreign key (business_id, quote_id) references quotes
    );
    create index on jobs (business_id, version);
    create index on jobs (business_id, client_id);
    create index on jobs (business_id, location_id);
    create index on jobs (business_id, quote_id) where quote_id is not null;
    alter table quotes add foreign key (business_id, job_id) references jobs;

    create table visits (
      ${syncedColumns},
      job_id uuid not null,
      start_at timestamptz not null,
      end_at timestamptz not null,
      state text not null,
      started_at timestamptz,
      completed_at timestamptz,
      foreign key (business_id, job_id) references jobs
    );
    create index on visits (business_id, version);
    create index on visits (business_id, job_id);
    create index on visits (business_id, start_at);

    create table invoices (
      ${syncedColumns},
      ${documentColumns},
      job_id uuid,
      extra_job_id uuid,
      due_date date,
      paid_cents bigint not null,
      number text,
      public_token text unique,
      issue_date date,
      total_cents bigint,
      seller jsonb,
      buyer jsonb,
      unique (business_id, number),
      foreign key (business_id, job_id) references jobs,
      foreign key (business_id, extra_job_id) references jobs
    );
    create index on invoices (business_id, version);
    create index on invoices (business_id, client_id);
    create index on invoices (business_id, location_id);
    create index on invoices (business_id, job_id);
    create index on invoices (business_id, extra_job_id) where extra_job_id is not null;

    create table payments (
      ${syncedColumns},
      invoice_id uuid not null,
      amount_cents bigint not null,
      method text not null,
      received_at timestamptz not null,
      reversed_payment_id uuid,
      foreign key (business_id, invoice_id) references invoices,
      foreign key (business_id, reversed_payment_id) references payments
    );
    create index on payments (business_id, version);
    create index on payments (business_id, invoice_id);
    create index on payments (business_id, reversed_payment_id) where reversed_payment_id is not null;

    create table deliveries (
      ${syncedColumns},
      document_table text not null,
      document_id uuid not null,
      channel text not null,
      recipient text not null,
      status text not null,
      failure_code text,
      created_at timestamptz not null
    );
    create index on deliveries (business_id, version);
    create index on deliveries (business_id, created_at);
  `.execute(database);
}
