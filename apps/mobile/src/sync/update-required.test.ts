import { MIN_PROTOCOL_VERSION, nonceResponseSchema, notifyOwner, PROTOCOL_VERSION_HEADER } from '@trade-service/domain';
import { buildClientInput } from '@trade-service/domain/testing';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../../../dev/testing/server-test.ts';
import type { Fetch } from '../services/services.ts';
import { createApiClient } from './api-client.ts';
import { MAX_FAILURE_COUNT } from './sync-once.ts';

const fetchAsOldApp: Fetch = (url, options) =>
  fetch(url, { ...options, headers: { ...options.headers, [PROTOCOL_VERSION_HEADER]: `${MIN_PROTOCOL_VERSION - 1}` } });

test('an app that is too old keeps its outbox, however often it tries', async ({ phone }) => {
  await phone.mutate('createClient', buildClientInput());

  for (let count = 0; count <= MAX_FAILURE_COUNT; count += 1) {
    phone.nextFetches = [fetchAsOldApp];
    await expect(phone.sync()).rejects.toMatchObject({ code: 'update_required' });
  }

  expect(await phone.listOutbox()).toMatchObject([{ name: 'createClient' }]);
});

test('the edits of an app that was too old reach the server after the update', async ({ owner, phone }) => {
  const client = buildClientInput();
  await phone.mutate('createClient', client);
  phone.nextFetches = [fetchAsOldApp];
  await expect(phone.sync()).rejects.toMatchObject({ code: 'update_required' });
  await phone.restart();

  await phone.sync();

  expect(await owner.store.find('clients', client.clientId)).not.toBeNull();
});

test('the long poll of an idle app that is too old sets errorCode to update_required', async ({ phone }) => {
  phone.nextFetches = [fetch, fetchAsOldApp];

  phone.account.sync.setConditions({ isOnline: true });

  await expect.poll(() => phone.account.sync.status.getState().errorCode).toBe('update_required');
});

test('an app that is too old cannot sign in', async ({ server }) => {
  const api = createApiClient({ serverUrl: server.url, fetch: fetchAsOldApp, token: null });

  await expect(api.post('/api/auth/nonce', {}, nonceResponseSchema)).rejects.toMatchObject({ code: 'update_required' });
});

test('a notification of an unknown kind requires an update, and is not stored', async ({ server, owner, phone }) => {
  const fields = { title: 'New review', body: '', targetTable: 'clients', targetId: owner.businessId } as const;
  await owner.write((context) => notifyOwner(context, { ...fields, kind: 'new_lead' }));
  await sql`update notifications set kind = 'new_review' where business_id = ${owner.businessId}`.execute(
    server.dependencies.database,
  );

  await expect(phone.sync()).rejects.toMatchObject({ code: 'update_required' });

  expect((await phone.getAllRows()).notifications).toEqual([]);
});
