import { randomUUID } from 'node:crypto';
import type { Visit } from '@trade-service/domain';
import { insertVisit } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import { SMS_DESTINATION, type TestOwner } from '../../../../../dev/testing/test-owner.ts';
import type { TestPhone } from '../../../../../dev/testing/test-phone.ts';
import { listUnannouncedSkips } from './unannounced-visit-queries.ts';

async function insertSkippedVisit(owner: TestOwner): Promise<Visit> {
  const visit = await owner.write(insertVisit);
  await owner.push(owner.buildMutation('skipVisits', { visits: [visit] }));
  return visit;
}

async function sendCancellation(owner: TestOwner, { id }: Visit): Promise<void> {
  const request = { deliveryId: randomUUID(), destination: SMS_DESTINATION };
  await owner.request('POST', `/api/visits/${id}/cancellation`, request);
}

async function listVisitIds(phone: TestPhone): Promise<string[]> {
  await phone.sync();
  const options = { today: '2027-01-12', timezone: 'Australia/Sydney' };
  return (await listUnannouncedSkips(phone.account.database.reader, options)).map(({ visit }) => visit.id);
}

test('a skipped visit stays listed after its cancellation fails to send', async ({ server, owner, phone }) => {
  const visit = await insertSkippedVisit(owner);
  server.inbox.isDown = true;

  await sendCancellation(owner, visit);

  expect(await listVisitIds(phone)).toEqual([visit.id]);
});

test('a skipped visit is not listed once its cancellation is sent', async ({ owner, phone }) => {
  await sendCancellation(owner, await insertSkippedVisit(owner));

  expect(await listVisitIds(phone)).toEqual([]);
});

test('a skipped visit is not listed once its reminder is cleared', async ({ owner, phone }) => {
  const { id } = await insertSkippedVisit(owner);

  await owner.push(owner.buildMutation('setSkipReminders', { visitIds: [id], hasSkipReminder: false }));

  expect(await listVisitIds(phone)).toEqual([]);
});

test('a reopened visit is not listed', async ({ owner, phone }) => {
  const visit = await insertSkippedVisit(owner);

  await owner.push(owner.buildMutation('reopenVisit', { visit }));

  expect(await listVisitIds(phone)).toEqual([]);
});
