import type { AdjustmentNote, Invoice, Payment, XeroRecord } from '@trade-service/domain';
import type { XeroInvoice } from '../../../services/xero-gateway.ts';
import type { XeroLink } from '../xero-links.ts';

/** One invoice on both sides. The steps of `syncInvoices` update the mutable fields as they write. */
export interface InvoiceState {
  readonly record: XeroRecord;
  readonly invoice: Invoice;
  /** As it was before this sync wrote to it. */
  readonly remote: XeroInvoice;
  readonly notes: AdjustmentNote[];
  /** The Xero payments that were created for ours, by our id. */
  readonly paymentLinks: Map<string, XeroLink>;
  /** Our payments that the owner has matched with one recorded in Xero, by our id. */
  readonly matchLinks: Map<string, XeroLink>;
  /** Our payments that may also have been recorded in Xero, which wait for the owner's answer. */
  readonly heldPaymentIds: Set<string>;
  payments: Payment[];
  /** Xero's amount due. */
  dueCents: number;
  /** The part of our payments that Xero can't take, because it is more than was due. */
  excessCents: number;
  /** The credit left on the invoice's credit notes in Xero. */
  creditCents: number;
}
