import { divideAndRound } from '../money/calculate-totals.ts';

/** A supplier may round the GST of each line, which can take a receipt's GST slightly past 1/11 of its total. */
const ROUNDING_ALLOWANCE_CENTS = 5;

/** Returns the GST in an amount that is fully taxable. */
export function calculateIncludedGst(amountCents: number): number {
  return divideAndRound(BigInt(amountCents), 11n);
}

/** Returns whether `gstCents` is between 0 and the GST that `amountCents` can include. Both are negative on a refund. */
export function isGstWithinAmount({ amountCents, gstCents }: { amountCents: number; gstCents: number }): boolean {
  const magnitudeCents = Math.abs(amountCents);
  const maxGstCents = Math.min(magnitudeCents, calculateIncludedGst(magnitudeCents) + ROUNDING_ALLOWANCE_CENTS);
  return gstCents * amountCents >= 0 && Math.abs(gstCents) <= maxGstCents;
}
