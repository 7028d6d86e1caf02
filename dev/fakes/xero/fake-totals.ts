import type { FakeDocumentInput, FakeLine } from './fake-records.ts';

/** Rounds as Xero does: each line's amount to the cent, and then each line's tax. It shares no code with the domain. */
export function calculateFakeTotals({ LineItems, LineAmountTypes }: FakeDocumentInput): {
  Total: number;
  TotalTax: number;
} {
  let totalCents = 0;
  let taxCents = 0;
  for (const line of LineItems) {
    const amountCents = roundHalfAway((Math.round(line.Quantity * 10_000) * toCents(line.UnitAmount)) / 10_000);
    const lineTaxCents = calculateLineTax(line, amountCents, LineAmountTypes);
    taxCents += lineTaxCents;
    totalCents += amountCents + (LineAmountTypes === 'Exclusive' ? lineTaxCents : 0);
  }
  return { Total: totalCents / 100, TotalTax: taxCents / 100 };
}

export function addDollars(left: number, right: number): number {
  return (toCents(left) + toCents(right)) / 100;
}

function calculateLineTax({ TaxType, TaxAmount }: FakeLine, amountCents: number, lineAmountTypes: string): number {
  if (lineAmountTypes === 'NoTax') return 0;
  if (TaxAmount !== undefined) return toCents(TaxAmount);
  if (TaxType !== 'OUTPUT' && TaxType !== 'INPUT') return 0;
  return lineAmountTypes === 'Inclusive'
    ? amountCents - roundHalfAway(amountCents / 1.1)
    : roundHalfAway(amountCents / 10);
}

function toCents(dollars: number): number {
  return Math.round(dollars * 100);
}

function roundHalfAway(value: number): number {
  return Math.sign(value) * Math.round(Math.abs(value));
}
