import { v4 as createId } from 'uuid';
import { expect, test } from 'vitest';
import { getReplacementInvoiceId } from '../invoices/reissue-invoice.ts';
import { runMutation } from '../mutations/phone-mutations.ts';
import {
  buildVisitInvoiceInput,
  createTestContext,
  insertPoolVisit,
  issueNewInvoice,
  saveVisitItem,
} from '../testing/index.ts';

/** A done visit with acid, and the input of its invoice. */
async function setUpInvoiceInput() {
  const context = await createTestContext();
  const jobVisit = await insertPoolVisit(context);
  const acid = await saveVisitItem(context, jobVisit);
  const input = await buildVisitInvoiceInput(context, [jobVisit]);
  const getInvoiceId = async (extraItemId: string): Promise<string | null> =>
    (await context.store.get('extraItems', extraItemId)).invoiceId;
  return { context, jobVisit, acid, input, getInvoiceId };
}

test('an extra item cannot be on two invoices', async () => {
  const { context, input } = await setUpInvoiceInput();
  await runMutation(context, 'createInvoice', input);

  const creation = runMutation(context, 'createInvoice', { ...input, invoiceId: createId(), visitIds: [] });

  await expect(creation).rejects.toMatchObject({ code: 'extra_item_billed' });
});

test('an extra item that the invoicing phone had not received stays unbilled', async () => {
  const { context, jobVisit, input, getInvoiceId } = await setUpInvoiceInput();
  const laterItem = await saveVisitItem(context, jobVisit);

  await issueNewInvoice(context, input);

  expect(await getInvoiceId(laterItem.id)).toBeNull();
});

test('an invoice is refused if another phone edited its extra item first', async () => {
  const { context, jobVisit, acid, input } = await setUpInvoiceInput();
  await saveVisitItem(context, jobVisit, { ...acid, qty: 3 });

  await expect(runMutation(context, 'createInvoice', input)).rejects.toMatchObject({ code: 'stale_items' });
});

test('an invoice is refused if another phone deleted its extra item first', async () => {
  const { context, acid, input } = await setUpInvoiceInput();
  await runMutation(context, 'deleteExtraItem', { extraItemId: acid.id });

  await expect(runMutation(context, 'createInvoice', input)).rejects.toMatchObject({ code: 'stale_items' });
});

test('an extra item whose line was removed from its invoice is not billed again', async () => {
  const { context, acid, input, getInvoiceId } = await setUpInvoiceInput();

  await issueNewInvoice(context, { ...input, items: input.items.slice(0, 1) });

  expect(await getInvoiceId(acid.id)).toBe(input.invoiceId);
});

test('deleting its invoice makes an extra item billable again', async () => {
  const { context, acid, input, getInvoiceId } = await setUpInvoiceInput();
  await runMutation(context, 'createInvoice', input);

  await runMutation(context, 'deleteInvoice', input);

  expect(await getInvoiceId(acid.id)).toBeNull();
});

test('voiding its invoice makes an extra item billable again', async () => {
  const { context, acid, input, getInvoiceId } = await setUpInvoiceInput();
  await issueNewInvoice(context, input);

  await runMutation(context, 'voidInvoice', input);

  expect(await getInvoiceId(acid.id)).toBeNull();
});

test('the replacement of a void invoice bills its extra items', async () => {
  const { context, acid, input, getInvoiceId } = await setUpInvoiceInput();
  await issueNewInvoice(context, input);
  await runMutation(context, 'voidInvoice', input);

  await runMutation(context, 'reissueInvoice', input);

  expect(await getInvoiceId(acid.id)).toBe(getReplacementInvoiceId(input.invoiceId));
});
