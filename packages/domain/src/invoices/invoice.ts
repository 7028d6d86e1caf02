import { z } from 'zod';
import type { Business } from '../business/business.ts';
import { documentContentSchema } from '../documents/document-content.ts';
import { buyerSchema, sellerSchema } from '../documents/parties.ts';
import { DomainError } from '../errors/domain-error.ts';
import { idSchema } from '../fields/id.ts';
import type { Pricing } from '../money/calculate-totals.ts';
import { amountCentsSchema, deductionSchema } from '../money/line-item.ts';
import { addDays } from '../time/local-time.ts';
import { dateSchema, instantSchema } from '../time/time-schemas.ts';

export const invoiceFieldsSchema = documentContentSchema.extend({
  /** Null on a draft that follows the payment terms. */
  dueDate: dateSchema.nullable(),
  /** Takes effect when the invoice is sent, if the business takes card payments. */
  shouldAddPaymentLink: z.boolean(),
});
export type InvoiceFields = z.infer<typeof invoiceFieldsSchema>;

export const stageSchema = z.enum(['deposit', 'progress']);

export const invoiceSchema = invoiceFieldsSchema.extend({
  id: idSchema,
  jobId: idSchema.nullable(),
  /** Set, instead of `jobId`, on an invoice for work beyond that job's price. It counts only in the job's margin. */
  extraJobId: idSchema.nullable(),
  /** The visits and extra items that it was created for. A void invoice keeps the lists, for its replacement. */
  visitIds: z.array(idSchema),
  extraItemIds: z.array(idSchema),
  status: z.enum(['draft', 'sent', 'partially_paid', 'paid', 'void']),
  /** Set on an invoice for part of a job, which the job's next ordinary invoice deducts. */
  stage: stageSchema.nullable(),
  deductions: z.array(deductionSchema),
  paidCents: z.int(),
  /** The total of its adjustment notes. */
  adjustedCents: z.int(),
  /** The public page, once it offers card payment. */
  paymentLinkUrl: z.string().nullable(),
  voidedAt: instantSchema.nullable(),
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
  /** The id of Stripe's PaymentIntent or Refund. Null on what the owner recorded. */
  externalRef: z.string().nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

export type InvoiceDisplayStatus = Invoice['status'] | 'overdue' | 'credited';

export function getInvoiceDisplayStatus(invoice: Invoice, today: string): InvoiceDisplayStatus {
  if (invoice.status === 'paid' && invoice.paidCents === 0 && invoice.adjustedCents > 0) return 'credited';
  const isPastDue = invoice.dueDate !== null && invoice.dueDate < today;
  return isPastDue && getBalanceCents(invoice) > 0 ? 'overdue' : invoice.status;
}

/** Returns what the client owes: 0 on a draft or void invoice, and negative after an overpayment. */
export function getBalanceCents({ status, totalCents, paidCents, adjustedCents }: Invoice): number {
  return totalCents === null || status === 'void' ? 0 : totalCents - paidCents - adjustedCents;
}

/** Returns what the client paid beyond what they owe, which on a void invoice is all of it. */
export function getOverpaidCents(invoice: Invoice): number {
  return invoice.status === 'void' ? invoice.paidCents : Math.max(0, 0 - getBalanceCents(invoice));
}

/** Returns true if the invoice has been issued and is not void. */
export function isInForce({ status }: Invoice): boolean {
  return status !== 'draft' && status !== 'void';
}

export function getIssuedStatus(totalCents: number, paidCents: number): Invoice['status'] {
  if (paidCents >= totalCents) return 'paid';
  return paidCents > 0 ? 'partially_paid' : 'sent';
}

export function getInvoicePricing({ items, taxMode, deductions, seller }: Invoice, business: Business): Pricing {
  return { items, taxMode, deductions, gstRegistered: (seller ?? business).gstRegistered };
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

export function assertInvoiceIsIssued({ id, status }: Invoice): void {
  if (status === 'draft') throw new DomainError('invoice_not_issued', `Invoice ${id} has status draft`);
}

export function assertInvoiceNotVoid({ id, status }: Invoice): void {
  if (status === 'void') throw new DomainError('invoice_void', `Invoice ${id} has status void`);
}
