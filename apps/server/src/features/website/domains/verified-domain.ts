import { isIP } from 'node:net';
import type { SelectQueryBuilder } from 'kysely';
import type { Database, DatabaseSchema } from '../../../database/database-schema.ts';
import type { Dependencies } from '../../../dependencies.ts';

export function selectVerifiedDomain(
  database: Database,
  hostname: string,
): SelectQueryBuilder<DatabaseSchema, 'websites', object> {
  return database
    .selectFrom('websites')
    .where('customDomain', '=', hostname.toLowerCase().replace(/\.$/, ''))
    .where('domainVerified', '=', true);
}

/** Answers without a query for the server's own host, an IP address, and a name with no dot such as `localhost`. */
export async function isVerifiedDomain({ database, publicUrl }: Dependencies, hostname: string): Promise<boolean> {
  const isDomainName = /^[\w-]+\.[\w.-]+$/.test(hostname) && !isIP(hostname);
  if (!isDomainName || hostname === new URL(publicUrl).hostname) return false;
  return (await selectVerifiedDomain(database, hostname).select('id').executeTakeFirst()) !== undefined;
}
