import { sql, type Kysely } from 'kysely';
import { syncedColumns } from './synced-columns.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table form_templates (
      ${syncedColumns},
      name text not null,
      fields jsonb not null,
      is_default boolean not null,
      is_every_visit boolean not null,
      created_at timestamptz not null
    );
    create index on form_templates (business_id, version);
    create index on form_templates (business_id) where is_default;

    -- template_id has no foreign key, because a job form outlives its template.
    create table job_forms (
      ${syncedColumns},
      job_id uuid not null,
      template_id uuid not null,
      name text not null,
      fields jsonb not null,
      is_every_visit boolean not null,
      created_at timestamptz not null,
      foreign key (business_id, job_id) references jobs
    );
    create index on job_forms (business_id, version);
    create index on job_forms (business_id, job_id);

    -- An entry also outlives its job form and its visit.
    create table form_entries (
      ${syncedColumns},
      job_id uuid not null,
      job_form_id uuid not null,
      template_id uuid not null,
      visit_id uuid,
      visit_start_at timestamptz,
      name text not null,
      fields jsonb not null,
      answers jsonb not null,
      completed_at timestamptz,
      subject jsonb,
      foreign key (business_id, job_id) references jobs
    );
    create index on form_entries (business_id, version);
    create index on form_entries (business_id, job_id);
  `.execute(database);
}
