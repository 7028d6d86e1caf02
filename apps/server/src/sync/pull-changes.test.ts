import { deleteClient } from '@trade-service/domain';
import { insertClient } from '@trade-service/domain/testing';
import { mapValues } from 'es-toolkit';
import { expect } from 'vitest';
import { test } from '../../../../dev/testing/server-test.ts';
import { getLatestCursor, pullChanges } from './pull-changes.ts';

test('a page holds every table of a transaction that exceeds the page size', async ({ server, owner }) => {
  const { database } = server.dependencies;
  const deletedId = await owner.write(insertClient);
  const cursor = await getLatestCursor(database, owner.businessId);
  await owner.write(async (context) => {
    for (let count = 0; count < 2001; count += 1) await insertClient(context);
    await deleteClient(context, { clientId: deletedId });
  });
  await owner.write(insertClient);

  const page = await pullChanges(database, owner.businessId, { cursor, pendingMutationIds: [] });

  expect(mapValues(page.rowsByTable, (rows) => rows.length)).toEqual({ clients: 2001, locations: 2001 });
  expect(page.deletions).toContainEqual({ tableName: 'clients', id: deletedId });
  expect(page).toMatchObject({ hasMore: true, cursor: { version: cursor.version + 1 } });
}, 60_000);
