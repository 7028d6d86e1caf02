import type { GstCode, TaxMode, XeroOrganisation, XeroRejection } from '@trade-service/domain';

/** A failure that stops a sync, unlike the rejection of one record. It holds no token. */
export class XeroError extends Error {
  /** `unauthorized` is a refused access token, refresh token or authorization code. */
  readonly reason: 'unauthorized' | 'rate_limit' | 'outage';
  readonly retryAfterSeconds: number | null;

  constructor(reason: XeroError['reason'], message: string, options?: ErrorOptions & { retryAfterSeconds?: number }) {
    super(message, options);
    this.name = 'XeroError';
    this.reason = reason;
    this.retryAfterSeconds = options?.retryAfterSeconds ?? null;
  }
}

export interface XeroTokens {
  accessToken: string;
  refreshToken: string;
  expiresInSeconds: number;
}

export interface XeroAuthorizer {
  /** Runs `request` with an access token. It may run it a second time, with a new token. */
  authorize<Result>(request: (accessToken: string) => Promise<Result>): Promise<Result>;
  /** Runs `request` with a seed for its Idempotency-Key, which stays the same until a request gets an answer. */
  withIdempotencySeed<Result>(request: (seed: string) => Promise<Result>): Promise<Result>;
}

/** Every request throws a `XeroError` if it gets no usable answer. */
export interface XeroGateway {
  getConsentUrl(options: { state: string; redirectUrl: string }): string;
  exchangeCode(options: { code: string; redirectUrl: string }): Promise<XeroTokens>;
  refreshTokens(refreshToken: string): Promise<XeroTokens>;
  revokeToken(refreshToken: string): Promise<void>;
  listOrganisations(accessToken: string): Promise<XeroOrganisation[]>;
  openLedger(organisationId: string, authorizer: XeroAuthorizer): XeroLedger;
}

export type WriteResult<Saved> = { saved: Saved; rejection: null } | { saved: null; rejection: XeroRejection };

/** One result for each input, in the inputs' order. */
export type BatchWrite<Input, Saved> = (inputs: Input[]) => Promise<WriteResult<Saved>[]>;

/** The books of one organisation. A method that takes a list makes no request for an empty one. */
export interface XeroLedger {
  getBaseCurrency(): Promise<string>;
  listActiveAccounts(): Promise<XeroAccount[]>;

  /** Both include archived contacts. */
  listAllContacts(): Promise<XeroContact[]>;
  listContacts(ids: string[]): Promise<XeroContact[]>;
  createContacts: BatchWrite<ContactFields & { contactNumber: string }, XeroContact>;
  updateContacts: BatchWrite<Partial<ContactFields> & { id: string }, XeroContact>;

  listInvoices(ids: string[]): Promise<XeroInvoice[]>;
  listInvoicesByNumber(numbers: string[]): Promise<XeroInvoice[]>;
  /** Returns the ids of the invoices that changed, or whose payments did, since `instant`. */
  listChangedInvoiceIds(instant: string): Promise<string[]>;
  /** Never changes an existing invoice. */
  createInvoices: BatchWrite<NewInvoice, XeroInvoice>;
  voidInvoice(id: string): Promise<XeroRejection | null>;

  createPayments: BatchWrite<NewPayment, XeroPayment>;
  deletePayment(id: string): Promise<XeroRejection | null>;

  listCreditNotesByNumber(numbers: string[]): Promise<XeroCreditNote[]>;
  createCreditNotes: BatchWrite<NewCreditNote, XeroCreditNote>;
  allocateCredit(allocation: CreditAllocation): Promise<XeroRejection | null>;

  /** Leaves out deleted transactions. */
  listBankTransactions(references: string[]): Promise<XeroBankTransaction[]>;
  createBankTransactions: BatchWrite<NewBankTransaction, XeroBankTransaction>;
  updateBankTransactions: BatchWrite<NewBankTransaction & { id: string }, XeroBankTransaction>;
  /** Does nothing if the transaction is already deleted. */
  deleteBankTransaction(id: string): Promise<XeroRejection | null>;
  /** Replaces an attachment that has the same `fileName`. */
  attachFile(bankTransactionId: string, file: Attachment): Promise<XeroRejection | null>;
}

export interface XeroAccount {
  id: string;
  code: string | null;
  name: string;
  type: 'bank' | 'credit_card' | 'income' | 'cost' | 'other';
  acceptsPayments: boolean;
}

export interface ContactFields {
  name: string;
  email: string | null;
  phone: string | null;
}

export interface XeroContact {
  id: string;
  contactNumber: string | null;
  name: string;
  email: string | null;
  phones: string[];
  isArchived: boolean;
  /** The contact that this one was merged into. */
  mergedToId: string | null;
}

export interface XeroLine {
  description: string;
  qty: number;
  unitPriceCents: number;
  gstCode: GstCode;
  /** The GST that the line must have in Xero, however Xero would round it. */
  gstCents: number;
}

export interface XeroPricing {
  lines: XeroLine[];
  /** Null if the business is not registered for GST. */
  taxMode: TaxMode | null;
  accountCode: string;
}

export interface NewCreditNote extends XeroPricing {
  contactId: string;
  number: string;
  reference: string;
  date: string;
}

export interface NewInvoice extends NewCreditNote {
  dueDate: string;
  url: string;
}

export interface XeroTotals {
  totalCents: number;
  gstCents: number;
}

export interface XeroInvoice extends XeroTotals {
  id: string;
  contactId: string;
  url: string | null;
  isVoid: boolean;
  dueCents: number;
  payments: XeroPayment[];
}

export interface NewPayment {
  /** A payment of a credit note is a refund. */
  target: { invoiceId: string } | { creditNoteId: string };
  accountId: string;
  date: string;
  amountCents: number;
  reference: string;
}

export interface XeroPayment {
  id: string;
  date: string;
  amountCents: number;
  reference: string;
}

export interface XeroCreditNote extends XeroTotals {
  id: string;
  reference: string;
  /** What is neither allocated to an invoice nor refunded. */
  remainingCents: number;
  refunds: XeroPayment[];
}

export interface CreditAllocation {
  creditNoteId: string;
  invoiceId: string;
  date: string;
  amountCents: number;
}

export interface NewBankTransaction extends XeroPricing {
  /** Money received from the supplier. The lines are positive either way. */
  isRefund: boolean;
  contactId: string;
  bankAccountId: string;
  reference: string;
  date: string;
}

export interface XeroBankTransaction extends XeroTotals {
  id: string;
  reference: string;
  isRefund: boolean;
}

export interface Attachment {
  fileName: string;
  contentType: string;
  content: Buffer;
}
