import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import { hangRequest } from '../../../../../dev/testing/test-phone.ts';
import { waitForSync } from './wait-for-sync.ts';

test('waitForSync resolves true when the sync finishes', async ({ phone: { account } }) => {
  account.sync.setConditions({ isOnline: true });

  expect(await waitForSync(account.sync, 60_000)).toBe(true);
});

test('waitForSync resolves false while a request hangs', async ({ phone }) => {
  phone.nextFetches = [hangRequest];
  phone.account.sync.setConditions({ isOnline: true });

  expect(await waitForSync(phone.account.sync, 10)).toBe(false);
});

test('waitForSync rejects when the sync fails', async ({ phone: { account } }) => {
  account.sync.setConditions({ isOnline: false });

  await expect(waitForSync(account.sync, 60_000)).rejects.toMatchObject({ code: 'offline' });
});
