import { DomainError, getWebsiteId, suggestSlug } from '@trade-service/domain';
import type { Database } from '../../database/database-schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { writeBusiness } from '../../sync/write-business.ts';

const MAX_SLUGS_PER_BUSINESS = 10;

/** Reserves and returns the first free slug that `businessName` gives: `name`, `name-2` and so on. */
export async function reserveFirstSlug(
  transaction: Database,
  businessId: string,
  businessName: string,
): Promise<string> {
  const baseSlug = suggestSlug(businessName);
  for (let suffix = 1; ; suffix++) {
    const slug = suffix === 1 ? baseSlug : `${baseSlug}-${suffix}`;
    if (await tryReserveSlug(transaction, businessId, slug)) return slug;
  }
}

/** The business keeps its earlier slugs, so that a printed address never leads to another business. */
export function changeSlug(dependencies: Dependencies, businessId: string, slug: string): Promise<void> {
  return writeBusiness(dependencies, businessId, async ({ store }, transaction) => {
    const reservedSlugs = await listReservedSlugs(transaction, businessId);
    if (!reservedSlugs.includes(slug)) {
      if (reservedSlugs.length >= MAX_SLUGS_PER_BUSINESS) {
        throw new DomainError('slug_limit_reached', `Business ${businessId} has ${MAX_SLUGS_PER_BUSINESS} slugs`);
      }
      if (!(await tryReserveSlug(transaction, businessId, slug))) {
        throw new DomainError('slug_taken', `slug ${slug} belongs to another business`);
      }
    }
    await store.update('websites', getWebsiteId(businessId), { slug });
  });
}

async function listReservedSlugs(database: Database, businessId: string): Promise<string[]> {
  const rows = await database.selectFrom('websiteSlugs').select('slug').where('businessId', '=', businessId).execute();
  return rows.map(({ slug }) => slug);
}

/** Returns false if `slug` is already reserved. */
async function tryReserveSlug(transaction: Database, businessId: string, slug: string): Promise<boolean> {
  const row = await transaction
    .insertInto('websiteSlugs')
    .values({ slug, businessId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('slug')
    .executeTakeFirst();
  return row !== undefined;
}
