// Records in the shape of Xero's JSON, with amounts in dollars. Dates are kept as `YYYY-MM-DD`.

export interface FakeAccount {
  AccountID: string;
  Code?: string;
  Name: string;
  Type: string;
  Status: string;
}

export interface FakeContact {
  ContactID: string;
  ContactStatus: string;
  Name: string;
  ContactNumber?: string;
  EmailAddress?: string;
  Phones?: { PhoneType: string; PhoneNumber: string }[];
  MergedToContactID?: string;
}

export interface FakeLine {
  Description: string;
  Quantity: number;
  UnitAmount: number;
  AccountCode: string;
  TaxType?: string;
  TaxAmount?: number;
}

/** What a request gives for an invoice, a credit note or a bank transaction. */
export interface FakeDocumentInput {
  Type: string;
  Contact: { ContactID: string };
  Date: string;
  LineAmountTypes: string;
  LineItems: FakeLine[];
  Reference?: string;
  Status?: string;
}

export interface FakeDocument extends FakeDocumentInput {
  Status: string;
  TotalTax: number;
  Total: number;
}

export interface FakeInvoice extends FakeDocument {
  InvoiceID: string;
  InvoiceNumber: string;
  AmountDue: number;
  Url?: string;
  isCreatedByApp: boolean;
  updatedAt: string;
}

export interface FakeCreditNote extends FakeDocument {
  CreditNoteID: string;
  CreditNoteNumber: string;
  RemainingCredit: number;
}

export interface FakeBankTransaction extends FakeDocument {
  BankTransactionID: string;
  BankAccount: { AccountID: string };
  IsReconciled: boolean;
  attachments: Record<string, Buffer>;
}

export interface FakePaymentInput {
  Invoice?: { InvoiceID: string };
  CreditNote?: { CreditNoteID: string };
  Account: { AccountID: string };
  Date: string;
  Amount: number;
  Reference?: string;
}

export interface FakePayment extends FakePaymentInput {
  PaymentID: string;
  Status: string;
  IsReconciled: boolean;
  updatedAt: string;
}

/** A write that breaks one of Xero's rules. */
export class FakeValidationError extends Error {}

export function assertRule(isValid: unknown, message: string): asserts isValid {
  if (!isValid) throw new FakeValidationError(message);
}
