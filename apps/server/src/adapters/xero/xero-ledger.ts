import { chunk, compact, uniq } from 'es-toolkit';
import type { XeroLedger } from '../../services/xero-gateway.ts';
import { readElements, type AccountingClient, type Collection } from './accounting-client.ts';
import * as collections from './collections.ts';
import {
  buildBankTransactionBody,
  buildContactBody,
  buildCreditNoteBody,
  buildInvoiceBody,
  buildPaymentBody,
  toDollars,
} from './request-bodies.ts';

/** Keeps a query under 2,048 characters. */
const MAX_FILTER_VALUES = 40;

export function createXeroLedger(client: AccountingClient): XeroLedger {
  /** `values` are ids, numbers and references that the server generated. No text of the owner's goes into a query. */
  async function listMatching<Element>(
    collection: Collection<Element>,
    values: string[],
    buildQuery: (values: string[]) => Record<string, string>,
  ): Promise<Element[]> {
    const elements: Element[] = [];
    for (const valueChunk of chunk(uniq(values), MAX_FILTER_VALUES)) {
      elements.push(...(await client.list(collection, { query: buildQuery(valueChunk) })));
    }
    return elements;
  }

  return {
    async getBaseCurrency() {
      const response = await client.send({ method: 'GET', path: '/Organisation' });
      return readElements(response, collections.organisations)[0]?.BaseCurrency ?? '';
    },

    async listActiveAccounts() {
      const response = await client.send({ method: 'GET', path: '/Accounts' });
      return readElements(response, collections.accounts).filter(({ isSelectable }) => isSelectable);
    },

    listAllContacts: () => client.list(collections.contacts, { query: { includeArchived: 'true' } }),

    listContacts: (ids) =>
      listMatching(collections.contacts, ids, (values) => ({ IDs: values.join(), includeArchived: 'true' })),

    createContacts: (contacts) =>
      client.writeBatch(
        'PUT',
        collections.contacts,
        contacts.map((contact) => ({ ...buildContactBody(contact), ContactNumber: contact.contactNumber })),
      ),

    updateContacts: (contacts) =>
      client.writeBatch(
        'POST',
        collections.contacts,
        contacts.map((contact) => ({ ...buildContactBody(contact), ContactID: contact.id })),
      ),

    listInvoices: (ids) => listMatching(collections.invoices, ids, (values) => ({ IDs: values.join() })),

    listInvoicesByNumber: (numbers) =>
      listMatching(collections.invoices, numbers, (values) => ({
        InvoiceNumbers: values.join(),
        createdByMyApp: 'true',
      })),

    async listChangedInvoiceIds(instant) {
      const headers = { 'if-modified-since': instant };
      const query = { createdByMyApp: 'true' };
      const changedIds = await client.list(collections.invoiceIds, { query, headers });
      // Not every change to a part-paid invoice updates its modification time.
      const paidIds = await client.list(collections.paymentInvoiceIds, { headers });
      return uniq([...changedIds, ...compact(paidIds)]);
    },

    createInvoices: (invoices) => client.writeBatch('PUT', collections.invoices, invoices.map(buildInvoiceBody)),

    voidInvoice: (id) =>
      client.write({
        method: 'POST',
        path: `/Invoices/${id}`,
        body: { Invoices: [{ InvoiceID: id, Status: 'VOIDED' }] },
      }),

    createPayments: (payments) => client.writeBatch('PUT', collections.payments, payments.map(buildPaymentBody)),

    deletePayment: (id) => client.write({ method: 'POST', path: `/Payments/${id}`, body: { Status: 'DELETED' } }),

    listCreditNotesByNumber: (numbers) =>
      listMatching(collections.creditNotes, numbers, (values) => ({
        where: values.map((number) => `CreditNoteNumber=="${number}"`).join(' OR '),
      })),

    createCreditNotes: (notes) => client.writeBatch('PUT', collections.creditNotes, notes.map(buildCreditNoteBody)),

    allocateCredit: ({ creditNoteId, invoiceId, date, amountCents }) =>
      client.write({
        method: 'PUT',
        path: `/CreditNotes/${creditNoteId}/Allocations`,
        body: { Allocations: [{ Invoice: { InvoiceID: invoiceId }, Date: date, Amount: toDollars(amountCents) }] },
      }),

    async listBankTransactions(references) {
      const transactions = await listMatching(collections.bankTransactions, references, (values) => ({
        References: values.join(),
      }));
      return transactions.filter(({ isDeleted }) => !isDeleted);
    },

    createBankTransactions: (transactions) =>
      client.writeBatch('PUT', collections.bankTransactions, transactions.map(buildBankTransactionBody)),

    updateBankTransactions: (transactions) =>
      client.writeBatch(
        'POST',
        collections.bankTransactions,
        transactions.map((transaction) => ({
          ...buildBankTransactionBody(transaction),
          BankTransactionID: transaction.id,
        })),
      ),

    async deleteBankTransaction(id) {
      const path = `/BankTransactions/${id}`;
      const response = await client.send({ method: 'GET', path });
      const [transaction] = response.status === 404 ? [] : readElements(response, collections.bankTransactionBodies);
      if (!transaction || transaction.Status === 'DELETED') return null;
      const body = { BankTransactions: [{ ...transaction, BankTransactionID: id, Status: 'DELETED' }] };
      return client.write({ method: 'POST', path, body });
    },

    attachFile: (bankTransactionId, { fileName, contentType, content }) =>
      client.write({
        method: 'POST',
        path: `/BankTransactions/${bankTransactionId}/Attachments/${encodeURIComponent(fileName)}`,
        headers: { 'content-type': contentType },
        body: content,
      }),
  };
}
