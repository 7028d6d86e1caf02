import { range } from 'es-toolkit/math';
import { v4 as createId } from 'uuid';
import { expect, test } from 'vitest';
import { countJsonBytes, limits } from '../limits.ts';
import { runMutation } from '../mutations/phone-mutations.ts';
import { createTestContext } from '../testing/test-context.ts';
import { splitImportBatches, type ImportedClient } from './import-clients.ts';

function buildImportedClient(overrides: Partial<ImportedClient> = {}): ImportedClient {
  return { clientId: createId(), name: 'Sam Lee', phone: null, email: null, addresses: [], notes: '', ...overrides };
}

test('importClients skips a client that exists, and adds the rest', async () => {
  const context = await createTestContext();
  const client = buildImportedClient({ addresses: ['1 High St'] });
  await runMutation(context, 'importClients', { clients: [client] });

  await runMutation(context, 'importClients', { clients: [client, buildImportedClient()] });

  const { clients, locations } = context.store.getAllRows();
  expect([clients?.length, locations?.length]).toEqual([2, 1]);
});

test('splitImportBatches limits the client count', () => {
  const batches = splitImportBatches(
    range(5).map(() => buildImportedClient()),
    2,
  );

  expect(batches.map(({ length }) => length)).toEqual([2, 2, 1]);
});

test('splitImportBatches keeps each batch within the size of a mutation', () => {
  const clients = range(100).map(() => buildImportedClient({ notes: '水'.repeat(limits.textLength) }));

  const batches = splitImportBatches(clients, 100);

  expect(batches.flat()).toEqual(clients);
  expect(Math.max(...batches.map(countJsonBytes))).toBeLessThan(limits.mutationBytes);
});
