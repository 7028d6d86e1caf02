import { randomUUID } from 'node:crypto';
import { buildClientInput } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import type { TestPhone } from '../../../../../dev/testing/test-phone.ts';
import { findLeadDetail } from './lead-queries.ts';

const unmatchedLead = { name: 'Jack Wu', phone: null, email: null, address: '', message: '' };

/** Converts a lead at 27 Station St to a client who has another address, and returns their ids. */
async function convertToExistingClient(phone: TestPhone) {
  const [client, leadId] = [buildClientInput(), randomUUID()];
  await phone.mutate('createClient', client);
  await phone.mutate('createLead', { ...unmatchedLead, address: '27 Station St', leadId });
  await phone.mutate('convertLead', { leadId, clientId: client.clientId });
  return { leadId, clientId: client.clientId };
}

async function findQuoteLocation(phone: TestPhone, leadId: string) {
  return (await findLeadDetail(phone.account.database.reader, { leadId }))?.linkedClient?.location;
}

test("a lead keeps its location after the owner edits that location's address", async ({ phone }) => {
  const { leadId } = await convertToExistingClient(phone);
  const locationId = String((await findQuoteLocation(phone, leadId))?.id);

  await phone.mutate('updateLocation', { locationId, changes: { address: '27 Station St, Tempe' } });

  expect(await findQuoteLocation(phone, leadId)).toMatchObject({ address: '27 Station St, Tempe' });
});

test('a lead whose address is corrected after converting is quoted at the new address', async ({ phone }) => {
  const { leadId, clientId } = await convertToExistingClient(phone);
  await phone.mutate('updateLead', { leadId, changes: { address: '72 Station St' } });

  await phone.mutate('convertLead', { leadId, clientId });

  expect(await findQuoteLocation(phone, leadId)).toMatchObject({ address: '72 Station St' });
});
