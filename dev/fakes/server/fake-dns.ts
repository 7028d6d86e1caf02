import type { DnsResolver } from '../../../apps/server/src/services/dns-resolver.ts';
import { DomainError, type DnsRecord } from '@trade-service/domain';

export interface FakeDnsRecord extends Pick<DnsRecord, 'type' | 'value'> {
  hostname: string;
}

export interface FakeDns {
  records: FakeDnsRecord[];
  isDown: boolean;
}

/** Answers from `dns.records`, which tests and the dev DNS page edit. */
export function createFakeDnsResolver(dns: FakeDns): DnsResolver {
  function resolveRecords(type: FakeDnsRecord['type'], hostname: string): Promise<string[]> {
    if (dns.isDown) return Promise.reject(new DomainError('dns_unavailable', 'The fake DNS has isDown set'));
    const records = dns.records.filter((record) => record.type === type && record.hostname === hostname);
    return Promise.resolve(records.map(({ value }) => value));
  }

  return {
    resolveTxt: (hostname) => resolveRecords('TXT', hostname),
    resolveCname: (hostname) => resolveRecords('CNAME', hostname),
    async resolveAddresses(hostname) {
      const [target = hostname] = await resolveRecords('CNAME', hostname);
      return resolveRecords('A', target);
    },
  };
}
