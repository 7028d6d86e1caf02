import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';
import { deriveId, idSchema } from '../fields/id.ts';
import { instantSchema } from '../time/time-schemas.ts';
import { dnsRecordSchema } from './dns-record.ts';
import { websiteContentSchema, type WebsiteContent } from './website-content.ts';

export const WEBSITE_PATH = '/s';

/** The content fields are the draft. Only the server's commands write the others. */
export const websiteSchema = websiteContentSchema.extend({
  id: idSchema,
  /** The end of the default address. Assigned at the first publication, and then changed only by the owner. */
  slug: z.string().nullable(),
  /** What visitors see. Null while the website is unpublished. */
  publishedContent: websiteContentSchema.nullable(),
  publishedAt: instantSchema.nullable(),
  customDomain: z.string().nullable(),
  domainVerified: z.boolean(),
  dnsRecords: z.array(dnsRecordSchema),
});
export type Website = z.infer<typeof websiteSchema>;

export type WebsiteAddress = Pick<Website, 'slug' | 'customDomain' | 'domainVerified' | 'dnsRecords'>;

/** A business has at most one website. */
export function getWebsiteId(businessId: string): string {
  return deriveId(businessId, 'website');
}

export function getDraftContent(website: Website): WebsiteContent {
  return websiteContentSchema.parse(website);
}

/** Identifies the draft that the owner saw when they published it. */
export function hashDraftContent(website: Website): string {
  return deriveId(website.id, JSON.stringify(getDraftContent(website)));
}

export function hasUnpublishedChanges(website: Website): boolean {
  return !isEqual(getDraftContent(website), website.publishedContent);
}

/** Whether the custom domain is verified and reached the server at the last check. */
export function isDomainConnected({ domainVerified, dnsRecords }: WebsiteAddress): boolean {
  return domainVerified && dnsRecords.every(({ type, status }) => type === 'TXT' || status === 'found');
}

/** Returns the address to give out, with no trailing slash, or null before the first publication. */
export function getWebsiteUrl(website: WebsiteAddress, serverOrigin: string): string | null {
  if (website.slug === null) return null;
  return isDomainConnected(website)
    ? `https://${website.customDomain}`
    : `${serverOrigin}${WEBSITE_PATH}/${website.slug}`;
}
