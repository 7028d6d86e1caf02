import type { Dependencies } from '../../apps/server/src/dependencies.ts';
import { publishWebsite } from '../../apps/server/src/features/website/publish-website.ts';
import { writeBusiness } from '../../apps/server/src/sync/write-business.ts';
import { createWebsite, getStarterContent, getWebsiteId, hashDraftContent } from '@trade-service/domain';

export async function seedWebsite(dependencies: Dependencies, businessId: string): Promise<void> {
  const content = {
    ...getStarterContent('plumbing'),
    headline: 'Inner West plumbing, on time and tidy.',
    areas: ['Newtown', 'Balmain', 'Glebe', 'Marrickville', 'Leichhardt', 'Annandale', 'Dulwich Hill'],
  };
  const website = await writeBusiness(dependencies, businessId, async (context) => {
    await createWebsite(context, { content });
    return context.store.get('websites', getWebsiteId(businessId));
  });
  await publishWebsite(dependencies, businessId, hashDraftContent(website));
}
