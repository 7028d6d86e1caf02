import { currentWorkSchema, type Visit } from '@trade-service/domain';
import { insertClient, insertVisit } from '@trade-service/domain/testing';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { test } from '../../../../dev/testing/server-test.ts';
import type { TestOwner } from '../../../../dev/testing/test-owner.ts';
import { loseRequest, TestPhone } from '../../../../dev/testing/test-phone.ts';
import { eraseLocalDatabase } from '../database/erase-local-database.ts';
import { findBusiness } from '../database/find-business.ts';
import { listVisits } from '../features/jobs/visit-queries.ts';
import type { Fetch } from '../services/services.ts';
import { findFirstSyncPercent } from './first-sync.ts';
import { getSyncState } from './pull-changes.ts';

const today = { firstDate: '2027-01-12', lastDate: '2027-01-12', timezone: 'Australia/Sydney' };

/** Writes a page of old clients, and after it the business and today's visit. */
async function insertHistory(owner: TestOwner): Promise<Visit> {
  const clientId = await owner.write(insertClient);
  await sql`
    insert into clients (business_id, id, version, name, notes, is_archived, created_at)
    select business_id, gen_random_uuid(), version, name, notes, is_archived, created_at
    from clients, generate_series(1, 2100) where id = ${clientId}
  `.execute(owner.server.dependencies.database);
  await owner.write(({ store, business }) => store.update('businesses', business.id, { nextInvoiceNo: 900 }));
  return owner.write(insertVisit);
}

/** Returns a phone that lost its connection after the first page and the current work, and today's visit. */
async function interruptFirstSync(owner: TestOwner): Promise<{ phone: TestPhone; visit: Visit }> {
  const phone = await TestPhone.create(owner);
  onTestFinished(() => phone.stop());
  await phone.account.database.write(eraseLocalDatabase);
  const visit = await insertHistory(owner);
  phone.nextFetches = [fetch, fetch, loseRequest];
  await expect(phone.sync()).rejects.toMatchObject({ code: 'server_unavailable' });
  return { phone, visit };
}

test("the business and today's visits arrive before a first sync finishes", async ({ owner }) => {
  const { phone, visit } = await interruptFirstSync(owner);

  const { reader } = phone.account.database;
  expect(await findBusiness(reader)).toMatchObject({ nextInvoiceNo: 900 });
  expect(await listVisits(reader, today)).toMatchObject([
    { visit, client: { name: 'Priya Raman' }, location: { address: '14 Kent St, Newtown NSW 2042' } },
  ]);
});

test('a first sync reports its progress until it finishes', async ({ owner }) => {
  const { phone } = await interruptFirstSync(owner);
  const interruptedPercent = await findFirstSyncPercent(phone.account.database.reader);

  await phone.sync();

  expect(interruptedPercent).toBeGreaterThan(0);
  expect(interruptedPercent).toBeLessThan(100);
  expect(await findFirstSyncPercent(phone.account.database.reader)).toBeNull();
});

test('a first sync resumes from its last page after a restart', async ({ owner }) => {
  const { phone } = await interruptFirstSync(owner);
  const { cursor } = await getSyncState(phone.account.database.reader);
  const requestBodies: unknown[] = [];
  const recordRequest: Fetch = (url, options) => {
    requestBodies.push(JSON.parse(options.body as string));
    return fetch(url, options);
  };
  phone.nextFetches = [recordRequest, recordRequest];

  await phone.restart();
  await phone.sync();

  expect(requestBodies).toMatchObject([{ cursor }]);
  expect(await phone.getAllRows()).toEqual(await owner.getAllRows());
});

test('a visit that is completed during a first sync stays completed', async ({ owner }) => {
  const { phone, visit } = await interruptFirstSync(owner);

  await phone.mutate('completeVisit', { visit });
  await phone.sync();

  expect(await owner.store.get('visits', visit.id)).toMatchObject({ state: 'done' });
  expect(await phone.getAllRows()).toEqual(await owner.getAllRows());
});

test('a visit that is deleted after it arrived early is deleted on the phone', async ({ owner }) => {
  const { phone, visit } = await interruptFirstSync(owner);

  await owner.write(({ store }) => store.delete('visits', visit.id));
  await phone.sync();

  expect(await phone.store.find('visits', visit.id)).toBeNull();
});

test("the current work holds no other business's rows", async ({ owner, otherOwner }) => {
  await owner.write(insertVisit);

  const response = await otherOwner.request('POST', '/api/sync/current-work', {});

  const { rowsByTable } = currentWorkSchema.parse(await response.json());
  expect(Object.values(rowsByTable).flat()).toMatchObject([{ id: otherOwner.businessId }]);
});
