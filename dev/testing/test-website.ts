import { randomUUID } from 'node:crypto';
import { parseDomainName } from '../../apps/server/src/features/website/domains/domain-name.ts';
import type { FakeDns } from '../fakes/server/fake-dns.ts';
import { buildImage } from './build-image.ts';
import type { TestOwner } from './test-owner.ts';
import {
  createWebsite,
  getStarterContent,
  getWebsiteId,
  hashDraftContent,
  previewResponseSchema,
  updateWebsite,
  WEBSITE_PATH,
  type Website,
  type WebsiteContent,
} from '@trade-service/domain';

export function getWebsite(owner: TestOwner): Promise<Website> {
  return owner.store.get('websites', getWebsiteId(owner.businessId));
}

/** Applies `changes` to the draft, which starts as the plumbing template. */
export function writeDraft(owner: TestOwner, changes: Partial<WebsiteContent> = {}): Promise<void> {
  return owner.write(async (context) => {
    await createWebsite(context, { content: getStarterContent('plumbing') });
    await updateWebsite(context, { changes });
  });
}

export async function requestPublish(owner: TestOwner): Promise<Response> {
  return owner.request('POST', '/api/website/publish', { contentHash: hashDraftContent(await getWebsite(owner)) });
}

/** Publishes a draft with `changes`, and returns its default address. */
export async function publishSite(owner: TestOwner, changes: Partial<WebsiteContent> = {}): Promise<string> {
  await writeDraft(owner, changes);
  const response = await requestPublish(owner);
  if (!response.ok) throw new Error(`Publishing failed: ${await response.text()}`);
  return `${owner.server.url}${WEBSITE_PATH}/${(await getWebsite(owner)).slug}`;
}

export async function requestPreviewUrl(owner: TestOwner): Promise<string> {
  return previewResponseSchema.parse(await (await owner.request('POST', '/api/website/preview')).json()).url;
}

/** Uploads `image`, by default a plain one of 1600 × 1200, and returns its file id. */
export async function uploadPhoto(owner: TestOwner, image?: Buffer): Promise<string> {
  const fileId = randomUUID();
  await owner.request('PUT', `/api/files/${fileId}`, image ?? (await buildImage(1600, 1200).jpeg().toBuffer()));
  return fileId;
}

/** Adds the records that the app shows, as the owner would at their registrar. */
export function addDnsRecords(dns: FakeDns, { customDomain, dnsRecords }: Website): void {
  const { registeredDomain } = parseDomainName(customDomain ?? '');
  for (const { type, name, value } of dnsRecords) {
    dns.records.push({ type, value, hostname: name === '@' ? registeredDomain : `${name}.${registeredDomain}` });
  }
}

export function createDomainName(): string {
  return `www.example-${randomUUID().slice(0, 8)}.com.au`;
}

/** Claims and verifies `domain` for an owner who has a website, and returns it. */
export async function connectDomain(owner: TestOwner, domain = createDomainName()): Promise<string> {
  await owner.request('POST', '/api/website/domain', { domain });
  addDnsRecords(owner.server.dns, await getWebsite(owner));
  await owner.request('POST', '/api/website/domain/check');
  return domain;
}
