import { deburr } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../database/database-schema.ts';

const MAX_STEM_LENGTH = 50;

/** Returns a slug that no website has, and that no other transaction can take before `transaction` ends. */
export async function reserveSlug(transaction: Database, businessName: string): Promise<string> {
  await sql`select pg_advisory_xact_lock(hashtext('website slugs'))`.execute(transaction);
  const stem = buildSlugStem(businessName);
  for (let suffix = 1; ; suffix++) {
    const slug = suffix === 1 ? stem : `${stem}-${suffix}`;
    const website = await transaction.selectFrom('websites').select('id').where('slug', '=', slug).executeTakeFirst();
    if (!website) return slug;
  }
}

export function buildSlugStem(businessName: string): string {
  const words = deburr(businessName)
    .toLowerCase()
    .replace(/['’]|\bpty\.? ltd\b/g, '')
    .match(/[a-z\d]+/g);
  return words?.join('-').slice(0, MAX_STEM_LENGTH).replace(/-$/, '') ?? 'business';
}
