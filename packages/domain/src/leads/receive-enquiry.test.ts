import { v4 as createId } from 'uuid';
import { expect, test } from 'vitest';
import { leadFields } from '../testing/insert-lead.ts';
import { createTestContext } from '../testing/test-context.ts';
import { receiveEnquiry } from './receive-enquiry.ts';

test('an enquiry becomes a new lead from the website, with a notification that opens it', async () => {
  const context = await createTestContext();
  const leadId = createId();

  await receiveEnquiry(context, { ...leadFields, leadId });

  expect(context.store.getAllRows()).toMatchObject({
    leads: [{ ...leadFields, id: leadId, source: 'website', status: 'new' }],
    notifications: [
      { title: 'New enquiry from Jack Wu', body: 'No hot water', targetTable: 'leads', targetId: leadId },
    ],
  });
});

test('a repeated leadId does nothing', async () => {
  const context = await createTestContext();
  const leadId = createId();
  await receiveEnquiry(context, { ...leadFields, leadId });
  const rowsBefore = context.store.getAllRows();

  await receiveEnquiry(context, { ...leadFields, leadId, name: 'Changed' });

  expect(context.store.getAllRows()).toEqual(rowsBefore);
});

test('a long message is shortened in the notification without splitting an emoji', async () => {
  const context = await createTestContext();

  await receiveEnquiry(context, { ...leadFields, leadId: createId(), message: `a${'💧'.repeat(200)}` });

  expect(context.store.getAllRows().notifications).toMatchObject([{ body: `a${'💧'.repeat(119)}…` }]);
});
