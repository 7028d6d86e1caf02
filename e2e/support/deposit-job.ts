import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import type { PhoneDriver } from './phone-driver.ts';
import { writeRecords } from './write-records.ts';
import { createStageInvoice, issueInvoice, recordPayment, updateJob } from '@trade-service/domain';
import { buildItem, insertJobWithItems, TEST_NOW, TEST_TIMES } from '@trade-service/domain/testing';

const DEPOSIT_CENTS = 50_000;

/** Sets up a business whose only visit today is of a $1,931.33 job with a $500.00 deposit, and completes that visit. */
export async function completeDepositJob(phone: PhoneDriver, depositStatus: 'draft' | 'sent' | 'paid'): Promise<void> {
  await phone.setUpBusiness();
  await writeRecords(phone, async (context) => {
    const items = [
      buildItem({ description: 'Lay sandstone path', unitPriceCents: 163_500 }),
      buildItem({ description: 'Paving sand, per tonne', qty: 2.3, unitPriceCents: 5250 }),
    ];
    const job = await insertJobWithItems(context, items, {
      schedule: { ...TEST_TIMES, scheduleType: 'oneoff', rrule: null, dates: [] },
    });
    await updateJob(context, { jobId: job.id, changes: { title: 'Garden path' }, baseItemsHash: null });
    const invoice = { invoiceId: randomUUID(), contentHash: null };
    await createStageInvoice(context, { ...invoice, jobId: job.id, stage: 'deposit', amountCents: DEPOSIT_CENTS });
    if (depositStatus !== 'draft') await issueInvoice(context, invoice);
    if (depositStatus === 'paid') {
      const payment = { paymentId: randomUUID(), amountCents: DEPOSIT_CENTS, receivedAt: TEST_NOW };
      await recordPayment(context, { ...invoice, ...payment, method: 'cash' });
    }
  });
  await phone.tapButtons('Start', 'Complete');
  await expect(phone.getText('Edit invoice first')).toBeVisible();
}
