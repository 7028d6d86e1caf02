import type { Page } from '@playwright/test';
import { sendCardInvoice } from '../../../dev/testing/card-payments.ts';
import type { TestOwner } from '../../../dev/testing/test-owner.ts';
import { buildLongNameClient, LONG_TITLE, type PageState, type PageStates } from './page-state.ts';
import {
  runMutation,
  type DocumentContent,
  type Invoice,
  type InvoiceDisplayStatus,
  type MutationContext,
  type Quote,
  type QuoteDisplayStatus,
} from '@trade-service/domain';
import { buildItem, insertAdjustmentNote, insertPaymentFor, insertSentQuote } from '@trade-service/domain/testing';

const TOTAL_CENTS = 1_000_000_000;
const PAST_DATE = '2027-01-05';

// A new display status is a type error in these two tables until it has a state. A draft has no page.

export const quoteStates: PageStates<Exclude<QuoteDisplayStatus, 'draft'> | 'declining' | 'revised'> = {
  sent: { expectedText: 'Accept quote', openPage: (page, owner) => openQuote(page, owner) },
  expired: {
    expectedText: 'This quote has expired',
    openPage: (page, owner) => openQuote(page, owner, { expiresOn: PAST_DATE }),
  },
  accepted: {
    expectedText: 'quote accepted',
    async openPage(page, owner) {
      await openQuote(page, owner);
      await page.getByRole('button', { name: 'Accept quote' }).click();
    },
  },
  declining: {
    expectedText: 'Yes, decline this quote',
    async openPage(page, owner) {
      await openQuote(page, owner);
      await page.getByText('Decline', { exact: true }).click();
    },
  },
  declined: {
    expectedText: 'You declined this quote',
    openPage: (page, owner) => openQuote(page, owner, { status: 'declined' }),
  },
  revised: {
    expectedText: 'This quote has been updated',
    async openPage(page, owner) {
      const { id } = await openQuote(page, owner);
      await owner.write(({ store }) => store.update('quotes', id, { revision: 2 }));
      await page.getByRole('button', { name: 'Accept quote' }).click();
    },
  },
};

type InvoiceStateName = Exclude<InvoiceDisplayStatus, 'draft'> | 'confirming' | 'card_cancelled' | 'card_unavailable';

export const invoiceStates: PageStates<InvoiceStateName> = {
  sent: buildInvoiceState('Pay by bank transfer', {}),
  confirming: buildInvoiceState("We're confirming your payment", { query: '?result=paid' }),
  card_cancelled: buildInvoiceState('Payment cancelled', { query: '?result=cancelled' }),
  card_unavailable: buildInvoiceState("Card payments aren't available", { query: '?result=unavailable' }),
  overdue: buildInvoiceState('Overdue since', {
    changeInvoice: ({ store }, { id }) => store.update('invoices', id, { dueDate: PAST_DATE }),
  }),
  // The balance is below the limit of a card payment, which the total is not.
  partially_paid: buildInvoiceState('Pay by card', {
    changeInvoice: (context, invoice) => insertPaymentFor(context, invoice, TOTAL_CENTS - 12_345_678),
  }),
  paid: buildInvoiceState('paid in full', {
    changeInvoice: (context, invoice) => insertPaymentFor(context, invoice, TOTAL_CENTS),
  }),
  credited: buildInvoiceState('credited in full', {
    changeInvoice: (context, invoice) => insertAdjustmentNote(context, invoice, TOTAL_CENTS),
  }),
  void: buildInvoiceState('This invoice was cancelled', {
    changeInvoice: (context, { id }) => runMutation(context, 'voidInvoice', { invoiceId: id }),
  }),
};

async function openQuote(page: Page, owner: TestOwner, changes: Partial<Quote> = {}): Promise<Quote> {
  const content = await prepareLongContent(owner);
  const quote = await owner.write((context) => insertSentQuote(context, content));
  await owner.write(({ store }) => store.update('quotes', quote.id, changes));
  await page.goto(`${owner.server.url}/q/${quote.publicToken}`);
  return quote;
}

interface InvoiceStateOptions {
  query?: string;
  changeInvoice?: (context: MutationContext, invoice: Invoice) => Promise<unknown>;
}

function buildInvoiceState(expectedText: string, { query = '', changeInvoice }: InvoiceStateOptions): PageState {
  return {
    expectedText,
    async openPage(page, owner) {
      const invoice = await sendCardInvoice(owner, await prepareLongContent(owner));
      if (changeInvoice) await owner.write((context) => changeInvoice(context, invoice));
      await page.goto(`${owner.server.url}/i/${invoice.publicToken}${query}`);
    },
  };
}

/** Inserts a client, and returns content for them that totals `TOTAL_CENTS`. */
async function prepareLongContent(owner: TestOwner): Promise<Partial<DocumentContent>> {
  const client = buildLongNameClient();
  await owner.write((context) => runMutation(context, 'createClient', client));
  const description = 'Supply and install six 315 L commercial heat pump units, with a ring main and tempering valves';
  return {
    clientId: client.clientId,
    title: LONG_TITLE,
    taxMode: 'inclusive',
    items: [buildItem({ description, unitPriceCents: TOTAL_CENTS })],
    notes:
      'Water will be off from 7 am to 3 pm.\nhttps://example.com/specifications/commercial-heat-pump-315-litre.pdf',
  };
}
