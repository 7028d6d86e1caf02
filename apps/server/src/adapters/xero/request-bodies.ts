import {
  calculateLineAmount,
  divideAndRound,
  formatPhone,
  isAustralianMobile,
  type GstCode,
  type TaxMode,
} from '@trade-service/domain';
import type {
  ContactFields,
  NewBankTransaction,
  NewCreditNote,
  NewInvoice,
  NewPayment,
  XeroLine,
  XeroPricing,
} from '../../services/xero-gateway.ts';

const MAX_DESCRIPTION_LENGTH = 4000;
const MAX_REFERENCE_LENGTH = 255;

const salesTaxTypes: Record<GstCode, string> = { GST: 'OUTPUT', FREE: 'EXEMPTOUTPUT', NONE: 'BASEXCLUDED' };
const expenseTaxTypes: Record<GstCode, string> = { GST: 'INPUT', FREE: 'EXEMPTEXPENSES', NONE: 'BASEXCLUDED' };
const lineAmountTypes: Record<TaxMode, string> = { exclusive: 'Exclusive', inclusive: 'Inclusive' };

/** A field that is undefined is left as it is in Xero, and a null `phone` is too. */
export function buildContactBody({ name, email, phone }: Partial<ContactFields>): object {
  return {
    Name: name,
    EmailAddress: email === null ? '' : email,
    ...(phone && {
      Phones: [{ PhoneType: isAustralianMobile(phone) ? 'MOBILE' : 'DEFAULT', PhoneNumber: formatPhone(phone) }],
    }),
  };
}

export function buildInvoiceBody(invoice: NewInvoice): object {
  const { number, dueDate, url } = invoice;
  return { ...buildSalesFields(invoice), Type: 'ACCREC', InvoiceNumber: number, DueDate: dueDate, Url: url };
}

export function buildCreditNoteBody(note: NewCreditNote): object {
  return { ...buildSalesFields(note), Type: 'ACCRECCREDIT', CreditNoteNumber: note.number };
}

export function buildPaymentBody({ target, accountId, date, amountCents, reference }: NewPayment): object {
  return {
    ...('invoiceId' in target
      ? { Invoice: { InvoiceID: target.invoiceId } }
      : { CreditNote: { CreditNoteID: target.creditNoteId } }),
    Account: { AccountID: accountId },
    Date: date,
    Amount: toDollars(amountCents),
    Reference: reference,
  };
}

export function buildBankTransactionBody(transaction: NewBankTransaction): object {
  return {
    ...buildPricingFields(transaction, expenseTaxTypes),
    Type: transaction.isRefund ? 'RECEIVE' : 'SPEND',
    Contact: { ContactID: transaction.contactId },
    BankAccount: { AccountID: transaction.bankAccountId },
    Date: transaction.date,
    Reference: transaction.reference,
  };
}

export function toDollars(cents: number): number {
  return cents / 100;
}

function buildSalesFields(document: NewCreditNote): object {
  return {
    ...buildPricingFields(document, salesTaxTypes),
    Contact: { ContactID: document.contactId },
    Reference: truncateText(document.reference, MAX_REFERENCE_LENGTH),
    Date: document.date,
    Status: 'AUTHORISED',
    CurrencyCode: 'AUD',
  };
}

function buildPricingFields({ lines, taxMode, accountCode }: XeroPricing, taxTypes: Record<GstCode, string>): object {
  return {
    LineAmountTypes: taxMode === null ? 'NoTax' : lineAmountTypes[taxMode],
    LineItems: lines.map((line) => ({
      Description: truncateText(line.description, MAX_DESCRIPTION_LENGTH),
      Quantity: line.qty,
      UnitAmount: toDollars(line.unitPriceCents),
      AccountCode: accountCode,
      ...(taxMode && { TaxType: taxTypes[line.gstCode] }),
      // Xero's certification discourages overriding the tax, so it is sent only where Xero would get another amount.
      ...(taxMode && line.gstCents !== calculateXeroGst(line, taxMode) && { TaxAmount: toDollars(line.gstCents) }),
    })),
  };
}

/** Xero rounds a line's amount before it calculates the tax. */
function calculateXeroGst(line: XeroLine, taxMode: TaxMode): number {
  if (line.gstCode !== 'GST') return 0;
  const amountCents = calculateLineAmount(line);
  return divideAndRound(BigInt(amountCents), taxMode === 'inclusive' ? 11n : 10n);
}

function truncateText(text: string, maxLength: number): string {
  // The pattern removes the first half of a surrogate pair that the cut has split.
  return text.length <= maxLength ? text : `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
