import { z } from 'zod';
import type { Business } from '../business/business.ts';
import { documentContentSchema } from '../documents/document-content.ts';
import { buyerSchema, sellerSchema } from '../documents/parties.ts';
import { DomainError } from '../errors/domain-error.ts';
import { idSchema } from '../fields/id.ts';
import type { Pricing } from '../money/calculate-totals.ts';
import { amountCentsSchema } from '../money/line-item.ts';
import { addDays } from '../time/local-time.ts';
import { dateSchema, instantSchema } from '../time/time-schemas.ts';

export const invoiceFieldsSchema = documentContentSchema.extend({
  /** Null on a draft that follows the payment terms. */
  dueDate: dateSchema.nullable(),
});
export type InvoiceFields = z.infer<typeof invoiceFieldsSchema>;

export const invoiceSchema = invoiceFieldsSchema.extend({
  id: idSchema,
  jobId: idSchema.nullable(),
  status: z.enum(['draft', 'sent', 'partially_paid', 'paid', 'void']),
  paidCents: z.int(),
  createdAt: instantSchema,
  // Issuing sets the fields below, and nothing changes them afterwards.
  number: z.string().nullable(),
  publicToken: z.string().nullable(),
  issueDate: dateSchema.nullable(),
  totalCents: amountCentsSchema.nullable(),
  seller: sellerSchema.nullable(),
  buyer: buyerSchema.nullable(),
});
export type Invoice = z.infer<typeof invoiceSchema>;

export const paymentSchema = z.object({
  id: idSchema,
  invoiceId: idSchema,
  /** Negative on a reversal. */
  amountCents: amountCentsSchema,
  method: z.enum(['card', 'cash', 'transfer']),
  receivedAt: instantSchema,
  reversedPaymentId: idSchema.nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

export type InvoiceDisplayStatus = Invoice['status'] | 'overdue';

export function getInvoiceDisplayStatus(invoice: Invoice, today: string): InvoiceDisplayStatus {
  const isPastDue = invoice.dueDate !== null && invoice.dueDate < today;
  return isPastDue && getBalanceCents(invoice) > 0 ? 'overdue' : invoice.status;
}

/** Returns what the client owes: 0 on a draft or void invoice, and negative after an overpayment. */
export function getBalanceCents({ status, totalCents, paidCents }: Invoice): number {
  return totalCents === null || status === 'void' ? 0 : totalCents - paidCents;
}

export function getIssuedStatus(totalCents: number, paidCents: number): Invoice['status'] {
  if (paidCents >= totalCents) return 'paid';
  return paidCents > 0 ? 'partially_paid' : 'sent';
}

export function getInvoicePricing({ items, taxMode, seller }: Invoice, business: Business): Pricing {
  return { items, taxMode, gstRegistered: (seller ?? business).gstRegistered };
}

export function getInvoiceHeading(gstRegistered: boolean): string {
  return gstRegistered ? 'Tax Invoice' : 'Invoice';
}

/** Returns the due date that a draft gets if it is issued on `issueDate`. */
export function resolveDueDate(dueDate: string | null, issueDate: string, business: Business): string {
  if (dueDate === null) return addDays(issueDate, business.paymentTermsDays);
  return dueDate < issueDate ? issueDate : dueDate;
}

export function assertInvoiceIsDraft({ id, status }: Invoice): void {
  if (status !== 'draft') {
    throw new DomainError('invoice_not_draft', `Invoice ${id} has status ${status}; expected draft`);
  }
}
