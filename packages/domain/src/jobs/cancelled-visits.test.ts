import { describe, expect, test } from 'vitest';
import { runMutation } from '../mutations/phone-mutations.ts';
import {
  buildSeriesSchedule,
  buildVisitInvoiceInput,
  createTestContext,
  insertPoolSeries,
  issueVisitInvoice,
  saveVisitItem,
} from '../testing/index.ts';

/** A series with a done visit on 12 January, and `visit` planned for 19 January. */
async function setUpSeries() {
  const context = await createTestContext();
  const { doneVisit, nextVisit } = await insertPoolSeries(context);
  return { context, doneVisit, ...nextVisit };
}

describe.for(['endSeries', 'cancelJob'] as const)('when %s skips a visit that is on a draft', (mutationName) => {
  async function setUpSkippedVisit() {
    const { context, job, doneVisit, visit } = await setUpSeries();
    const acid = await saveVisitItem(context, { job, visit });
    const input = await buildVisitInvoiceInput(context, [doneVisit, { job, visit }]);
    await runMutation(context, 'createInvoice', input);
    await runMutation(context, mutationName, { jobId: job.id });
    return { store: context.store, invoiceId: input.invoiceId, visit, acid };
  }

  test("the draft loses the visit's lines", async () => {
    const { store, invoiceId } = await setUpSkippedVisit();

    expect((await store.get('invoices', invoiceId)).items).toMatchObject([{ description: 'Tue 12 Jan: Pool service' }]);
  });

  test('the visit and its extra item are on no invoice', async () => {
    const { store, visit, acid } = await setUpSkippedVisit();

    expect(await store.get('visits', visit.id)).toMatchObject({ invoiceId: null });
    expect(await store.get('extraItems', acid.id)).toMatchObject({ invoiceId: null });
  });
});

test("skipping an invoiced visit takes its late extra item off another visit's draft", async () => {
  const { context, job, doneVisit, visit } = await setUpSeries();
  await issueVisitInvoice(context, [{ job, visit }]);
  await runMutation(context, 'startVisit', { visit });
  await saveVisitItem(context, { job, visit });
  const input = await buildVisitInvoiceInput(context, [doneVisit, { job, visit }]);
  await runMutation(context, 'createInvoice', input);

  await runMutation(context, 'skipVisit', { visit });

  const { items } = await context.store.get('invoices', input.invoiceId);
  expect(items).toMatchObject([{ description: 'Tue 12 Jan: Pool service' }]);
});

describe('an invoice in advance', () => {
  test('is refused if another phone replaced its visit first', async () => {
    const { context, job, visit } = await setUpSeries();
    const input = await buildVisitInvoiceInput(context, [{ job, visit }]);
    await runMutation(context, 'scheduleJob', { jobId: job.id, schedule: buildSeriesSchedule('FREQ=WEEKLY;BYDAY=FR') });

    await expect(runMutation(context, 'createInvoice', input)).rejects.toMatchObject({ code: 'stale_items' });
  });

  test('is refused if another phone skipped its visit first', async () => {
    const { context, job, visit } = await setUpSeries();
    const input = await buildVisitInvoiceInput(context, [{ job, visit }]);
    await runMutation(context, 'skipVisit', { visit });

    await expect(runMutation(context, 'createInvoice', input)).rejects.toMatchObject({ code: 'stale_items' });
  });

  test('for a skipped visit is created once the owner chooses their items', async () => {
    const { context, job, visit } = await setUpSeries();
    const input = await buildVisitInvoiceInput(context, [{ job, visit }]);
    await runMutation(context, 'skipVisit', { visit });

    await runMutation(context, 'createInvoice', { ...input, baseItemsHash: null });

    expect(await context.store.get('invoices', input.invoiceId)).toMatchObject({ items: input.items });
  });
});
