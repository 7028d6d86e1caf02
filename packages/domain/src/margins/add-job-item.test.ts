import { expect, test } from 'vitest';
import { buildItem, createTestContext } from '../testing/index.ts';
import { buildMaterial, insertDoneVisits, insertJobWithItems } from '../testing/margin-fixtures.ts';
import { addJobItem } from './add-job-item.ts';

test('addJobItem refuses a 501st line', async () => {
  const context = await createTestContext();
  const job = await insertJobWithItems(
    context,
    Array.from({ length: 500 }, () => buildItem()),
  );

  await expect(addJobItem(context, { jobId: job.id, item: buildMaterial() })).rejects.toMatchObject({
    code: 'too_many_items',
  });
});

test('addJobItem refuses the line that takes a job over 1 MB', async () => {
  const context = await createTestContext();
  const item = buildItem({ description: 'a'.repeat(10_000) });
  const job = await insertJobWithItems(
    context,
    Array.from({ length: 98 }, () => item),
  );

  await expect(addJobItem(context, { jobId: job.id, item })).rejects.toMatchObject({ code: 'too_large' });
});

test("addJobItem leaves a series' done visit at its earlier items", async () => {
  const context = await createTestContext();
  const { job } = await insertDoneVisits(context, [buildItem()], { doneCount: 1 });

  await addJobItem(context, { jobId: job.id, item: buildMaterial() });

  const visits = await context.store.list('visits', 'jobId', job.id);
  expect(visits.find(({ state }) => state === 'done')?.frozenPricing?.items).toEqual([buildItem()]);
});
