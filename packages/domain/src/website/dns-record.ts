import { z } from 'zod';

/** A record that the owner must add for a custom domain, and what the last check found. */
export const dnsRecordSchema = z.object({
  /** TXT proves ownership; the others route visitors to the server. */
  type: z.enum(['TXT', 'CNAME', 'A']),
  /** Relative to the registered domain, as registrars ask for it. `@` is the registered domain itself. */
  name: z.string(),
  value: z.string(),
  /** `conflict` means that the name also holds the ownership token of another business, which has verified it. */
  status: z.enum(['unchecked', 'found', 'missing', 'mismatch', 'conflict']),
  /** Where the name points instead, if a routing record's status is `mismatch`. */
  foundValue: z.string().nullable(),
});
export type DnsRecord = z.infer<typeof dnsRecordSchema>;

/** Returns the user's wording for why a record failed its check, or null if it has not. */
export function describeDnsProblem({ type, status, foundValue }: DnsRecord): string | null {
  switch (status) {
    case 'unchecked':
    case 'found':
      return null;
    case 'missing':
      return `We can't see this ${type} record yet. Check its name. A new record can take a few hours to show.`;
    case 'mismatch':
      return type === 'TXT'
        ? 'There is a TXT record with this name, but its value is different. Copy the value again.'
        : `Your domain points to ${foundValue}. Delete that record, and keep only this one.`;
    case 'conflict':
      return 'Another business has connected this domain. If it is yours now, delete the other TXT record with this name.';
  }
}
