import { z } from 'zod';
import type { MutationContext } from '../mutations/mutation-context.ts';
import { websiteContentSchema } from './website-content.ts';
import { getWebsiteId } from './website.ts';

export const createWebsiteInputSchema = z.object({ content: websiteContentSchema });

/** Does nothing if another phone has already created the website, so that starting text never replaces the owner's. */
export async function createWebsite(
  { store, business }: MutationContext,
  { content }: z.infer<typeof createWebsiteInputSchema>,
): Promise<void> {
  const id = getWebsiteId(business.id);
  if (await store.find('websites', id)) return;
  await store.insert('websites', {
    ...content,
    id,
    slug: null,
    publishedContent: null,
    publishedAt: null,
    customDomain: null,
    domainVerified: false,
    dnsRecords: [],
  });
}

export const updateWebsiteInputSchema = z.object({ changes: websiteContentSchema.partial() });

export function updateWebsite(
  { store, business }: MutationContext,
  { changes }: z.infer<typeof updateWebsiteInputSchema>,
): Promise<void> {
  return store.update('websites', getWebsiteId(business.id), changes);
}
