import { uniq } from 'es-toolkit/array';
import { calculateIncludedGst, isGstWithinAmount } from './expense-gst.ts';
import { getUniqueValue } from './get-unique-value.ts';
import { parseReceiptLine, type LabelKind, type ReceiptLine } from './receipt-line.ts';

const FOREIGN_CURRENCY_PATTERN = /\b(USD|NZD|EUR|GBP)\b|(US|NZ)\$|[€£] ?\d/;
/** Below this, two unrelated amounts are too likely to be in the ratio of 11 to 1. */
const MIN_INFERRED_GST_CENTS = 20;
const SMALLEST_BANKNOTE_CENTS = 500;

interface ReceiptAmounts {
  amountCents: number;
  gstCents?: number;
}

/** Returns the total and its GST: by their labels if those agree, and otherwise by arithmetic. */
export function findReceiptAmounts(texts: string[]): ReceiptAmounts | undefined {
  if (texts.some((text) => FOREIGN_CURRENCY_PATTERN.test(text))) return undefined;
  const lines = texts.map(parseReceiptLine);
  const labelledLines = joinSplitLines(lines) ?? lines;
  const isRefund = listAmounts(labelledLines, 'total').some((amountCents) => amountCents < 0);
  return isRefund ? undefined : (readLabelledAmounts(labelledLines) ?? inferAmounts(lines));
}

/**
 * Gives each lone label the lone amount on the next line. Returns null if any label is followed by none or by several,
 * which means that the text is in columns or that amounts precede their labels.
 */
function joinSplitLines(lines: ReceiptLine[]): ReceiptLine[] | null {
  const joinedLines = lines.map((line, index) => {
    if (line.kind === null || line.amountCents !== null || getLoneAmount(lines[index + 2]) !== null) return line;
    return { ...line, amountCents: getLoneAmount(lines[index + 1]) };
  });
  return joinedLines.some(({ kind, amountCents }) => kind !== null && amountCents === null) ? null : joinedLines;
}

function getLoneAmount(line: ReceiptLine | undefined): number | null {
  return line?.hasWords === false ? line.amountCents : null;
}

function readLabelledAmounts(lines: ReceiptLine[]): ReceiptAmounts | undefined {
  const totals = listAmounts(lines, 'total');
  const amountsDue = listAmounts(lines, 'due');
  const gstCents = getUniqueValue(listAmounts(lines, 'gst'));

  const confirmedTotals = gstCents ? [...totals, ...amountsDue].filter((total) => isFullGst(total, gstCents)) : [];
  const amountCents = getUniqueValue(confirmedTotals) ?? getUniqueValue(totals.length > 0 ? totals : amountsDue);
  if (amountCents === undefined || amountCents <= 0) return undefined;
  if (gstCents === undefined) return { amountCents };
  // One of the two was misread, or the total excludes GST.
  return isGstWithinAmount({ amountCents, gstCents }) ? { amountCents, gstCents } : undefined;
}

/** Finds the one amount whose 1/11 is also on the receipt, and that nothing exceeds except the cash tendered. */
function inferAmounts(lines: ReceiptLine[]): ReceiptAmounts | undefined {
  const hasLabel = (kind: LabelKind): boolean => lines.some((line) => line.kind === kind);
  if (!hasLabel('gst') && !hasLabel('total')) return undefined;
  const amounts = uniq(lines.flatMap(({ amountCents }) => amountCents ?? []));

  // Cash is rounded to 5 cents, so the change can differ from the exact difference by 2.
  const isCashTendered = (cashCents: number, totalCents: number): boolean =>
    hasLabel('change') &&
    cashCents % SMALLEST_BANKNOTE_CENTS === 0 &&
    amounts.some((changeCents) => Math.abs(cashCents - totalCents - changeCents) <= 2);

  const candidates = amounts.flatMap((amountCents) =>
    amounts
      .filter((gstCents) => gstCents >= MIN_INFERRED_GST_CENTS && isFullGst(amountCents, gstCents))
      .map((gstCents) => ({ amountCents, gstCents })),
  );
  return getUniqueValue(
    candidates.filter(({ amountCents }) =>
      amounts.every((otherCents) => otherCents <= amountCents || isCashTendered(otherCents, amountCents)),
    ),
  );
}

function isFullGst(amountCents: number, gstCents: number): boolean {
  return Math.abs(calculateIncludedGst(amountCents) - gstCents) <= 1;
}

function listAmounts(lines: ReceiptLine[], kind: LabelKind): number[] {
  return lines.flatMap((line) => (line.kind === kind ? (line.amountCents ?? []) : []));
}
