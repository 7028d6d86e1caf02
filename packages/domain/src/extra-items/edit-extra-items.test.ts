import { describe, expect, test } from 'vitest';
import { runMutation } from '../mutations/phone-mutations.ts';
import {
  buildAcid,
  buildItem,
  buildVisitInvoiceInput,
  createTestContext,
  insertPoolSeries,
  issueVisitInvoice,
  saveVisitItem,
} from '../testing/index.ts';

/** A series with a done visit on 12 January and a planned one on 19 January. */
async function setUpSeries() {
  const context = await createTestContext();
  const { doneVisit, nextVisit } = await insertPoolSeries(context);
  return { context, job: doneVisit.job, doneVisit, nextVisit };
}

/** A draft invoice for both visits of `setUpSeries`. */
async function setUpDraft() {
  const { context, doneVisit, nextVisit } = await setUpSeries();
  const input = await buildVisitInvoiceInput(context, [doneVisit, nextVisit]);
  await runMutation(context, 'createInvoice', input);
  async function listDraftLines(): Promise<string[]> {
    const { items } = await context.store.get('invoices', input.invoiceId);
    return items.map(({ qty, description }) => `${qty} ${description}`);
  }
  return { context, doneVisit, listDraftLines };
}

test('saving an item with the same id replaces it', async () => {
  const { context, job, doneVisit } = await setUpSeries();
  const acid = await saveVisitItem(context, doneVisit);

  await saveVisitItem(context, doneVisit, { ...acid, qty: 3 });

  expect(await context.store.list('extraItems', 'jobId', job.id)).toMatchObject([{ item: { qty: 3 } }]);
});

test('a done visit of a cancelled job accepts an extra item', async () => {
  const { context, job, doneVisit } = await setUpSeries();
  await runMutation(context, 'cancelJob', { jobId: job.id });

  const acid = await saveVisitItem(context, doneVisit);

  expect(await context.store.get('extraItems', acid.id)).toMatchObject({ visitId: doneVisit.visit.id });
});

test("editing the job's items leaves extra items as they are", async () => {
  const { context, job, nextVisit } = await setUpSeries();
  const acid = await saveVisitItem(context, nextVisit);

  await runMutation(context, 'updateJob', { jobId: job.id, changes: { items: [buildItem()] }, baseItemsHash: null });

  expect((await context.store.get('extraItems', acid.id)).item).toEqual(acid);
});

describe('a visit on a draft invoice', () => {
  test("adds an extra item after the visit's lines", async () => {
    const { context, doneVisit, listDraftLines } = await setUpDraft();

    await saveVisitItem(context, doneVisit);

    expect(await listDraftLines()).toEqual([
      '1 Tue 12 Jan: Pool service',
      '2 Tue 12 Jan: Acid',
      '1 Tue 19 Jan: Pool service',
    ]);
  });

  test("replaces an edited extra item's line", async () => {
    const { context, doneVisit, listDraftLines } = await setUpDraft();
    const acid = await saveVisitItem(context, doneVisit);

    await saveVisitItem(context, doneVisit, { ...acid, qty: 3 });

    expect((await listDraftLines()).filter((line) => line.endsWith('Acid'))).toEqual(['3 Tue 12 Jan: Acid']);
  });

  test("removes a deleted extra item's line", async () => {
    const { context, doneVisit, listDraftLines } = await setUpDraft();
    const acid = await saveVisitItem(context, doneVisit);

    await runMutation(context, 'deleteExtraItem', { extraItemId: acid.id });

    expect(await listDraftLines()).toEqual(['1 Tue 12 Jan: Pool service', '1 Tue 19 Jan: Pool service']);
  });
});

describe('a visit on an issued invoice', () => {
  async function setUpIssuedInvoice() {
    const { context, doneVisit } = await setUpSeries();
    const acid = await saveVisitItem(context, doneVisit);
    return { context, doneVisit, acid, invoice: await issueVisitInvoice(context, [doneVisit]) };
  }

  test('leaves the invoice unchanged by a new extra item', async () => {
    const { context, doneVisit, invoice } = await setUpIssuedInvoice();

    await saveVisitItem(context, doneVisit, buildAcid({ description: 'Salt' }));

    expect(await context.store.get('invoices', invoice.id)).toEqual(invoice);
  });

  test('refuses to edit a billed extra item', async () => {
    const { context, doneVisit, acid } = await setUpIssuedInvoice();

    await expect(saveVisitItem(context, doneVisit, { ...acid, qty: 3 })).rejects.toMatchObject({
      code: 'extra_item_billed',
    });
  });

  test('refuses to delete a billed extra item', async () => {
    const { context, acid } = await setUpIssuedInvoice();

    await expect(runMutation(context, 'deleteExtraItem', { extraItemId: acid.id })).rejects.toMatchObject({
      code: 'extra_item_billed',
    });
  });
});
