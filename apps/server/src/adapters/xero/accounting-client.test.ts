import { expect, test } from 'vitest';
import { startJsonServer } from '../../../../../dev/testing/start-json-server.ts';
import { createAccountingClient, type AccountingClient } from './accounting-client.ts';
import { invoiceIds } from './collections.ts';

async function startClient(body: object, statusCode = 200): Promise<{ client: AccountingClient; requests: object[] }> {
  const { baseUrl, requests } = await startJsonServer(body, statusCode);
  const client = createAccountingClient(baseUrl, 'organisation', {
    authorize: (request) => request('token'),
    withIdempotencySeed: (request) => request('seed'),
  });
  return { client, requests };
}

test('a 404 for a batch means a removed connection, and rejects no record', async () => {
  const { client, requests } = await startClient({}, 404);

  await expect(client.writeBatch('PUT', invoiceIds, [{}, {}])).rejects.toMatchObject({ reason: 'unauthorized' });
  expect(requests).toHaveLength(1);
});

test('an empty list, whose pageCount is 0, ends after one request', async () => {
  const { client, requests } = await startClient({ Invoices: [], pagination: { pageCount: 0 } });

  expect(await client.list(invoiceIds, {})).toEqual([]);
  expect(requests).toHaveLength(1);
});

test('a response without the collection is an outage, not an empty list', async () => {
  const { client } = await startClient({});

  await expect(client.list(invoiceIds, {})).rejects.toMatchObject({ reason: 'outage' });
});
