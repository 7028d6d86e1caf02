import { randomUUID } from 'node:crypto';
import {
  addDays,
  addMonths,
  issueInvoice,
  runMutation,
  toInstant,
  type ExpenseCategory,
  type MutationContext,
} from '@trade-service/domain';
import { buildContent, buildItem, insertClient, insertExpense } from '@trade-service/domain/testing';

const JOBS = [
  { title: 'Hot water replacement', clientName: 'Priya Raman', dollars: 2350, costDollars: 1320 },
  { title: 'Bathroom rough-in', clientName: 'Bay Strata', dollars: 4800, costDollars: 1650 },
  { title: 'Blocked stormwater drain', clientName: 'Corner Café', dollars: 620, costDollars: 770 },
];
const OVERHEADS: [ExpenseCategory, string, number][] = [
  ['fuel', 'Ampol', 41_250],
  ['tools', 'Total Tools', 28_900],
  ['insurance', 'Trade Cover', 16_500],
];

/** Inserts three jobs and some overheads for each month from July to January. Some invoices stay unpaid. */
export async function insertTradingMonths(context: MutationContext): Promise<void> {
  for (const [jobIndex, { title, clientName, dollars, costDollars }] of JOBS.entries()) {
    const clientId = await insertClient(context, clientName);
    for (let monthIndex = 0; monthIndex < 7; monthIndex += 1) {
      const date = addDays(addMonths('2026-07-02', monthIndex), jobIndex * 4);
      const datedContext = { ...context, createdAt: toInstant(date, '12:00', context.business.timezone) };
      const items = [buildItem({ unitPriceCents: dollars * (100 + ((monthIndex * 37) % 60)) })];
      const content = buildContent(clientId, { title, items });
      const [jobId, invoiceId] = [randomUUID(), randomUUID()];
      await runMutation(datedContext, 'createJob', { ...content, jobId, schedule: null });
      await runMutation(datedContext, 'createInvoice', { ...content, jobId, invoiceId, dueDate: null });
      await issueInvoice(datedContext, { invoiceId, contentHash: null });
      await insertExpense(context, { supplier: 'Reece', date, jobId, amountCents: costDollars * 100 });
      const [category, supplier, amountCents] = OVERHEADS[jobIndex] ?? ['other', 'Other', 0];
      await insertExpense(context, { supplier, date, category, amountCents });

      const { totalCents } = await context.store.get('invoices', invoiceId);
      const isUnpaid = (jobIndex === 2 && monthIndex >= 2) || (jobIndex === 0 && monthIndex === 5);
      const payment = { paymentId: randomUUID(), invoiceId, amountCents: totalCents, contentHash: null };
      if (!isUnpaid) {
        await runMutation(context, 'recordPayment', {
          ...payment,
          method: 'transfer',
          receivedAt: datedContext.createdAt,
        });
      }
    }
  }
}
