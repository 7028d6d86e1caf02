import { addMinutes, MINUTES_PER_DAY } from '@trade-service/domain';
import { buildClientInput, TEST_NOW } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { requestSubscription, subscribeOwner, test, TRIAL_END } from '../../../../dev/testing/subscription-test.ts';
import type { TestOwner } from '../../../../dev/testing/test-owner.ts';
import type { TestPhone } from '../../../../dev/testing/test-phone.ts';
import { cacheSubscription } from './subscription-cache.ts';
import { retrySyncIssue } from './sync-issues.ts';

async function refreshCache(owner: TestOwner, { account }: TestPhone): Promise<void> {
  const cache = { subscription: await requestSubscription(owner), readAt: account.clock.now() };
  await account.database.write((transaction) => cacheSubscription(transaction, cache));
}

test('a lapsed phone refuses a creation and queues nothing', async ({ server, owner, phone }) => {
  server.time.now = TRIAL_END;
  await refreshCache(owner, phone);

  await expect(phone.mutate('createClient', buildClientInput())).rejects.toMatchObject({ code: 'subscription_lapsed' });
  expect(await phone.listOutbox()).toEqual([]);
});

test('a cache older than 3 days refuses a creation, also after a restart', async ({ server, owner, phone }) => {
  await refreshCache(owner, phone);
  server.time.now = addMinutes(TEST_NOW, 3 * MINUTES_PER_DAY);
  await phone.restart();

  const result = phone.mutate('createClient', buildClientInput());

  await expect(result).rejects.toMatchObject({ code: 'subscription_unverified' });
});

test('a lapsed phone queues an edit', async ({ server, owner, phone }) => {
  server.time.now = TRIAL_END;
  await refreshCache(owner, phone);

  await phone.mutate('updateBusiness', { changes: { name: 'Changed' } });

  expect(await phone.listOutbox()).toMatchObject([{ name: 'updateBusiness' }]);
});

test('a creation that the server rejected syncs on retry after subscribing', async ({ server, owner, phone }) => {
  const client = buildClientInput();
  server.time.now = TRIAL_END;
  await phone.mutate('createClient', client);
  await phone.sync();
  const issues = await phone.listIssues();
  await subscribeOwner(owner);

  for (const { id } of issues) await retrySyncIssue(phone.account, id);
  await phone.sync();

  expect(issues).toMatchObject([{ errorCode: 'subscription_lapsed' }]);
  expect(await owner.store.get('clients', client.clientId)).toMatchObject({ name: client.name });
});
