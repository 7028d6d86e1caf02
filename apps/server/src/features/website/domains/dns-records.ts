import { randomBytes } from 'node:crypto';
import { isIP, isIPv4 } from 'node:net';
import { DomainError, type DnsRecord } from '@trade-service/domain';
import type { Dependencies } from '../../../dependencies.ts';
import type { DomainName } from './domain-name.ts';

type DnsDependencies = Pick<Dependencies, 'dnsResolver' | 'publicUrl'>;

const OWNERSHIP_LABEL = '_trade-service';
const UNCHECKED = { status: 'unchecked', foundValue: null } as const;

/** Returns the records to add: one that routes visitors to the server, and one with a new ownership token. */
export async function buildDnsRecords(dependencies: DnsDependencies, { subdomain }: DomainName): Promise<DnsRecord[]> {
  const ownershipName = subdomain === '' ? OWNERSHIP_LABEL : `${OWNERSHIP_LABEL}.${subdomain}`;
  return [
    { ...(await buildRoutingTarget(dependencies, subdomain)), name: subdomain || '@', ...UNCHECKED },
    { type: 'TXT', name: ownershipName, value: createOwnershipToken(), ...UNCHECKED },
  ];
}

/** Returns `records` with a new token, so that the TXT record which is in DNS now proves nothing. */
export function replaceOwnershipToken(records: DnsRecord[]): DnsRecord[] {
  return records.map((record) => ({
    ...record,
    ...UNCHECKED,
    ...(record.type === 'TXT' && { value: createOwnershipToken() }),
  }));
}

export function getOwnershipToken(records: DnsRecord[]): string | undefined {
  return records.find(({ type }) => type === 'TXT')?.value;
}

/** Returns the values of the TXT records that hold tokens for `hostname`. */
export async function resolveOwnershipTokens({ dnsResolver }: DnsDependencies, hostname: string): Promise<string[]> {
  const values = await dnsResolver.resolveTxt(`${OWNERSHIP_LABEL}.${hostname}`);
  // Some registrars store the quotes that people type around a value.
  return values.map((value) => value.trim().replace(/^"|"$/g, ''));
}

/** Checks that `hostname` reaches the server, by a CNAME or by having only the server's addresses. */
export async function checkRouting(
  dependencies: DnsDependencies,
  hostname: string,
): Promise<Pick<DnsRecord, 'status' | 'foundValue'>> {
  const { dnsResolver, publicUrl } = dependencies;
  const [target] = await dnsResolver.resolveCname(hostname);
  if (target?.toLowerCase() === new URL(publicUrl).hostname) return { status: 'found', foundValue: null };

  const [addresses, serverAddresses] = await Promise.all([
    dnsResolver.resolveAddresses(hostname),
    resolveServerAddresses(dependencies),
  ]);
  const foreignAddress = addresses.find((address) => !serverAddresses.includes(address));
  if (addresses.length > 0 && foreignAddress === undefined) return { status: 'found', foundValue: null };
  const foundValue = target ?? foreignAddress ?? null;
  return { status: foundValue === null ? 'missing' : 'mismatch', foundValue };
}

// A registered domain cannot hold a CNAME, and a CNAME cannot point to an IP address.
async function buildRoutingTarget(
  dependencies: DnsDependencies,
  subdomain: string,
): Promise<Pick<DnsRecord, 'type' | 'value'>> {
  const serverHostname = new URL(dependencies.publicUrl).hostname;
  if (subdomain !== '' && !isIP(serverHostname)) return { type: 'CNAME', value: serverHostname };
  const address = (await resolveServerAddresses(dependencies)).find((serverAddress) => isIPv4(serverAddress));
  if (!address) throw new DomainError('dns_unavailable', `${serverHostname} has no IPv4 address`);
  return { type: 'A', value: address };
}

async function resolveServerAddresses({ dnsResolver, publicUrl }: DnsDependencies): Promise<string[]> {
  const { hostname } = new URL(publicUrl);
  return isIP(hostname) ? [hostname] : dnsResolver.resolveAddresses(hostname);
}

// Lower-case hexadecimal survives a registrar that lower-cases values.
function createOwnershipToken(): string {
  return randomBytes(16).toString('hex');
}
