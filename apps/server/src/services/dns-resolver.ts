/** Each method returns an empty list if the name has no such record, and throws `dns_unavailable` if the lookup fails. */
export interface DnsResolver {
  resolveTxt(hostname: string): Promise<string[]>;
  resolveCname(hostname: string): Promise<string[]>;
  /** Returns the IPv4 and IPv6 addresses, following any CNAME. */
  resolveAddresses(hostname: string): Promise<string[]>;
}
