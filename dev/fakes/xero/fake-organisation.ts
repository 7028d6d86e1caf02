import { randomUUID } from 'node:crypto';
import type { Clock } from '../../../apps/server/src/services/services.ts';
import {
  assertRule,
  type FakeAccount,
  type FakeBankTransaction,
  type FakeContact,
  type FakeCreditNote,
  type FakeDocument,
  type FakeDocumentInput,
  type FakeInvoice,
  type FakePayment,
  type FakePaymentInput,
} from './fake-records.ts';
import { addDollars, calculateFakeTotals } from './fake-totals.ts';

const CHART_OF_ACCOUNTS: [code: string | undefined, name: string, type: string][] = [
  [undefined, 'Savings Account', 'BANK'],
  ['090', 'Business Bank Account', 'BANK'],
  ['200', 'Sales', 'REVENUE'],
  ['260', 'Other Revenue', 'REVENUE'],
  ['310', 'Cost of Goods Sold', 'DIRECTCOSTS'],
  ['400', 'Advertising', 'EXPENSE'],
  ['429', 'General Expenses', 'EXPENSE'],
  ['433', 'Insurance', 'EXPENSE'],
  ['449', 'Motor Vehicle Expenses', 'EXPENSE'],
  ['453', 'Office Expenses', 'EXPENSE'],
  ['489', 'Telephone & Internet', 'OVERHEADS'],
  ['610', 'Accounts Receivable', 'CURRENT'],
];

const SALES_TAX_TYPES = ['OUTPUT', 'EXEMPTOUTPUT', 'BASEXCLUDED'];
const EXPENSE_TAX_TYPES = ['INPUT', 'EXEMPTEXPENSES', 'BASEXCLUDED'];

export interface FakeRequest {
  /** Such as `PUT /Invoices`. */
  route: string;
  body: unknown;
  receivedAt: string;
}

/** One organisation's books and Xero's rules for them. A write that breaks one throws a `FakeValidationError`. */
export class FakeOrganisation {
  readonly id = randomUUID();
  readonly name: string;
  readonly accounts: FakeAccount[] = CHART_OF_ACCOUNTS.map(([Code, Name, Type]) => ({
    AccountID: randomUUID(),
    Status: 'ACTIVE',
    Code,
    Name,
    Type,
  }));
  readonly contacts: FakeContact[] = [];
  readonly invoices: FakeInvoice[] = [];
  readonly payments: FakePayment[] = [];
  readonly creditNotes: FakeCreditNote[] = [];
  readonly bankTransactions: FakeBankTransaction[] = [];
  readonly requests: FakeRequest[] = [];

  baseCurrency = 'AUD';
  /** False makes Xero ignore the tax of every line. */
  paysTax = true;
  /** Nothing dated on or before this can be written. */
  lockDate = '';
  maxPageSize = 1000;
  maxRequestsPerMinute = 60;
  maxRequestsPerDay = 1000;
  isDown = false;
  /** The next request to this route is applied, and its connection is then dropped. */
  routeToLoseResponse: string | null = null;

  private readonly clock: Clock;

  constructor(name: string, clock: Clock) {
    this.name = name;
    this.clock = clock;
  }

  saveContact(input: Partial<FakeContact>): FakeContact {
    const existing = this.contacts.find(({ ContactID }) => ContactID === input.ContactID);
    const contact = { ContactID: randomUUID(), ContactStatus: 'ACTIVE', Name: '', ...existing, ...input };
    assertRule(
      /^[^<>]{1,255}$/.test(contact.Name) && !/^\s|\s$|\s\s/.test(contact.Name),
      'The contact name is invalid.',
    );
    const others = this.contacts.filter((other) => other !== existing);
    assertRule(
      !others.some(
        ({ Name, ContactStatus }) => ContactStatus === 'ACTIVE' && Name.toLowerCase() === contact.Name.toLowerCase(),
      ),
      `The contact name ${contact.Name} is taken. It must be unique across all active contacts.`,
    );
    if (existing) return Object.assign(existing, contact);
    this.contacts.push(contact);
    return contact;
  }

