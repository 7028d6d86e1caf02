import { DomainError, getDraftContent, getWebsiteId, hashDraftContent } from '@trade-service/domain';
import { createPostgresReader } from '../../database/postgres-store.ts';
import type { Dependencies } from '../../dependencies.ts';
import { writeBusiness } from '../../sync/write-business.ts';
import { preparePhotos } from './photos.ts';
import { reserveFirstSlug } from './slugs.ts';

/** Makes the draft public, provided that it is still the one whose hash is `contentHash`. */
export async function publishWebsite(
  dependencies: Dependencies,
  businessId: string,
  contentHash: string,
): Promise<void> {
  const id = getWebsiteId(businessId);
  const draft = await createPostgresReader(dependencies.database, businessId).get('websites', id);
  assertSameHash(contentHash, hashDraftContent(draft));
  await preparePhotos(dependencies.fileStorage, businessId, draft.photoFileIds);

  await writeBusiness(dependencies, businessId, async ({ store, business, createdAt }, transaction) => {
    const website = await store.get('websites', id);
    assertSameHash(contentHash, hashDraftContent(website));
    await store.update('websites', id, {
      slug: website.slug ?? (await reserveFirstSlug(transaction, businessId, business.name)),
      publishedContent: getDraftContent(website),
      publishedAt: createdAt,
    });
  });
}

export function unpublishWebsite(dependencies: Dependencies, businessId: string): Promise<void> {
  return writeBusiness(dependencies, businessId, ({ store }) =>
    store.update('websites', getWebsiteId(businessId), { publishedContent: null, publishedAt: null }),
  );
}

function assertSameHash(contentHash: string, draftHash: string): void {
  if (contentHash !== draftHash) {
    throw new DomainError('stale_document', `contentHash is ${contentHash}; expected ${draftHash}`);
  }
}
