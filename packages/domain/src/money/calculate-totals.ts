import { sumBy } from 'es-toolkit/math';
import { DomainError } from '../errors/domain-error.ts';
import { deriveId } from '../fields/id.ts';
import { limits } from '../limits.ts';
import type { Deduction, LineItem, TaxMode } from './line-item.ts';

export interface Pricing {
  items: readonly LineItem[];
  taxMode: TaxMode;
  gstRegistered: boolean;
  deductions?: readonly Deduction[];
}

export interface Totals {
  subtotalCents: number;
  gstCents: number;
  totalCents: number;
}

export function calculateTotals(pricing: Pricing): Totals {
  const { items, taxMode, gstRegistered, deductions = [] } = pricing;
  const amountCents = sumBy([...items, ...getDeductionLines(pricing)], calculateLineAmount);
  const gstCents = gstRegistered
    ? sumBy(items, (item) => calculateLineGst(item, taxMode)) - sumBy(deductions, (deduction) => deduction.gstCents)
    : 0;
  const subtotalCents = taxMode === 'inclusive' ? amountCents - gstCents : amountCents;
  return { subtotalCents, gstCents, totalCents: subtotalCents + gstCents };
}

/** Returns the lines that show a document's deductions, priced like its items. */
export function getDeductionLines({ deductions = [], taxMode, gstRegistered }: Pricing): LineItem[] {
  const isGstIncluded = taxMode === 'inclusive' || !gstRegistered;
  return deductions.map(({ invoiceId, description, gstCode, subtotalCents, gstCents }) => ({
    id: deriveId(invoiceId, `deduction ${gstCode}`),
    description,
    kind: 'service',
    qty: 1,
    unitPriceCents: 0 - subtotalCents - (isGstIncluded ? gstCents : 0),
    gstCode,
  }));
}

/** Returns quantity × price in cents. It includes GST only if the price does. */
export function calculateLineAmount(item: Pick<LineItem, 'qty' | 'unitPriceCents'>): number {
  return divideAndRound(multiplyInMillicents(item), 1000n);
}

/** `percentage` has at most 3 decimals. */
export function calculatePercentage(amountCents: number, percentage: number): number {
  return divideAndRound(BigInt(amountCents) * BigInt(Math.round(percentage * 1000)), 100_000n);
}

export function assertValidTotals(pricing: Pricing): void {
  const error = findTotalsError(pricing);
  if (error) throw error;
}

export function findTotalsError(pricing: Pricing): DomainError | null {
  const { gstCents, totalCents } = calculateTotals(pricing);
  if (totalCents < 0) return new DomainError('total_negative', `totalCents is ${totalCents}; expected at least 0`);
  if (gstCents < 0) return new DomainError('gst_negative', `gstCents is ${gstCents}; expected at least 0`);
  if (totalCents > limits.amountCents) {
    return new DomainError('total_too_large', `totalCents is ${totalCents}; expected at most ${limits.amountCents}`);
  }
  return null;
}

function calculateLineGst(item: LineItem, taxMode: TaxMode): number {
  if (item.gstCode !== 'GST') return 0;
  if (taxMode === 'inclusive') return divideAndRound(BigInt(calculateLineAmount(item)), 11n);
  return divideAndRound(multiplyInMillicents(item), 10_000n);
}

function multiplyInMillicents({ qty, unitPriceCents }: Pick<LineItem, 'qty' | 'unitPriceCents'>): bigint {
  return BigInt(Math.round(qty * 1000)) * BigInt(unitPriceCents);
}

/** Rounds half away from zero, so that a discount cancels an equal line. */
export function divideAndRound(dividend: bigint, divisor: bigint): number {
  const offset = dividend < 0n ? -divisor : divisor;
  return Number((2n * dividend + offset) / (2n * divisor));
}
