import { businessSetup } from '@trade-service/domain/testing';
import { expect } from 'vitest';
import { test } from '../../../../../dev/testing/server-test.ts';
import { TestOwner } from '../../../../../dev/testing/test-owner.ts';

test('setup starts a 7-day trial', async ({ server }) => {
  const owner = await TestOwner.createOnTrial(server);
  expect(await owner.store.get('businesses', owner.businessId)).toMatchObject({
    subscriptionState: 'trial',
    trialEndsAt: '2027-01-18T22:00:00.000Z',
  });
});

test('repeating setup does not restart the trial', async ({ server, owner }) => {
  const rowsBefore = await owner.getAllRows();
  server.time.now = '2027-01-17T22:00:00.000Z';

  const response = await owner.request('POST', '/api/business', businessSetup);

  expect(response.status).toBe(200);
  expect(await owner.getAllRows()).toEqual(rowsBefore);
});

test('repeating setup after a lost response keeps a correction', async ({ owner }) => {
  await owner.request('POST', '/api/business', { ...businessSetup, name: 'Bay Plumbing' });

  expect(await owner.store.get('businesses', owner.businessId)).toMatchObject({ name: 'Bay Plumbing' });
});

test('an invalid ABN gets a 400 that names the field', async ({ owner }) => {
  const response = await owner.request('POST', '/api/business', { ...businessSetup, abn: '51 824 753 557' });

  expect(response.status).toBe(400);
  expect(await response.json()).toEqual({
    code: 'invalid_input',
    message: "body/abn That ABN isn't valid. Check each digit.",
  });
});

test("a change of bank details is emailed to the owner's sign-in address", async ({ server, owner }) => {
  const bankAccount = { name: 'Someone Else', bsb: '062-000', number: '1234 5678' };

  await owner.push(owner.buildMutation('updateBusiness', { changes: { bankAccount, email: 'other@example.com' } }));

  await expect
    .poll(() => server.inbox.messages)
    .toMatchObject([{ to: owner.session.email, subject: 'Your bank details were changed' }]);
  expect(server.inbox.messages[0]?.text).toContain('BSB: 062-000\nAccount number: 12345678');
});
