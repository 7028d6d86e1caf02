import { omitBy } from 'es-toolkit/object';
import { findReceiptAmounts } from './receipt-amounts.ts';
import { findReceiptDate } from './receipt-date.ts';
import { findReceiptSupplier } from './receipt-supplier.ts';

/** Longer lines are prose, such as terms and conditions. The limit also bounds the cost of the patterns. */
const MAX_LINE_LENGTH = 200;

export interface ReceiptDetails {
  supplier?: string;
  date?: string;
  amountCents?: number;
  gstCents?: number;
}

/** Returns the details in the recognised text of a receipt. A field that is missing or ambiguous is omitted. */
export function parseReceiptText(recognizedLines: string[]): ReceiptDetails {
  const lines = recognizedLines
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter((line) => line !== '' && line.length <= MAX_LINE_LENGTH);
  const details = { supplier: findReceiptSupplier(lines), date: findReceiptDate(lines), ...findReceiptAmounts(lines) };
  return omitBy(details, (value) => value === undefined);
}
