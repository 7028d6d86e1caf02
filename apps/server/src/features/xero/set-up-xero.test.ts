import { addMinutes, MINUTES_PER_DAY } from '@trade-service/domain';
import { expect } from 'vitest';
import { XeroDriver } from '../../../../../dev/testing/xero-driver.ts';
import { test } from '../../../../../dev/testing/xero-test.ts';

test('setup suggests the usual accounts', async ({ xero }) => {
  const bankAccountId = xero.organisation.accounts.find(({ Code }) => Code === '090')?.AccountID;

  expect((await xero.getConnection()).settings).toMatchObject({
    startDate: '2027-01-12',
    salesAccountCode: '200',
    paymentAccountIds: { card: bankAccountId, cash: bankAccountId, transfer: bankAccountId },
    expenses: { bankAccountId, accountCodes: { materials: '310', fuel: '449', phone: '489', other: '429' } },
  });
});

test('setup offers the earlier start date again after a disconnect', async ({ xero, server }) => {
  await xero.post('disconnect');
  server.time.now = addMinutes(server.time.now, 10 * MINUTES_PER_DAY);

  await xero.connect();

  expect((await xero.getConnection()).settings?.startDate).toBe('2027-01-12');
});

test('setup refuses an organisation in another currency', async ({ xero }) => {
  xero.organisation.baseCurrency = 'NZD';

  await expect(xero.setUp()).rejects.toThrow('xero_not_aud');
});

test('setup refuses an account of the wrong type', async ({ xero }) => {
  await expect(xero.setUp({ salesAccountCode: '429' })).rejects.toThrow('xero_account_unknown');
});

test("setup refuses another business's organisation", async ({ xero, otherOwner }) => {
  const otherXero = new XeroDriver(otherOwner);
  await otherXero.authorize();

  await expect(otherXero.post('accounts', { organisationId: xero.organisation.id })).rejects.toThrow(
    'xero_not_connected',
  );
});
