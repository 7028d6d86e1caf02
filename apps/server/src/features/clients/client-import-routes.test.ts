import { csvPreviewSchema, type CsvPreview } from '@trade-service/domain';
import { insertClient } from '@trade-service/domain/testing';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import { TestOwner } from '../../../../../dev/testing/test-owner.ts';

const HEADERS = 'Name,Phone,Email,Address';
const SAM = 'Sam Lee,0491 570 157,sam@example.com,1 High St';

async function previewFile(owner: TestOwner, ...lines: string[]): Promise<CsvPreview> {
  const response = await owner.request(
    'POST',
    '/api/clients/import-preview',
    Buffer.from([HEADERS, ...lines].join('\n')),
  );
  return csvPreviewSchema.parse(await response.json());
}

async function importFile(owner: TestOwner, ...lines: string[]): Promise<CsvPreview> {
  const preview = await previewFile(owner, ...lines);
  await owner.request('POST', '/api/clients/import', { clients: preview.newClients });
  return preview;
}

test('a preview writes nothing', async ({ owner }) => {
  await previewFile(owner, SAM);

  expect((await owner.getAllRows()).clients).toEqual([]);
});

test('imported clients and their addresses reach the phone', async ({ owner, phone }) => {
  await importFile(owner, SAM);

  await phone.sync();

  expect(await phone.getAllRows()).toMatchObject({
    clients: [{ name: 'Sam Lee', phone: '+61491570157', email: 'sam@example.com', isArchived: false }],
    locations: [{ address: '1 High St', coordinates: null }],
  });
});

test('the route writes the same rows as the mutation', async ({ owner, otherOwner }) => {
  const { newClients } = await importFile(owner, SAM, 'Sam Lee,0491 570 157,,2 Low St');

  await otherOwner.push(otherOwner.buildMutation('importClients', { clients: newClients }));

  const { clients, locations } = await owner.getAllRows();
  expect(await otherOwner.getAllRows()).toMatchObject({ clients, locations });
});

test('a repeated batch changes nothing', async ({ owner }) => {
  const { newClients } = await importFile(owner, SAM);
  const rowsBefore = await owner.getAllRows();

  const response = await owner.request('POST', '/api/clients/import', { clients: newClients });

  expect(response.status).toBe(200);
  expect(await owner.getAllRows()).toEqual(rowsBefore);
});

test('importing any file twice adds nobody', async ({ server }) => {
  const rowArbitrary = fc.tuple(
    fc.constantFrom('Sam Lee', 'LEE SAM', 'Jo Wu'),
    fc.constantFrom('', '0491 570 156', '0491 570 157'),
    fc.constantFrom('', 'a@example.com', 'b@example.com'),
    fc.constantFrom('', '1 High St', '2 Low St'),
  );
  const property = fc.asyncProperty(
    fc.array(rowArbitrary, { minLength: 1, maxLength: 12, size: 'max' }),
    async (rows) => {
      const owner = await TestOwner.create(server);
      const lines = rows.map((cells) => cells.join(','));
      await importFile(owner, ...lines);

      expect(await previewFile(owner, ...lines)).toMatchObject({ newClients: [], similarClients: [] });
    },
  );

  await fc.assert(property, { numRuns: 15 });
});

test('a client who was renamed after an import is still a duplicate', async ({ owner }) => {
  const { newClients } = await importFile(owner, SAM);
  const changes = { name: 'Samuel Li', phone: null, email: null };
  await owner.push(owner.buildMutation('updateClient', { clientId: String(newClients[0]?.clientId), changes }));

  expect(await previewFile(owner, SAM)).toMatchObject({ newClients: [], duplicates: [{ rowNumber: 2 }] });
});

test('a deleted client can be imported again', async ({ owner, phone }) => {
  const { newClients } = await importFile(owner, SAM);
  await owner.push(owner.buildMutation('deleteClient', { clientId: String(newClients[0]?.clientId) }));
  await importFile(owner, SAM);

  await phone.sync();

  expect(await phone.getAllRows()).toMatchObject({
    clients: [{ name: 'Sam Lee' }],
    locations: [{ address: '1 High St' }],
  });
});

test("a row with a client's phone and another name is left for the owner to decide", async ({ owner }) => {
  await owner.write(insertClient);

  expect(await previewFile(owner, 'Raj Raman,0491 570 156')).toMatchObject({
    newClients: [],
    similarClients: [{ client: { name: 'Raj Raman' }, existingName: 'Priya Raman', reason: 'phone' }],
  });
});

test("two rows that share an agent's email are two clients", async ({ owner }) => {
  const { newClients } = await previewFile(owner, 'Sam Lee,,agent@example.com', 'Jo Wu,,agent@example.com');

  expect(newClients.map(({ name }) => name)).toEqual(['Sam Lee', 'Jo Wu']);
});

test("a client's rows are merged, and lose no address or number", async ({ owner }) => {
  expect(await previewFile(owner, SAM, 'Sam Lee,0491 570 158,sam@example.com,2 Low St')).toMatchObject({
    newClients: [{ phone: '+61491570157', addresses: ['1 High St', '2 Low St'], notes: 'Phone: 0491 570 158' }],
    duplicates: [{ rowNumber: 3, mergedRowNumber: 2 }],
  });
});

test("a preview ignores another business's clients", async ({ owner, otherOwner }) => {
  await importFile(otherOwner, SAM);

  expect(await previewFile(owner, SAM)).toMatchObject({ newClients: [{ name: 'Sam Lee' }], duplicates: [] });
});

test('an empty file gets its cause', async ({ owner }) => {
  const response = await owner.request('POST', '/api/clients/import-preview', Buffer.alloc(0));

  expect(await response.json()).toMatchObject({ problems: [{ rowNumber: null, message: 'This file is empty.' }] });
});

test('a batch with an invalid client saves nobody', async ({ owner }) => {
  const { newClients } = await previewFile(owner, SAM);

  const response = await owner.request('POST', '/api/clients/import', {
    clients: [...newClients, { ...newClients[0], name: '' }],
  });

  expect(response.status).toBe(400);
  expect((await owner.getAllRows()).clients).toEqual([]);
});
