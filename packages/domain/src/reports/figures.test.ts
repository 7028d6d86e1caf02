import { describe, expect, test } from 'vitest';
import { buildItem, createTestContext } from '../testing/index.ts';
import { InvoiceScenario, JUNE_QUARTER, MIXED_ITEMS, TAXABLE_ITEMS } from '../testing/invoice-scenario.ts';
import { calculateCategoryTotals, calculateFigures, calculateMonthFigures, type Figures } from './figures.ts';
import { buildLedger, type LedgerEntry, type ReportedExpense } from './ledger.ts';

describe('G1', () => {
  test('includes GST-free lines and excludes lines with no GST code, which are still income', async () => {
    const items = [...MIXED_ITEMS, buildItem({ unitPriceCents: 700, gstCode: 'NONE' })];
    const scenario = await InvoiceScenario.issueInvoice('2026-06-01', items);

    expect(calculateFigures(await scenario.listEntries('accrual', JUNE_QUARTER))).toMatchObject({
      sales: 27_000,
      income: 25_700,
    });
  });

  test('excludes an invoice issued before the business registered', async () => {
    const scenario = await InvoiceScenario.issueInvoice('2026-06-01', TAXABLE_ITEMS, { gstRegistered: false });
    scenario.context.business = { ...scenario.context.business, gstRegistered: true };

    expect(calculateFigures(await scenario.listEntries('accrual', JUNE_QUARTER))).toMatchObject({
      sales: 0,
      gstOnSales: 0,
      income: 100_000,
    });
  });
});

describe('expenses', () => {
  const expenses: ReportedExpense[] = [
    { id: 'a', supplier: 'Ampol', date: '2026-04-01', category: 'fuel', amountCents: 11_000, gstCents: 1000 },
    { id: 'b', supplier: 'Reece', date: '2026-06-30', category: 'materials', amountCents: 44_000, gstCents: 4000 },
    { id: 'c', supplier: 'Reece', date: '2026-06-30', category: 'materials', amountCents: -5500, gstCents: -500 },
    { id: 'd', supplier: 'Reece', date: '2026-07-01', category: 'materials', amountCents: 990, gstCents: 90 },
  ];

  async function listJuneQuarterEntries(gstRegistered: boolean): Promise<LedgerEntry[]> {
    const { business } = await createTestContext({ business: { gstRegistered } });
    return buildLedger({ histories: [], expenses }, { business, basis: 'cash', range: JUNE_QUARTER });
  }

  test.for([true, false])(
    'keep the GST that they were saved with when gstRegistered is now %s',
    async (gstRegistered) => {
      const expected: Partial<Figures> = { expenses: 45_000, profit: -45_000, gstOnPurchases: 4500, netGst: -4500 };
      expect(calculateFigures(await listJuneQuarterEntries(gstRegistered))).toMatchObject(expected);
    },
  );

  test('categories are net of supplier refunds, largest first', async () => {
    expect(calculateCategoryTotals(await listJuneQuarterEntries(true))).toEqual([
      { category: 'materials', amountCents: 35_000 },
      { category: 'fuel', amountCents: 10_000 },
    ]);
  });

  test('a month with no records is listed with zeros', async () => {
    const months = calculateMonthFigures(await listJuneQuarterEntries(true), JUNE_QUARTER);

    expect(months.map(({ month, expenses: expenseCents }) => [month, expenseCents])).toEqual([
      ['2026-04', 10_000],
      ['2026-05', 0],
      ['2026-06', 35_000],
    ]);
  });
});
