import { randomUUID } from 'node:crypto';
import { completeVisit, DomainError, type Invoice, type MutationName } from '@trade-service/domain';
import { buildSeriesSchedule, insertJob, listJobVisits } from '@trade-service/domain/testing';
import { partition } from 'es-toolkit/array';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { planInvoices } from '../../../../../dev/testing/plan-invoices.ts';
import { makeRandomEdit } from '../../../../../dev/testing/random-edits.ts';
import { test } from '../../../../../dev/testing/server-test.ts';
import { TestOwner } from '../../../../../dev/testing/test-owner.ts';
import { TestPhone } from '../../../../../dev/testing/test-phone.ts';
import { createPlannedInvoice } from './create-planned-invoice.ts';

type Action = MutationName | 'billVisits' | 'sync';

const actions: Action[] = [
  'billVisits',
  'billVisits',
  'sync',
  'sync',
  'voidInvoice',
  'reissueInvoice',
  'deleteInvoice',
  'saveExtraItem',
];
const stepArbitrary = fc.record({ isFirstPhone: fc.boolean(), action: fc.constantFrom(...actions), choice: fc.nat(3) });
const visitDates = ['2027-01-12', '2027-01-13', '2027-01-14', '2027-01-15'];

/** Bills the phone's unbilled visits through `lastDate`. Reversing a payment issues the invoice offline and leaves it voidable. */
async function billVisits(phone: TestPhone, lastDate: string | null): Promise<void> {
  for (const plannedInvoice of await planInvoices(phone, lastDate)) {
    const invoiceId = await createPlannedInvoice(phone.account, plannedInvoice);
    const paymentId = randomUUID();
    const receivedAt = '2027-01-15T00:00:00.000Z';
    const payment = { paymentId, invoiceId, amountCents: 100, receivedAt, contentHash: null };
    await phone.mutate('recordPayment', { ...payment, method: 'cash' });
    await phone.mutate('reversePayment', { paymentId });
  }
}

async function runAction(phone: TestPhone, action: Action, choice: number): Promise<void> {
  try {
    if (action === 'sync') await phone.sync();
    else if (action === 'billVisits') await billVisits(phone, visitDates[choice] ?? null);
    else await makeRandomEdit(phone, { name: action, choice });
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
  }
}

test(
  'however two phones bill, void and reissue, each visit and extra item is charged once',
  { timeout: 120_000 },
  async ({ server }) => {
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 15, maxLength: 30 }), async (steps) => {
      const owner = await TestOwner.create(server);
      await owner.write(async (context) => {
        const job = await insertJob(context, buildSeriesSchedule('FREQ=DAILY;COUNT=4'));
        for (const visit of await listJobVisits(context.store, job.id)) await completeVisit(context, { visit });
      });
      const phones = [await TestPhone.create(owner), await TestPhone.create(owner)] as const;
      for (const phone of phones) await phone.sync();

      for (const { isFirstPhone, action, choice } of steps)
        await runAction(phones[isFirstPhone ? 0 : 1], action, choice);
      for (const phone of phones) await phone.sync();
      await billVisits(phones[1], null);
      await phones[1].sync();
      phones.forEach((phone) => phone.stop());

      const { invoices, extraItems = [] } = await owner.getAllRows();
      const chargedLines = (invoices as Invoice[])
        .filter(({ status }) => status !== 'void')
        .flatMap(({ items }) => items);
      const [regularLines, extraLines] = partition(chargedLines, ({ description }) => description.endsWith('Labour'));
      expect(regularLines.map(({ description }) => description.slice(4, 6)).sort()).toEqual(['12', '13', '14', '15']);
      expect(extraLines.map(({ id }) => id).sort()).toEqual(extraItems.map(({ id }) => id).sort());
    });

    await fc.assert(property, { seed: 2027, numRuns: 20, endOnFailure: true });
  },
);
