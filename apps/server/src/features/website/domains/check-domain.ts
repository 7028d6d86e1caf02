import { getErrorCode, getWebsiteId, type DnsRecord, type Website } from '@trade-service/domain';
import { isEqual } from 'es-toolkit';
import { createPostgresReader } from '../../../database/postgres-store.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { writeBusiness } from '../../../sync/write-business.ts';
import type { QueuedTask } from '../../../tasks/task-queue.ts';
import { checkRouting, getOwnershipToken, replaceOwnershipToken, resolveOwnershipTokens } from './dns-records.ts';

export const CHECK_DOMAINS_CRON = '41 * * * *';

type DomainState = Pick<Website, 'domainVerified' | 'dnsRecords'>;
type Claim = DomainState & { businessId: string };

/** Looks up the business's domain and stores what it found. Throws `dns_unavailable`, changing nothing, if DNS fails. */
export async function checkDomain(dependencies: Dependencies, businessId: string): Promise<void> {
  const website = await createPostgresReader(dependencies.database, businessId).find(
    'websites',
    getWebsiteId(businessId),
  );
  if (!website?.customDomain) return;

  const [tokens, routing, otherClaims] = await Promise.all([
    resolveOwnershipTokens(dependencies, website.customDomain),
    checkRouting(dependencies, website.customDomain),
    listOtherClaims(dependencies, businessId, website.customDomain),
  ]);
  const dnsRecords = website.dnsRecords.map((record) =>
    record.type === 'TXT'
      ? { ...record, status: getOwnershipStatus(record.value, tokens, otherClaims) }
      : { ...record, ...routing },
  );
  // Verifying takes both records. Either keeps it, so that one edit at the registrar does not take a website down.
  const isFound = ({ status }: DnsRecord): boolean => status === 'found';
  const domainVerified = website.domainVerified ? dnsRecords.some(isFound) : dnsRecords.every(isFound);

  if (domainVerified && !website.domainVerified) {
    // Every other business now needs a token that is newer than this verification.
    for (const claim of otherClaims) {
      await updateClaim(dependencies, claim, {
        domainVerified: false,
        dnsRecords: replaceOwnershipToken(claim.dnsRecords),
      });
    }
  }
  if (domainVerified !== website.domainVerified || !isEqual(dnsRecords, website.dnsRecords)) {
    await updateClaim(dependencies, { ...website, businessId }, { domainVerified, dnsRecords });
  }
}

/** Enqueues a task for each domain, so that one slow name server delays no other. */
export async function enqueueDomainChecks({ database, taskQueue }: Dependencies): Promise<void> {
  const websites = await database
    .selectFrom('websites')
    .select('businessId')
    .where('customDomain', 'is not', null)
    .execute();
  for (const { businessId } of websites) await taskQueue.enqueue(database, businessId, { name: 'checkDomain' });
}

/** A failed lookup is not retried, because the next scheduled check repeats it. */
export async function runDomainCheck(
  dependencies: Dependencies,
  { businessId }: QueuedTask<'checkDomain'>,
): Promise<void> {
  try {
    await checkDomain(dependencies, businessId);
  } catch (error) {
    if (getErrorCode(error) !== 'dns_unavailable') throw error;
    dependencies.logger.warn({ err: error, businessId }, 'Domain check failed');
  }
}

function getOwnershipStatus(token: string, tokens: string[], otherClaims: Claim[]): DnsRecord['status'] {
  const verifiedClaim = otherClaims.find(({ domainVerified }) => domainVerified);
  if (verifiedClaim && tokens.some((value) => value === getOwnershipToken(verifiedClaim.dnsRecords))) return 'conflict';
  if (tokens.includes(token)) return 'found';
  return tokens.length === 0 ? 'missing' : 'mismatch';
}

function listOtherClaims({ database }: Dependencies, businessId: string, hostname: string): Promise<Claim[]> {
  return database
    .selectFrom('websites')
    .select(['businessId', 'domainVerified', 'dnsRecords'])
    .where('customDomain', '=', hostname)
    .where('businessId', '!=', businessId)
    .execute();
}

/** Does nothing if the claim was removed or replaced after it was read, which its token shows. */
function updateClaim(dependencies: Dependencies, claim: Claim, state: DomainState): Promise<void> {
  return writeBusiness(dependencies, claim.businessId, async ({ store }) => {
    const website = await store.get('websites', getWebsiteId(claim.businessId));
    if (getOwnershipToken(website.dnsRecords) === getOwnershipToken(claim.dnsRecords))
      await store.update('websites', website.id, state);
  });
}
