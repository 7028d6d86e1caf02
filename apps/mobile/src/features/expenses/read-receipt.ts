import { addMonths, parseReceiptText, type ReceiptDetails } from '@trade-service/domain';
import { capitalize } from 'es-toolkit/string';
import type { LocalReader } from '../../database/local-schema.ts';
import { findLastExpense } from './expense-queries.ts';

/** An older date is more likely a misread year than an old receipt. */
const MAX_AGE_MONTHS = 24;
const MAX_ACRONYM_LENGTH = 4;

/** Returns the details to suggest for a receipt's `lines`. A known supplier is spelled as it was last saved. */
export async function readReceipt(reader: LocalReader, lines: string[], today: string): Promise<ReceiptDetails> {
  const { supplier, date, ...amounts } = parseReceiptText(lines);
  const details: ReceiptDetails = amounts;
  if (date !== undefined && date <= today && date >= addMonths(today, -MAX_AGE_MONTHS)) details.date = date;
  if (supplier !== undefined) {
    details.supplier = (await findLastExpense(reader, { supplier }))?.supplier ?? toTitleCase(supplier);
  }
  return details;
}

/** Converts a name that is all in capitals, except for what looks like an acronym: "NRMA", or the "BP" in "BP NEWTOWN". */
function toTitleCase(name: string): string {
  if (name !== name.toUpperCase() || name.length <= MAX_ACRONYM_LENGTH) return name;
  return name.replace(/[\p{L}'’]+/gu, (word) => (/[AEIOUY]|^LTD$/.test(word) ? capitalize(word) : word));
}
