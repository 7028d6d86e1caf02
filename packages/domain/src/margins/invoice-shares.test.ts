import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getInvoicePricing } from '../invoices/invoice.ts';
import { calculateTotals } from '../money/calculate-totals.ts';
import { buildItem, createTestContext, insertAdjustmentNote } from '../testing/index.ts';
import { buildMaterial, insertDoneVisits, issueVisitInvoice } from '../testing/margin-fixtures.ts';
import { getJobMargin } from '../testing/margin-scenarios.ts';
import type { Margin } from './margin.ts';

describe('a monthly invoice for two jobs', () => {
  /** Two visits of a pool job and one of a garden job. Their lines have the same description. */
  async function setUpJobs(poolCents = 10_000, gardenCents = 5000) {
    const context = await createTestContext();
    const pool = await insertDoneVisits(context, [buildItem({ unitPriceCents: poolCents })], { doneCount: 2 });
    const { clientId } = pool.job;
    const garden = await insertDoneVisits(context, [buildItem({ unitPriceCents: gardenCents })], {
      clientId,
      doneCount: 1,
    });
    const getMargins = (): Promise<Margin[]> =>
      Promise.all([pool, garden].map(({ job }) => getJobMargin(context, job)));
    const getIncomes = async (): Promise<number[]> => (await getMargins()).map(({ incomeCents }) => incomeCents);
    return { context, jobVisits: [...pool.jobVisits, ...garden.jobVisits], getMargins, getIncomes };
  }

  test('gives each job its own lines', async () => {
    const { context, jobVisits, getIncomes } = await setUpJobs();
    await issueVisitInvoice(context, jobVisits);

    expect(await getIncomes()).toEqual([20_000, 5000]);
  });

  test('gives a line added for a date to the job visited on it', async () => {
    const { context, jobVisits, getIncomes } = await setUpJobs();
    await issueVisitInvoice(context, jobVisits, (items) => [
      buildItem({ description: 'Tue 19 Jan: Filter' }),
      ...items,
    ]);

    expect(await getIncomes()).toEqual([30_000, 5000]);
  });

  test('divides a discount in proportion', async () => {
    const { context, jobVisits, getIncomes } = await setUpJobs();
    const discount = buildItem({ description: 'Discount', unitPriceCents: -2500 });
    await issueVisitInvoice(context, jobVisits, (items) => [...items, discount]);

    expect(await getIncomes()).toEqual([18_000, 4500]);
  });

  test('counts an added material once, on the job of the line above', async () => {
    const { context, jobVisits, getMargins } = await setUpJobs();
    await issueVisitInvoice(context, jobVisits, (items) => [...items, buildMaterial()]);

    expect((await getMargins()).map(({ materialCents }) => materialCents)).toEqual([40_000, 0]);
  });

  test('has shares that add up to the invoice less its adjustment note', async () => {
    const priceArbitrary = fc.integer({ min: 100, max: 99_999 });
    await fc.assert(
      fc.asyncProperty(
        priceArbitrary,
        priceArbitrary,
        fc.integer({ min: 1, max: 300 }),
        async (pool, garden, noteCents) => {
          const { context, jobVisits, getIncomes } = await setUpJobs(pool, garden);
          const invoice = await issueVisitInvoice(context, jobVisits);
          const note = await insertAdjustmentNote(context, invoice, noteCents);

          const [poolIncome = 0, gardenIncome = 0] = await getIncomes();

          const { subtotalCents } = calculateTotals(getInvoicePricing(invoice, context.business));
          expect(poolIncome + gardenIncome).toBe(subtotalCents - (note.portions[0]?.subtotalCents ?? 0));
        },
      ),
      { numRuns: 20 },
    );
  });
});
