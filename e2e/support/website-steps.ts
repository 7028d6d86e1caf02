import { expect, type Page } from '@playwright/test';
import { createPostgresReader } from '../../apps/server/src/database/postgres-store.ts';
import type { PhoneDriver } from './phone-driver.ts';
import type { Website } from '@trade-service/domain';

/** Opens the address that the builder shows, as a visitor whose browser has no JavaScript. */
export async function visitWebsite(phone: PhoneDriver): Promise<Page> {
  const address = phone.getText(/\/s\/[\w-]+$/);
  await expect(address).toBeVisible();
  return phone.openClientPage(`http://${await address.textContent()}`);
}

/** Returns the website that has claimed `domain`. */
export async function getWebsiteByDomain({ server }: PhoneDriver, domain: string): Promise<Website> {
  const { database } = server.dependencies;
  const { businessId, id } = await database
    .selectFrom('websites')
    .select(['businessId', 'id'])
    .where('customDomain', '=', domain)
    .executeTakeFirstOrThrow();
  return createPostgresReader(database, businessId).get('websites', id);
}
