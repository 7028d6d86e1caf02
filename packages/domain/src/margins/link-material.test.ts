import { v4 as createId } from 'uuid';
import { expect, test } from 'vitest';
import { hashContent } from '../documents/content-hash.ts';
import { updateJob } from '../jobs/update-job.ts';
import type { LineItem } from '../money/line-item.ts';
import { getSavedItemFields } from '../price-book/saved-item.ts';
import { buildItem, createTestContext } from '../testing/index.ts';
import { buildMaterial, insertJobWithItems, insertReceipt, linkFirstLine } from '../testing/margin-fixtures.ts';

async function setUpJob() {
  const context = await createTestContext();
  const job = await insertJobWithItems(context, [buildMaterial()]);
  const { id: expenseId } = await insertReceipt(context, { jobId: job.id });
  const setItems = (items: LineItem[]): Promise<void> =>
    updateJob(context, { jobId: job.id, changes: { items }, baseItemsHash: null });
  return { context, job, expenseId, setItems };
}

test('a link leaves the content hash unchanged', async () => {
  const { context, job, expenseId } = await setUpJob();

  await linkFirstLine(context, job, expenseId);

  expect(hashContent(await context.store.get('jobs', job.id), true)).toBe(hashContent(job, true));
});

test('linkMaterial finds a line that another phone moved', async () => {
  const { context, job, expenseId, setItems } = await setUpJob();
  await setItems([buildItem(), buildMaterial()]);

  await linkFirstLine(context, job, expenseId);

  expect((await context.store.get('jobs', job.id)).items).toEqual([buildItem(), buildMaterial({ expenseId })]);
});

test('linkMaterial finds a line that another phone reworded', async () => {
  const { context, job, expenseId, setItems } = await setUpJob();
  const rewordedLine = buildMaterial({ id: createId(), description: 'Davey pump' });
  await setItems([rewordedLine]);

  await linkFirstLine(context, { ...job, items: [{ ...rewordedLine, description: 'Pump' }] }, expenseId);

  expect((await context.store.get('jobs', job.id)).items).toEqual([{ ...rewordedLine, expenseId }]);
});

test('linkMaterial refuses a line that another phone removed', async () => {
  const { context, job, expenseId, setItems } = await setUpJob();
  await setItems([buildMaterial({ description: 'Valve' })]);

  await expect(linkFirstLine(context, job, expenseId)).rejects.toMatchObject({ code: 'material_removed' });
});

test('linkMaterial refuses an unknown expense', async () => {
  const { context, job } = await setUpJob();

  await expect(linkFirstLine(context, job, createId())).rejects.toMatchObject({ code: 'not_found' });
});

test('a null expenseId removes the link', async () => {
  const { context, job, expenseId } = await setUpJob();
  await linkFirstLine(context, job, expenseId);

  await linkFirstLine(context, job, null);

  expect((await context.store.get('jobs', job.id)).items).toStrictEqual([buildMaterial()]);
});

test('a saved item leaves out the link', () => {
  expect(getSavedItemFields(buildMaterial({ expenseId: createId() }), 'exclusive')).not.toHaveProperty('expenseId');
});
