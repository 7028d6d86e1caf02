import { sql, type Kysely } from 'kysely';
import { syncedColumns } from './synced-columns.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table website_slugs (
      slug text primary key,
      business_id uuid not null references businesses on delete cascade
    );
    create index on website_slugs (business_id);

    create table websites (
      ${syncedColumns},
      trade text not null,
      headline text not null,
      tagline text not null,
      about text not null,
      services jsonb not null,
      areas jsonb not null,
      faqs jsonb not null,
      photo_file_ids jsonb not null,
      accent text not null,
      has_contact_form boolean not null,
      is_address_shown boolean not null,
      slug text unique,
      published_content jsonb,
      published_at timestamptz,
      custom_domain text,
      domain_verified boolean not null,
      dns_records jsonb not null
    );
    create index on websites (business_id, version);
    create index on websites (custom_domain) where custom_domain is not null;
    create unique index on websites (custom_domain) where domain_verified;

    create table website_previews (
      business_id uuid primary key references businesses on delete cascade,
      token text not null unique,
      expires_at timestamptz not null
    );
  `.execute(database);
}
