import { addMinutes, getWebsiteId } from '@trade-service/domain';
import { createPostgresReader } from '../../database/postgres-store.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createPublicToken } from '../../sync/write-business.ts';

export const PREVIEW_PATH = '/site-preview';

const PREVIEW_DURATION_MINUTES = 60;

/** Returns a private link to the draft, which replaces the business's earlier link. */
export async function createPreviewUrl(
  { database, clock, publicUrl }: Dependencies,
  businessId: string,
): Promise<string> {
  await createPostgresReader(database, businessId).get('websites', getWebsiteId(businessId));
  const preview = { token: createPublicToken(), expiresAt: addMinutes(clock.now(), PREVIEW_DURATION_MINUTES) };
  await database
    .insertInto('websitePreviews')
    .values({ ...preview, businessId })
    .onConflict((conflict) => conflict.column('businessId').doUpdateSet(preview))
    .execute();
  return `${publicUrl}${PREVIEW_PATH}/${preview.token}`;
}
