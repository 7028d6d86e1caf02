import type { Business } from '@trade-service/domain';
import { parseJsonText } from './json-text.ts';
import type { LocalReader } from './local-schema.ts';

/** Returns null until the first sync delivers the business. */
export async function findBusiness(reader: LocalReader): Promise<Business | null> {
  const row = await reader.selectFrom('businesses').select('data').executeTakeFirst();
  return parseJsonText(row?.data ?? null);
}
