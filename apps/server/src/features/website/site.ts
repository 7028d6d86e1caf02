import {
  DomainError,
  getDraftContent,
  getSeller,
  getWebsiteId,
  getWebsiteUrl,
  WEBSITE_PATH,
  type Seller,
  type WebsiteContent,
} from '@trade-service/domain';
import { createPostgresReader } from '../../database/postgres-store.ts';
import type { Dependencies } from '../../dependencies.ts';
import { selectVerifiedDomain } from './domains/verified-domain.ts';
import { PREVIEW_PATH } from './preview.ts';

/** One version of a website, at one of its addresses. */
export interface Site {
  businessId: string;
  /** The business's current details, which a website shows without being published again. */
  seller: Seller;
  content: WebsiteContent;
  /** The prefix of the site's links. Empty on a custom domain. */
  basePath: string;
  /** The canonical address, with no trailing slash. Null in a preview. */
  url: string | null;
}

const PUBLISHED_FIELDS = [
  'businessId',
  'publishedContent',
  'slug',
  'customDomain',
  'domainVerified',
  'dnsRecords',
] as const;

/** `slug` may be an earlier one of the business's. The site's links use the current one. */
export function loadSiteBySlug(dependencies: Dependencies, slug: string): Promise<Site> {
  const { database } = dependencies;
  const businessId = database.selectFrom('websiteSlugs').select('businessId').where('slug', '=', slug);
  return loadPublishedSite(dependencies, database.selectFrom('websites').where('businessId', '=', businessId));
}

export async function loadSiteByDomain(dependencies: Dependencies, hostname: string): Promise<Site> {
  const site = await loadPublishedSite(dependencies, selectVerifiedDomain(dependencies.database, hostname));
  return { ...site, basePath: '' };
}

export async function loadPreviewSite({ database, clock }: Dependencies, token: string): Promise<Site> {
  const preview = await database
    .selectFrom('websitePreviews')
    .select('businessId')
    .where('token', '=', token)
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
  if (!preview) throw new DomainError('not_found', 'No unexpired preview has this token');

  const { businessId } = preview;
  const store = createPostgresReader(database, businessId);
  return {
    businessId,
    seller: getSeller(await store.get('businesses', businessId)),
    content: getDraftContent(await store.get('websites', getWebsiteId(businessId))),
    basePath: `${PREVIEW_PATH}/${token}`,
    url: null,
  };
}

export function getHomePath({ basePath }: Site): string {
  return basePath || '/';
}

async function loadPublishedSite(
  { database, publicUrl }: Dependencies,
  query: ReturnType<typeof selectVerifiedDomain>,
): Promise<Site> {
  const website = await query.select(PUBLISHED_FIELDS).executeTakeFirst();
  if (!website?.publishedContent) throw new DomainError('not_found', 'No published website has this address');

  const { businessId, publishedContent: content } = website;
  const business = await createPostgresReader(database, businessId).get('businesses', businessId);
  const basePath = `${WEBSITE_PATH}/${website.slug}`;
  return { businessId, seller: getSeller(business), content, basePath, url: getWebsiteUrl(website, publicUrl) };
}
