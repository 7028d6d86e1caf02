import { expect, test } from 'vitest';
import { createTestContext, insertClient, insertDraftInvoice, insertDraftQuote } from '../testing/index.ts';
import { deleteClient } from './delete-client.ts';

test('deleteClient removes the client and its locations', async () => {
  const context = await createTestContext();
  const clientId = await insertClient(context);

  await deleteClient(context, { clientId });

  expect(await context.store.find('clients', clientId)).toBeNull();
  expect(await context.store.list('locations', 'clientId', clientId)).toEqual([]);
});

test('deleteClient refuses a client with an invoice', async () => {
  const context = await createTestContext();
  const { clientId } = await insertDraftInvoice(context);

  await expect(deleteClient(context, { clientId })).rejects.toMatchObject({ code: 'client_has_invoices' });
});

test('deleteClient refuses a client with a quote', async () => {
  const context = await createTestContext();
  const { clientId } = await insertDraftQuote(context);

  await expect(deleteClient(context, { clientId })).rejects.toMatchObject({ code: 'client_has_work' });
});
