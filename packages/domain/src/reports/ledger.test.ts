import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { GstCode } from '../money/line-item.ts';
import { BOTH_QUARTERS, buildBas, InvoiceScenario, MIXED_ITEMS, TAXABLE_ITEMS } from '../testing/invoice-scenario.ts';
import { calculateFigures } from './figures.ts';

describe('$1,100 invoiced on 28 June, with $550 paid on 30 June and on 3 July', () => {
  test.for([
    ['accrual', buildBas({ june: [110_000, 10_000] })],
    ['cash', buildBas({ june: [55_000, 5000], september: [55_000, 5000] })],
  ] as const)('on the %s basis', async ([basis, expected]) => {
    const scenario = await InvoiceScenario.issueInvoice('2026-06-28', TAXABLE_ITEMS);
    await scenario.recordPayment('2026-06-30', 55_000);
    await scenario.recordPayment('2026-07-03', 55_000);

    expect(await scenario.getQuarterlyBas(basis)).toEqual(expected);
  });
});

test('once an invoice is settled, both bases have counted the same amounts', async () => {
  const stepArbitrary = fc.record({
    kind: fc.constantFrom('payment', 'adjustment'),
    amountCents: fc.integer({ min: 1, max: 1200 }),
    gstCode: fc.constantFrom<GstCode | null>('GST', 'FREE', null),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 4 }), async (steps) => {
      const scenario = await InvoiceScenario.issueInvoice('2026-06-01', MIXED_ITEMS);
      let balanceCents = 27_000;
      for (const [index, { kind, amountCents, gstCode }] of steps.entries()) {
        const date = `2026-06-1${index}`;
        const stepCents = kind === 'payment' ? amountCents * 23 : amountCents;
        await (kind === 'payment'
          ? scenario.recordPayment(date, stepCents)
          : scenario.issueAdjustmentNote(date, stepCents, gstCode));
        balanceCents -= stepCents;
      }
      if (balanceCents > 0) await scenario.recordPayment('2026-07-02', balanceCents);
      if (balanceCents < 0) await scenario.recordRefund('2026-07-02', -balanceCents);

      const cashFigures = calculateFigures(await scenario.listEntries('cash', BOTH_QUARTERS));
      expect(cashFigures).toEqual(calculateFigures(await scenario.listEntries('accrual', BOTH_QUARTERS)));
    }),
  );
});