  createInvoice(input: FakeDocumentInput & { InvoiceNumber: string }, isCreatedByApp: boolean): FakeInvoice {
    assertRule(
      !this.invoices.some(({ InvoiceNumber, Status }) => InvoiceNumber === input.InvoiceNumber && Status !== 'VOIDED'),
      'Invoice # must be unique.',
    );
    const document = this.buildDocument(input, SALES_TAX_TYPES);
    const invoice = { ...input, ...document, InvoiceID: randomUUID(), AmountDue: 0, isCreatedByApp, updatedAt: '' };
    this.changeAmountDue(invoice, document.Total);
    this.invoices.push(invoice);
    return invoice;
  }

  voidInvoice(invoiceId: string): FakeInvoice {
    const invoice = this.getInvoice(invoiceId);
    assertRule(invoice.Status !== 'VOIDED', 'Invoice not of valid status for modification');
    assertRule(invoice.AmountDue === invoice.Total, 'An invoice with payments or credit applied cannot be voided.');
    this.assertUnlocked(invoice.Date);
    return Object.assign(invoice, { Status: 'VOIDED', AmountDue: 0, updatedAt: this.clock.now() });
  }

  createPayment(input: FakePaymentInput): FakePayment {
    this.assertBankAccount(input.Account.AccountID);
    this.assertUnlocked(input.Date);
    assertRule(input.Amount > 0, 'The payment amount must be above zero.');
    this.applyPayment(input, input.Amount);
    const payment = {
      ...input,
      PaymentID: randomUUID(),
      Status: 'AUTHORISED',
      IsReconciled: false,
      updatedAt: this.clock.now(),
    };
    this.payments.push(payment);
    return payment;
  }

  /** Records a payment as an accountant does, by reconciling a bank statement line with an invoice. */
  reconcilePayment(invoiceNumber: string, { Amount, Date }: Pick<FakePaymentInput, 'Amount' | 'Date'>): FakePayment {
    const invoice = this.invoices.find(({ InvoiceNumber }) => InvoiceNumber === invoiceNumber);
    const account = this.accounts.find(({ Type }) => Type === 'BANK');
    assertRule(invoice && account, `Invoice ${invoiceNumber} or a bank account could not be found.`);
    const payment = this.createPayment({ Invoice: { InvoiceID: invoice.InvoiceID }, Account: account, Amount, Date });
    return Object.assign(payment, { IsReconciled: true });
  }

  deletePayment(paymentId: string): FakePayment {
    const payment = this.listPayments().find(({ PaymentID }) => PaymentID === paymentId);
    assertRule(payment, 'The payment could not be found.');
    assertRule(!payment.IsReconciled, 'This payment has been reconciled with a bank statement, and cannot be deleted.');
    this.assertUnlocked(payment.Date);
    this.applyPayment(payment, -payment.Amount);
    return Object.assign(payment, { Status: 'DELETED', updatedAt: this.clock.now() });
  }

  /** Leaves out deleted payments. */
  listPayments(): FakePayment[] {
    return this.payments.filter(({ Status }) => Status !== 'DELETED');
  }

  createCreditNote(input: FakeDocumentInput & { CreditNoteNumber: string }): FakeCreditNote {
    const isUnique = !this.creditNotes.some(({ CreditNoteNumber }) => CreditNoteNumber === input.CreditNoteNumber);
    assertRule(isUnique, 'The credit note number must be unique.');
    const document = this.buildDocument(input, SALES_TAX_TYPES);
    const note = { ...input, ...document, CreditNoteID: randomUUID(), RemainingCredit: document.Total };
    this.creditNotes.push(note);
    return note;
  }

  allocateCredit(
    creditNoteId: string,
    input: { Invoice: { InvoiceID: string }; Amount: number; Date: string },
  ): object {
    const note = this.getCreditNote(creditNoteId);
    const invoice = this.getInvoice(input.Invoice.InvoiceID);
    assertRule(note.Contact.ContactID === invoice.Contact.ContactID, 'The invoice is for another contact.');
    assertRule(input.Amount <= note.RemainingCredit, 'The amount exceeds the remaining credit.');
    this.assertUnlocked(input.Date);
    this.changeAmountDue(invoice, -input.Amount);
    note.RemainingCredit = addDollars(note.RemainingCredit, -input.Amount);
    return input;
  }

