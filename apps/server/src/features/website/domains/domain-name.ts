import { domainToASCII } from 'node:url';
import { DomainError } from '@trade-service/domain';
import { parse } from 'tldts';

export interface DomainName {
  /** Lower-case ASCII, such as `www.example.com.au`. */
  hostname: string;
  /** The name that the owner registered, such as `example.com.au`. */
  registeredDomain: string;
  /** Empty if `hostname` is the registered domain itself. */
  subdomain: string;
}

// Leaves room for the label of the TXT record within DNS's 253 characters.
const HOSTNAME_PATTERN = /^(?=.{1,230}$)[a-z\d][a-z\d-]*(\.[a-z\d][a-z\d-]*)+$/;

/** Reads a domain as people type or paste it, with or without a scheme and a path. Throws `invalid_domain`. */
export function parseDomainName(text: string): DomainName {
  const typedHostname = text.includes('@') ? null : parse(text.trim()).hostname;
  const { hostname, domain, subdomain, isIcann } = parse(domainToASCII(typedHostname ?? ''));
  if (hostname === null || domain === null || !isIcann || !HOSTNAME_PATTERN.test(hostname)) {
    throw new DomainError('invalid_domain', `domain is ${JSON.stringify(text)}; expected a name under a public suffix`);
  }
  return { hostname, registeredDomain: domain, subdomain: subdomain ?? '' };
}
