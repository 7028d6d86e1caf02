import type { FastifyInstance } from 'fastify';
import type { FakeOrganisation } from './fake-organisation.ts';
import type { FakeCreditNote, FakeInvoice } from './fake-records.ts';
import { createRequestRules } from './fake-request-rules.ts';
import {
  buildPage,
  buildResponse,
  NOT_FOUND,
  saveElements,
  summarizeResults,
  trySave,
  type AccountingRequest,
  type FakeResponse,
} from './fake-responses.ts';
import type { FakeXero } from './fake-xero.ts';

/** The part of Xero's accounting API that the adapter uses. */
export function registerFakeAccountingRoutes(app: FastifyInstance, xero: FakeXero): void {
  const applyRules = createRequestRules(xero);
  const addRoute = (
    route: string,
    handle: (organisation: FakeOrganisation, request: AccountingRequest) => FakeResponse,
  ): void => {
    const [method = '', url = ''] = route.split(' ');
    app.route({ method, url, handler: applyRules(handle) });
  };
  app.addContentTypeParser(/^image\//, { parseAs: 'buffer' }, (_request, body, onParsed) => onParsed(null, body));

  addRoute('GET /Organisation', ({ name, baseCurrency }) =>
    buildResponse({ Organisations: [{ Name: name, BaseCurrency: baseCurrency }] }),
  );
  addRoute('GET /Accounts', ({ accounts }) => buildResponse({ Accounts: accounts }));

  addRoute('GET /Contacts', (organisation, request) => {
    const { IDs, includeArchived } = request.query;
    const contacts = organisation.contacts.filter(
      ({ ContactID, ContactStatus }) =>
        isListed(IDs, ContactID) && (includeArchived === 'true' || ContactStatus === 'ACTIVE'),
    );
    return buildPage(organisation, request, 'Contacts', contacts);
  });
  for (const method of ['PUT', 'POST']) {
    addRoute(`${method} /Contacts`, (organisation, request) =>
      saveElements(request, 'Contacts', (input) => organisation.saveContact(input)),
    );
    addRoute(`${method} /BankTransactions`, (organisation, request) =>
      saveElements(request, 'BankTransactions', (input) => organisation.saveBankTransaction(input)),
    );
  }

  addRoute('GET /Invoices', (organisation, request) => {
    const { IDs, InvoiceNumbers, createdByMyApp } = request.query;
    const invoices = organisation.invoices
      .filter(({ InvoiceID, InvoiceNumber }) => isListed(IDs, InvoiceID) && isListed(InvoiceNumbers, InvoiceNumber))
      .filter((invoice) => isModified(request, invoice) && (createdByMyApp !== 'true' || invoice.isCreatedByApp))
      .map((invoice) => addPayments(organisation, invoice));
    return buildPage(organisation, request, 'Invoices', invoices);
  });
  addRoute('PUT /Invoices', (organisation, request) =>
    saveElements(request, 'Invoices', (input) => organisation.createInvoice(input, true)),
  );
  addRoute('POST /Invoices/:id', (organisation, request) =>
    saveElements(request, 'Invoices', () => organisation.voidInvoice(request.params.id)),
  );

  addRoute('GET /Payments', (organisation, request) => {
    const payments = organisation.payments.filter((payment) => isModified(request, payment));
    return buildPage(organisation, request, 'Payments', payments);
  });
  addRoute('PUT /Payments', (organisation, request) =>
    saveElements(request, 'Payments', (input) => organisation.createPayment(input)),
  );
  addRoute('POST /Payments/:id', (organisation, { params }) =>
    summarizeResults('Payments', [trySave(() => organisation.deletePayment(params.id))]),
  );

  addRoute('GET /CreditNotes', (organisation, request) => {
    const numbers = [...(request.query.where ?? '').matchAll(/CreditNoteNumber=="(.*?)"/g)].map((match) => match[1]);
    const notes = organisation.creditNotes
      .filter(({ CreditNoteNumber }) => numbers.includes(CreditNoteNumber))
      .map((note) => addPayments(organisation, note));
    return buildPage(organisation, request, 'CreditNotes', notes);
  });
  addRoute('PUT /CreditNotes', (organisation, request) =>
    saveElements(request, 'CreditNotes', (input) => organisation.createCreditNote(input)),
  );
  addRoute('PUT /CreditNotes/:id/Allocations', (organisation, request) =>
    saveElements(request, 'Allocations', (input) => organisation.allocateCredit(request.params.id, input)),
  );

  addRoute('GET /BankTransactions', (organisation, request) => {
    const transactions = organisation.bankTransactions.filter(({ Reference = '' }) =>
      isListed(request.query.References, Reference),
    );
    return buildPage(organisation, request, 'BankTransactions', transactions);
  });
  addRoute('GET /BankTransactions/:id', ({ bankTransactions }, { params }) => {
    const matches = bankTransactions.filter(({ BankTransactionID }) => BankTransactionID === params.id);
    return matches.length > 0 ? buildResponse({ BankTransactions: matches }) : NOT_FOUND;
  });
  addRoute('POST /BankTransactions/:id', (organisation, request) =>
    saveElements(request, 'BankTransactions', (input) => organisation.saveBankTransaction(input)),
  );
  addRoute('POST /BankTransactions/:id/Attachments/:fileName', ({ bankTransactions }, { params, body }) => {
    const transaction = bankTransactions.find(({ BankTransactionID }) => BankTransactionID === params.id);
    if (!transaction || !(body instanceof Buffer)) return NOT_FOUND;
    transaction.attachments[params.fileName] = body;
    return buildResponse({ Attachments: [{ FileName: params.fileName }] });
  });
}

function isListed(list: string | undefined, value: string): boolean {
  return list === undefined || list.split(',').includes(value);
}

function isModified({ headers }: AccountingRequest, { updatedAt }: { updatedAt: string }): boolean {
  return updatedAt >= (headers['if-modified-since'] ?? '');
}

function addPayments(organisation: FakeOrganisation, document: FakeInvoice | FakeCreditNote): object {
  const id = 'InvoiceID' in document ? document.InvoiceID : document.CreditNoteID;
  const payments = organisation
    .listPayments()
    .filter(({ Invoice, CreditNote }) => (Invoice?.InvoiceID ?? CreditNote?.CreditNoteID) === id);
  return {
    ...document,
    Payments: payments.map(({ PaymentID, Date, Amount, Reference }) => ({ PaymentID, Date, Amount, Reference })),
  };
}
