import { NODATA, NOTFOUND, Resolver } from 'node:dns/promises';
import { DomainError } from '@trade-service/domain';
import type { DnsResolver } from '../services/dns-resolver.ts';

interface NodeDnsResolverOptions {
  /** Addresses such as `127.0.0.1:5353`. Defaults to the system's name servers. */
  servers?: string[];
  timeoutMs?: number;
}

export function createNodeDnsResolver({ servers, timeoutMs = 4000 }: NodeDnsResolverOptions = {}): DnsResolver {
  // Each lookup has its own Resolver, because a Resolver caches answers and cancels all of its queries at once.
  async function queryRecords<Answer>(
    hostname: string,
    query: (resolver: Resolver) => Promise<Answer[]>,
  ): Promise<Answer[]> {
    const resolver = new Resolver({ timeout: Math.ceil(timeoutMs / 3) });
    if (servers) resolver.setServers(servers);
    const timer = setTimeout(() => resolver.cancel(), timeoutMs);
    try {
      return await query(resolver);
    } catch (error) {
      if (error instanceof Error && 'code' in error && (error.code === NODATA || error.code === NOTFOUND)) return [];
      throw new DomainError('dns_unavailable', `DNS lookup of ${hostname} failed: ${String(error)}`, { cause: error });
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async resolveTxt(hostname) {
      const records = await queryRecords(hostname, (resolver) => resolver.resolveTxt(hostname));
      return records.map((chunks) => chunks.join(''));
    },

    resolveCname: (hostname) => queryRecords(hostname, (resolver) => resolver.resolveCname(hostname)),

    async resolveAddresses(hostname) {
      const addresses = await Promise.all([
        queryRecords(hostname, (resolver) => resolver.resolve4(hostname)),
        queryRecords(hostname, (resolver) => resolver.resolve6(hostname)),
      ]);
      return addresses.flat();
    },
  };
}
