import { z } from 'zod';
import type {
  XeroAccount,
  XeroBankTransaction,
  XeroContact,
  XeroCreditNote,
  XeroInvoice,
  XeroPayment,
} from '../../services/xero-gateway.ts';
import type { Collection } from './accounting-client.ts';

// The fields that the sync reads from Xero's responses, which leave out empty values.

const centsSchema = z.number().transform((dollars) => Math.round(dollars * 100));
const textSchema = z
  .string()
  .nullish()
  .transform((text) => text ?? '');

/** Xero writes a calendar date as the epoch milliseconds of its midnight in UTC: `/Date(1552521600000+0000)/`. */
const dateSchema = z
  .string()
  .regex(/^\/Date\(\d+/)
  .transform((text) => new Date(parseInt(text.slice('/Date('.length), 10)).toISOString().slice(0, 10));

const accountTypes: Record<string, XeroAccount['type']> = {
  BANK: 'bank',
  REVENUE: 'income',
  SALES: 'income',
  EXPENSE: 'cost',
  OVERHEADS: 'cost',
  DIRECTCOSTS: 'cost',
};

export const organisations: Collection<{ BaseCurrency: string }> = {
  name: 'Organisations',
  schema: z.object({ BaseCurrency: z.string() }),
};

export const accounts: Collection<XeroAccount & { isSelectable: boolean }> = {
  name: 'Accounts',
  schema: z
    .object({
      AccountID: z.string(),
      Code: textSchema,
      Name: z.string(),
      Type: z.string(),
      Status: z.string(),
      BankAccountType: textSchema,
      CurrencyCode: textSchema,
      SystemAccount: textSchema,
      EnablePaymentsToAccount: z.boolean().default(false),
    })
    .transform((account) => ({
      id: account.AccountID,
      code: account.Code || null,
      name: account.Name,
      type: account.BankAccountType === 'CREDITCARD' ? 'credit_card' : (accountTypes[account.Type] ?? 'other'),
      acceptsPayments: account.Type === 'BANK' || account.EnablePaymentsToAccount,
      isSelectable: account.Status === 'ACTIVE' && !account.SystemAccount && ['', 'AUD'].includes(account.CurrencyCode),
    })),
};

export const contacts: Collection<XeroContact> = {
  name: 'Contacts',
  schema: z
    .object({
      ContactID: z.string(),
      ContactNumber: textSchema,
      ContactStatus: z.string(),
      MergedToContactID: textSchema,
      Name: textSchema,
      EmailAddress: textSchema,
      Phones: z.array(z.object({ PhoneAreaCode: textSchema, PhoneNumber: textSchema })).default([]),
    })
    .transform((contact) => ({
      id: contact.ContactID,
      contactNumber: contact.ContactNumber || null,
      name: contact.Name,
      email: contact.EmailAddress || null,
      phones: contact.Phones.filter(({ PhoneNumber }) => PhoneNumber).map(
        ({ PhoneAreaCode, PhoneNumber }) => PhoneAreaCode + PhoneNumber,
      ),
      isArchived: contact.ContactStatus !== 'ACTIVE',
      mergedToId: contact.MergedToContactID || null,
    })),
};

export const payments: Collection<XeroPayment> = {
  name: 'Payments',
  schema: z
    .object({ PaymentID: z.string(), Date: dateSchema, Amount: centsSchema, Reference: textSchema })
    .transform((payment) => ({
      id: payment.PaymentID,
      date: payment.Date,
      amountCents: payment.Amount,
      reference: payment.Reference,
    })),
};

/** The invoice of each payment, or null for a payment of something else. */
export const paymentInvoiceIds: Collection<string | null> = {
  name: 'Payments',
  schema: z
    .object({ Invoice: z.object({ InvoiceID: z.string() }).optional() })
    .transform(({ Invoice }) => Invoice?.InvoiceID ?? null),
};

export const invoiceIds: Collection<string> = {
  name: 'Invoices',
  schema: z.object({ InvoiceID: z.string() }).transform(({ InvoiceID }) => InvoiceID),
};

const documentSchema = z.object({
  Status: z.string(),
  Reference: textSchema,
  Total: centsSchema,
  TotalTax: centsSchema,
  Payments: z.array(payments.schema).default([]),
});

function isRemoved(status: string): boolean {
  return status === 'VOIDED' || status === 'DELETED';
}

export const invoices: Collection<XeroInvoice> = {
  name: 'Invoices',
  schema: documentSchema
    .extend({
      InvoiceID: z.string(),
      Contact: z.object({ ContactID: z.string() }),
      Url: textSchema,
      AmountDue: centsSchema,
    })
    .transform((invoice) => ({
      id: invoice.InvoiceID,
      contactId: invoice.Contact.ContactID,
      url: invoice.Url || null,
      isVoid: isRemoved(invoice.Status),
      totalCents: invoice.Total,
      gstCents: invoice.TotalTax,
      dueCents: invoice.AmountDue,
      payments: invoice.Payments,
    })),
};

export const creditNotes: Collection<XeroCreditNote> = {
  name: 'CreditNotes',
  schema: documentSchema.extend({ CreditNoteID: z.string(), RemainingCredit: centsSchema }).transform((note) => ({
    id: note.CreditNoteID,
    reference: note.Reference,
    totalCents: note.Total,
    gstCents: note.TotalTax,
    remainingCents: isRemoved(note.Status) ? 0 : note.RemainingCredit,
    refunds: note.Payments,
  })),
};

export const bankTransactions: Collection<XeroBankTransaction & { isDeleted: boolean }> = {
  name: 'BankTransactions',
  schema: documentSchema.extend({ BankTransactionID: z.string(), Type: z.string() }).transform((transaction) => ({
    id: transaction.BankTransactionID,
    reference: transaction.Reference,
    isRefund: transaction.Type === 'RECEIVE',
    isDeleted: isRemoved(transaction.Status),
    totalCents: transaction.Total,
    gstCents: transaction.TotalTax,
  })),
};

/** The fields that every write of a bank transaction must have, even one that only deletes it. */
export const bankTransactionBodies: Collection<{ Status: string }> = {
  name: 'BankTransactions',
  schema: z.object({
    Type: z.string(),
    Status: z.string(),
    BankAccount: z.object({ AccountID: z.string() }),
    LineAmountTypes: z.string(),
    LineItems: z.array(z.looseObject({})),
  }),
};
