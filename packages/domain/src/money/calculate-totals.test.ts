import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildItem } from '../testing/index.ts';
import { calculateTotals, findTotalsError } from './calculate-totals.ts';
import type { GstCode, LineItem, TaxMode } from './line-item.ts';

function buildLine(qty: number, unitPriceCents: number, gstCode: GstCode = 'GST'): LineItem {
  return buildItem({ qty, unitPriceCents, gstCode });
}

const mixedLines = [buildLine(2, 10_000), buildLine(1, 5000, 'FREE')];

test.each<{ name: string; items: LineItem[]; taxMode?: TaxMode; gstRegistered?: boolean; expected: number[] }>([
  { name: 'taxable and GST-free lines', items: mixedLines, expected: [25_000, 2000, 27_000] },
  {
    name: 'an unregistered business charges no GST',
    items: mixedLines,
    gstRegistered: false,
    expected: [25_000, 0, 25_000],
  },
  {
    name: 'GST is rounded per line',
    items: [buildLine(1, 1005), buildLine(1, 1005), buildLine(1, 1005)],
    expected: [3015, 303, 3318],
  },
  { name: 'half a cent of GST rounds up', items: [buildLine(2.3, 5250)], expected: [12_075, 1208, 13_283] },
  {
    name: 'line amounts are rounded before they are summed',
    items: [buildLine(1.5, 1001, 'FREE'), buildLine(1.5, 1001, 'FREE')],
    expected: [3004, 0, 3004],
  },
  { name: 'GST comes from the unrounded amount', items: [buildLine(1.5, 1003)], expected: [1505, 150, 1655] },
  { name: 'a discount cancels an equal line', items: [buildLine(1, 1005), buildLine(1, -1005)], expected: [0, 0, 0] },
  {
    name: 'an inclusive price is the total',
    items: [buildLine(1, 6000)],
    taxMode: 'inclusive',
    expected: [5455, 545, 6000],
  },
  { name: 'no items', items: [], expected: [0, 0, 0] },
  { name: 'a product that floating point rounds down', items: [buildLine(0.57, 2500)], expected: [1425, 143, 1568] },
])('calculateTotals: $name', ({ items, taxMode = 'exclusive', gstRegistered = true, expected }) => {
  const [subtotalCents, gstCents, totalCents] = expected;

  expect(calculateTotals({ items, taxMode, gstRegistered })).toEqual({ subtotalCents, gstCents, totalCents });
});

test('any line and its discount total zero in either tax mode', async () => {
  const taxModes = fc.constantFrom<TaxMode>('exclusive', 'inclusive');

  await fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 999_999 }),
      fc.nat(1_000_000),
      taxModes,
      (thousandths, priceCents, taxMode) => {
        const items = [buildLine(thousandths / 1000, priceCents), buildLine(thousandths / 1000, -priceCents)];
        expect(calculateTotals({ items, taxMode, gstRegistered: true })).toEqual({
          subtotalCents: 0,
          gstCents: 0,
          totalCents: 0,
        });
      },
    ),
  );
});

test.each([
  { name: 'exactly $10,000,000', items: [buildLine(1, 1_000_000_000, 'FREE')], code: undefined },
  {
    name: 'a cent over',
    items: [buildLine(1, 1_000_000_000, 'FREE'), buildLine(1, 1, 'FREE')],
    code: 'total_too_large',
  },
  { name: 'over by its GST', items: [buildLine(1, 950_000_000)], code: 'total_too_large' },
  { name: 'negative', items: [buildLine(1, -1)], code: 'total_negative' },
  {
    name: 'a taxable discount on GST-free work',
    items: [buildLine(1, 10_000, 'FREE'), buildLine(1, -1000)],
    code: 'gst_negative',
  },
])('findTotalsError on a total that is $name gives $code', ({ items, code }) => {
  expect(findTotalsError({ items, taxMode: 'exclusive', gstRegistered: true })?.code).toBe(code);
});
