import { describe, expect, test } from 'vitest';
import { getReplacementInvoiceId } from '../invoices/reissue-invoice.ts';
import type { LineItem } from '../money/line-item.ts';
import { runMutation } from '../mutations/phone-mutations.ts';
import {
  buildAcid,
  buildItem,
  buildVisitInvoiceInput,
  createTestContext,
  insertPoolVisit,
  issueVisitInvoice,
  saveVisitItem,
} from '../testing/index.ts';

async function setUpVisitWithAcid() {
  const context = await createTestContext();
  const jobVisit = await insertPoolVisit(context);
  const acid = await saveVisitItem(context, jobVisit);
  const setAcidQuantity = (items: LineItem[], qty: number): LineItem[] =>
    items.map((item) => (item.id === acid.id ? { ...item, qty } : item));
  return { context, jobVisit, acid, setAcidQuantity };
}

test("editing an extra item's line on its draft edits the extra item", async () => {
  const { context, jobVisit, acid, setAcidQuantity } = await setUpVisitWithAcid();
  const input = await buildVisitInvoiceInput(context, [jobVisit]);
  await runMutation(context, 'createInvoice', input);

  const changes = { items: setAcidQuantity(input.items, 5) };
  await runMutation(context, 'updateInvoice', { invoiceId: input.invoiceId, changes, baseItemsHash: null });

  expect((await context.store.get('extraItems', acid.id)).item).toEqual({ ...acid, qty: 5 });
});

describe('the replacement of a void invoice', () => {
  /** The invoice billed 5 of the acid, after an edit of its line. */
  async function setUpVoidInvoice() {
    const { context, jobVisit, acid, setAcidQuantity } = await setUpVisitWithAcid();
    const { id: invoiceId } = await issueVisitInvoice(context, [jobVisit], (items) => setAcidQuantity(items, 5));
    await runMutation(context, 'voidInvoice', { invoiceId });
    async function reissueAndListLines(): Promise<string[]> {
      await runMutation(context, 'reissueInvoice', { invoiceId });
      const { items } = await context.store.get('invoices', getReplacementInvoiceId(invoiceId));
      return items.map(({ qty, description }) => `${qty} ${description}`);
    }
    return { context, jobVisit, acid, reissueAndListLines };
  }

  test("keeps the void invoice's edit of an extra item's line", async () => {
    const { reissueAndListLines } = await setUpVoidInvoice();

    expect(await reissueAndListLines()).toEqual(['1 Tue 12 Jan: Pool service', '5 Tue 12 Jan: Acid']);
  });

  test('leaves out an extra item that was deleted since', async () => {
    const { context, acid, reissueAndListLines } = await setUpVoidInvoice();
    await runMutation(context, 'deleteExtraItem', { extraItemId: acid.id });

    expect(await reissueAndListLines()).toEqual(['1 Tue 12 Jan: Pool service']);
  });

  test('has the quantity of an extra item that was edited since', async () => {
    const { context, jobVisit, acid, reissueAndListLines } = await setUpVoidInvoice();
    await saveVisitItem(context, jobVisit, { ...acid, qty: 1 });

    expect(await reissueAndListLines()).toEqual(['1 Tue 12 Jan: Pool service', '1 Tue 12 Jan: Acid']);
  });

  test('gains an extra item that was added to its visit since', async () => {
    const { context, jobVisit, reissueAndListLines } = await setUpVoidInvoice();
    await saveVisitItem(context, jobVisit, buildAcid({ description: 'Salt' }));

    expect((await reissueAndListLines()).sort()).toEqual([
      '1 Tue 12 Jan: Pool service',
      '2 Tue 12 Jan: Salt',
      '5 Tue 12 Jan: Acid',
    ]);
  });

  test('is linked to the extra item that it gains', async () => {
    const { context, jobVisit, reissueAndListLines } = await setUpVoidInvoice();
    const salt = await saveVisitItem(context, jobVisit, buildAcid({ description: 'Salt' }));

    await reissueAndListLines();

    const { invoiceId } = await context.store.get('visits', jobVisit.visit.id);
    expect(await context.store.get('extraItems', salt.id)).toMatchObject({ invoiceId });
  });

  test('leaves out a late extra item that another invoice has billed since', async () => {
    const { context, jobVisit } = await setUpVisitWithAcid();
    await issueVisitInvoice(context, [jobVisit]);
    await saveVisitItem(context, jobVisit, buildAcid({ description: 'Salt' }));
    const { id: invoiceId } = await issueVisitInvoice(context, [jobVisit], (items) => [...items, buildItem()]);
    await runMutation(context, 'voidInvoice', { invoiceId });
    await issueVisitInvoice(context, [jobVisit]);

    await runMutation(context, 'reissueInvoice', { invoiceId });

    expect((await context.store.get('invoices', getReplacementInvoiceId(invoiceId))).items).toEqual([buildItem()]);
  });

  test('still waives an extra item whose line was removed', async () => {
    const { context, jobVisit } = await setUpVisitWithAcid();
    const { id: invoiceId } = await issueVisitInvoice(context, [jobVisit], (items) => items.slice(0, 1));
    await runMutation(context, 'voidInvoice', { invoiceId });

    await runMutation(context, 'reissueInvoice', { invoiceId });

    const { items } = await context.store.get('invoices', getReplacementInvoiceId(invoiceId));
    expect(items).toMatchObject([{ description: 'Tue 12 Jan: Pool service' }]);
  });
});
