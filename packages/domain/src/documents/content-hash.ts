import { NIL as NIL_UUID, v5 as uuidV5 } from 'uuid';
import { z } from 'zod';
import { DomainError } from '../errors/domain-error.ts';
import type { Deduction, LineItem } from '../money/line-item.ts';
import type { DocumentContent } from './document-content.ts';

// Staleness is detected by hash, not by a counter: two offline phones can reach the same count with different items.

interface HashedContent extends DocumentContent {
  deductions?: readonly Deduction[];
  /** An invoice's. Null follows the payment terms. */
  dueDate?: string | null;
  /** A quote's. */
  expiresOn?: string;
}

const DEADLINE_SEPARATOR = '/';

/** The `hashItems` of the list that an edit started from. Null overwrites, after the user has chosen to. */
export const baseItemsHashSchema = z.string().nullable();

/** Leaves out `expenseId`, so that linking a receipt makes no other edit or send stale. */
export function hashItems(items: readonly LineItem[]): string {
  return hashValues(
    items.map((item) => [item.description, item.kind, item.qty, item.unitPriceCents, item.gstCode, item.unitCostCents]),
  );
}

/** Identifies the content that the user saw when they sent or issued a document. */
export function hashContent(content: HashedContent, gstRegistered: boolean): string {
  const { clientId, locationId, title, items, taxMode, notes, deductions = [] } = content;
  // A deduction's description is left out, because it changes when the server numbers the deposit.
  const deductionKeys = deductions
    .map(({ invoiceId, gstCode, subtotalCents, gstCents }) => `${invoiceId} ${gstCode} ${subtotalCents} ${gstCents}`)
    .sort();
  const values = [clientId, locationId, title, hashItems(items), taxMode, notes, deductionKeys, gstRegistered];
  return [hashValues(values), content.expiresOn ?? content.dueDate ?? ''].join(DEADLINE_SEPARATOR);
}

/** Returns the due or expiry date that `contentHash` was made with. */
export function getHashedDeadline(contentHash: string): string | null {
  return contentHash.split(DEADLINE_SEPARATOR)[1] || null;
}

export function assertItemsUnchanged(items: readonly LineItem[], baseItemsHash: string | null): void {
  const itemsHash = hashItems(items);
  if (baseItemsHash !== null && baseItemsHash !== itemsHash) {
    throw new DomainError('stale_items', `baseItemsHash is ${baseItemsHash}; expected ${itemsHash}`);
  }
}

export function assertContentUnchanged(content: HashedContent, gstRegistered: boolean, contentHash: string): void {
  const currentHash = hashContent(content, gstRegistered);
  if (contentHash !== currentHash) {
    throw new DomainError('stale_document', `contentHash is ${contentHash}; expected ${currentHash}`);
  }
}

function hashValues(values: unknown[]): string {
  return uuidV5(JSON.stringify(values), NIL_UUID);
}
