import { sumBy } from 'es-toolkit/math';
import { calculateTotals, divideAndRound, type Pricing, type Totals } from './calculate-totals.ts';
import { gstCodeSchema, type GstPortion } from './line-item.ts';

/** Returns a document's totals for each GST code that it uses. */
export function splitByGstCode({ items, deductions = [], ...pricing }: Pricing): GstPortion[] {
  return mapGstCodes((gstCode) =>
    calculateTotals({
      ...pricing,
      items: items.filter((item) => item.gstCode === gstCode),
      deductions: deductions.filter((deduction) => deduction.gstCode === gstCode),
    }),
  );
}

export function sumPortions(portions: readonly GstPortion[]): Totals {
  const subtotalCents = sumBy(portions, (portion) => portion.subtotalCents);
  const gstCents = sumBy(portions, (portion) => portion.gstCents);
  return { subtotalCents, gstCents, totalCents: subtotalCents + gstCents };
}

export function subtractPortions(portions: readonly GstPortion[], subtrahends: readonly GstPortion[]): GstPortion[] {
  return mapGstCodes((gstCode) => {
    const minuend = sumPortions(portions.filter((portion) => portion.gstCode === gstCode));
    const subtrahend = sumPortions(subtrahends.filter((portion) => portion.gstCode === gstCode));
    return {
      subtotalCents: minuend.subtotalCents - subtrahend.subtotalCents,
      gstCents: minuend.gstCents - subtrahend.gstCents,
    };
  });
}

/**
 * Splits `amountCents`, which includes GST, in the proportions of `portions`, whose total must be above 0.
 * Running totals are rounded, so the result adds up to `amountCents`, and the whole total returns `portions` itself.
 */
export function allocateAmount(amountCents: number, portions: readonly GstPortion[]): GstPortion[] {
  const { totalCents } = sumPortions(portions);
  const scaleCents = (cents: number): number => divideAndRound(BigInt(cents) * BigInt(amountCents), BigInt(totalCents));
  const scaleRunningTotal = (count: number): number => scaleCents(sumPortions(portions.slice(0, count)).totalCents);

  return portions
    .map(({ gstCode, gstCents }, index) => ({
      gstCode,
      subtotalCents: scaleRunningTotal(index + 1) - scaleRunningTotal(index) - scaleCents(gstCents),
      gstCents: scaleCents(gstCents),
    }))
    .filter(isNonZero);
}

function mapGstCodes(getAmounts: (gstCode: GstPortion['gstCode']) => Omit<GstPortion, 'gstCode'>): GstPortion[] {
  return gstCodeSchema.options
    .map((gstCode) => {
      const { subtotalCents, gstCents } = getAmounts(gstCode);
      return { gstCode, subtotalCents, gstCents };
    })
    .filter(isNonZero);
}

function isNonZero({ subtotalCents, gstCents }: GstPortion): boolean {
  return subtotalCents !== 0 || gstCents !== 0;
}
