import { expect, test } from 'vitest';
import { runMutation } from '../mutations/phone-mutations.ts';
import { createTestContext, insertIssuedInvoice } from '../testing/index.ts';
import { updateBusiness } from './update-business.ts';

test('updateBusiness refuses a next invoice number that was used', async () => {
  const context = await createTestContext();
  await insertIssuedInvoice(context);

  await expect(updateBusiness(context, { changes: { nextInvoiceNo: 1 } })).rejects.toMatchObject({
    code: 'number_already_used',
  });
});

test('updateBusiness allows numbering to restart under a new prefix', async () => {
  const context = await createTestContext();
  await insertIssuedInvoice(context);

  await updateBusiness(context, { changes: { invoicePrefix: '2027-', nextInvoiceNo: 1 } });

  expect((await insertIssuedInvoice(context)).number).toBe('2027-0001');
});

test('a change of bank details enqueues an email to the owner', async () => {
  const context = await createTestContext();

  await updateBusiness(context, { changes: { payId: 'pay@example.com', email: 'new@example.com' } });

  expect(context.enqueuedTasks).toEqual([{ name: 'emailBankDetailsChange', previousEmail: 'hello@example.com' }]);
});

test('another change enqueues no email', async () => {
  const context = await createTestContext();

  await updateBusiness(context, { changes: { name: 'Bay Plumbing' } });

  expect(context.enqueuedTasks).toEqual([]);
});

test('a new defaultTaxMode replaces callOutTaxMode', async () => {
  const context = await createTestContext();

  await updateBusiness(context, { changes: { defaultTaxMode: 'inclusive' } });

  expect(await context.store.get('businesses', context.business.id)).toMatchObject({ callOutTaxMode: 'inclusive' });
});

test('a new callOutTaxMode leaves defaultTaxMode', async () => {
  const context = await createTestContext();

  await updateBusiness(context, { changes: { callOutTaxMode: 'inclusive' } });

  expect(await context.store.get('businesses', context.business.id)).toMatchObject({
    callOutTaxMode: 'inclusive',
    defaultTaxMode: 'exclusive',
  });
});

test('a phone cannot set the subscription state', async () => {
  const context = await createTestContext();

  await runMutation(context, 'updateBusiness', { changes: { subscriptionState: 'active' } });

  expect(await context.store.get('businesses', context.business.id)).toMatchObject({ subscriptionState: 'trial' });
});
