import { DomainError, getWebsiteId } from '@trade-service/domain';
import type { Dependencies } from '../../../dependencies.ts';
import { writeBusiness } from '../../../sync/write-business.ts';
import { buildDnsRecords } from './dns-records.ts';
import { parseDomainName } from './domain-name.ts';

/** Gives the business DNS records to add. A claim affects no request and no other business until it is verified. */
export async function claimDomain(dependencies: Dependencies, businessId: string, text: string): Promise<void> {
  const domainName = parseDomainName(text);
  const { hostname } = domainName;
  if (hostname === new URL(dependencies.publicUrl).hostname) {
    throw new DomainError('invalid_domain', `domain ${hostname} is the host of PUBLIC_URL`);
  }
  const dnsRecords = await buildDnsRecords(dependencies, domainName);

  await writeBusiness(dependencies, businessId, async ({ store }) => {
    const website = await store.get('websites', getWebsiteId(businessId));
    if (website.customDomain === hostname) return;
    await store.update('websites', website.id, { customDomain: hostname, domainVerified: false, dnsRecords });
  });
}

export function removeDomain(dependencies: Dependencies, businessId: string): Promise<void> {
  return writeBusiness(dependencies, businessId, ({ store }) =>
    store.update('websites', getWebsiteId(businessId), { customDomain: null, domainVerified: false, dnsRecords: [] }),
  );
}
