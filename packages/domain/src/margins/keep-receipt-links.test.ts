import { v4 as createId } from 'uuid';
import { expect, test } from 'vitest';
import { hashItems } from '../documents/content-hash.ts';
import { updateJob } from '../jobs/update-job.ts';
import type { LineItem } from '../money/line-item.ts';
import {
  buildItem,
  buildMaterial,
  createTestContext,
  insertJobWithItems,
  insertReceipt,
  linkFirstLine,
} from '../testing/index.ts';

const pump = buildMaterial({ id: createId() });

/** A job whose pump is linked to a receipt. `saveStaleEdit` saves items from a phone that has not received the link. */
async function setUpLinkedJob() {
  const context = await createTestContext();
  const job = await insertJobWithItems(context, [pump]);
  const { id: expenseId } = await insertReceipt(context, { jobId: job.id });
  await linkFirstLine(context, job, expenseId);

  async function saveStaleEdit(items: LineItem[]): Promise<LineItem[]> {
    await updateJob(context, { jobId: job.id, changes: { items }, baseItemsHash: hashItems(job.items) });
    return (await context.store.get('jobs', job.id)).items;
  }
  return { context, job, expenseId, saveStaleEdit };
}

test('an edit that predates a link keeps it, on a line that it moved and reworded', async () => {
  const { expenseId, saveStaleEdit } = await setUpLinkedJob();
  const editedPump = { ...pump, description: 'Davey pump', unitCostCents: 41_000 };

  expect(await saveStaleEdit([buildItem(), editedPump])).toStrictEqual([buildItem(), { ...editedPump, expenseId }]);
});

test('an edit that predates the removal of a link does not restore it', async () => {
  const { context, job, expenseId, saveStaleEdit } = await setUpLinkedJob();
  await linkFirstLine(context, job, null);

  expect(await saveStaleEdit([{ ...pump, qty: 2, expenseId }])).toStrictEqual([{ ...pump, qty: 2 }]);
});

test('another line with the same description does not take the link', async () => {
  const { saveStaleEdit } = await setUpLinkedJob();
  const otherPump = buildMaterial({ id: createId() });

  expect(await saveStaleEdit([otherPump])).toStrictEqual([otherPump]);
});

test('a material that becomes a service loses its link', async () => {
  const { saveStaleEdit } = await setUpLinkedJob();
  const service = buildItem({ id: pump.id });

  expect(await saveStaleEdit([service])).toStrictEqual([service]);
});

test('restoring a removed line restores its link', async () => {
  const { context, job, expenseId, saveStaleEdit } = await setUpLinkedJob();
  await saveStaleEdit([]);

  await updateJob(context, { jobId: job.id, changes: { items: [{ ...pump, expenseId }] }, baseItemsHash: null });

  expect((await context.store.get('jobs', job.id)).items).toStrictEqual([{ ...pump, expenseId }]);
});