  saveBankTransaction(
    input: FakeDocumentInput & Pick<FakeBankTransaction, 'BankAccount'> & { BankTransactionID?: string },
  ): FakeBankTransaction {
    const existing = this.bankTransactions.find(
      ({ BankTransactionID }) => BankTransactionID === input.BankTransactionID,
    );
    if (existing) {
      assertRule(existing.Status === 'AUTHORISED', 'A deleted bank transaction cannot be edited.');
      assertRule(!existing.IsReconciled, 'This bank transaction has been reconciled, and cannot be edited.');
      assertRule(existing.Type === input.Type, 'The type of a bank transaction cannot be changed.');
      this.assertUnlocked(existing.Date);
      if (input.Status === 'DELETED') return Object.assign(existing, { Status: 'DELETED' });
    }
    this.assertBankAccount(input.BankAccount.AccountID);
    const document = { ...input, ...this.buildDocument(input, EXPENSE_TAX_TYPES) };
    assertRule(document.Total > 0, 'The total must be above zero.');
    if (existing) return Object.assign(existing, document);

    const transaction = { ...document, BankTransactionID: randomUUID(), IsReconciled: false, attachments: {} };
    this.bankTransactions.push(transaction);
    return transaction;
  }

  private buildDocument(input: FakeDocumentInput, taxTypes: string[]): FakeDocument {
    const contact = this.contacts.find(({ ContactID }) => ContactID === input.Contact.ContactID);
    assertRule(contact?.ContactStatus === 'ACTIVE', 'The contact is archived or could not be found.');
    this.assertUnlocked(input.Date);
    for (const { AccountCode, TaxType, Description } of input.LineItems) {
      const account = this.accounts.find(({ Code }) => Code === AccountCode);
      assertRule(account?.Status === 'ACTIVE', `Account code '${AccountCode}' is not a valid code for this document.`);
      assertRule(!TaxType || taxTypes.includes(TaxType), `The TaxType ${TaxType} cannot be used here.`);
      assertRule(Description.length >= 1 && Description.length <= 4000, 'The description is empty or too long.');
    }
    const totals = calculateFakeTotals(this.paysTax ? input : { ...input, LineAmountTypes: 'NoTax' });
    assertRule(totals.Total >= 0, 'The total cannot be negative.');
    return { ...input, ...totals, Status: 'AUTHORISED' };
  }

  private applyPayment({ Invoice, CreditNote }: FakePaymentInput, amount: number): void {
    if (Invoice) return this.changeAmountDue(this.getInvoice(Invoice.InvoiceID), -amount);
    const note = this.getCreditNote(CreditNote?.CreditNoteID ?? '');
    assertRule(amount <= note.RemainingCredit, 'The payment amount exceeds the remaining credit.');
    note.RemainingCredit = addDollars(note.RemainingCredit, -amount);
  }

  private changeAmountDue(invoice: FakeInvoice, change: number): void {
    const AmountDue = addDollars(invoice.AmountDue, change);
    assertRule(invoice.Status !== 'VOIDED', 'Payments can only be made against authorised documents.');
    assertRule(AmountDue >= 0, 'The payment amount exceeds the amount outstanding on this document.');
    Object.assign(invoice, { AmountDue, Status: AmountDue === 0 ? 'PAID' : 'AUTHORISED', updatedAt: this.clock.now() });
  }

  private getInvoice(invoiceId: string): FakeInvoice {
    const invoice = this.invoices.find(({ InvoiceID }) => InvoiceID === invoiceId);
    assertRule(invoice, 'The invoice could not be found.');
    return invoice;
  }

  private getCreditNote(creditNoteId: string): FakeCreditNote {
    const note = this.creditNotes.find(({ CreditNoteID }) => CreditNoteID === creditNoteId);
    assertRule(note, 'The credit note could not be found.');
    return note;
  }

  private assertBankAccount(accountId: string): void {
    const account = this.accounts.find(({ AccountID }) => AccountID === accountId);
    assertRule(account?.Type === 'BANK' && account.Status === 'ACTIVE', 'Account could not be found');
  }

  private assertUnlocked(date: string): void {
    assertRule(date > this.lockDate, `The document date cannot be before the period lock date, ${this.lockDate}.`);
  }
}
