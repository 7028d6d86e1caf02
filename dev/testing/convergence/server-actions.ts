import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import type { PickRow } from '../pick-row.ts';
import {
  acceptBooking,
  addMinutes,
  answerQuote,
  getBalanceCents,
  hashContent,
  issueInvoice,
  issueQuote,
  recordCardCharge,
  requestReschedule,
  type MutationContext,
} from '@trade-service/domain';

/** The writes that no phone pushes: those of the send routes, the client's pages and Stripe's webhook. */
export const serverActionNames = [
  'ownerSendsQuote',
  'ownerSendsInvoice',
  'clientAcceptsQuote',
  'clientDeclinesQuote',
  'clientPaysByCard',
  'clientAcceptsBooking',
  'clientRequestsReschedule',
] as const;

export interface ServerAction {
  name: (typeof serverActionNames)[number];
  /** Picks the row to act on, and varies the values. */
  choice: number;
}

export type Write = (context: MutationContext) => Promise<void>;

export const serverActionArbitrary: fc.Arbitrary<ServerAction> = fc.record({
  name: fc.constantFrom(...serverActionNames),
  choice: fc.nat(999),
});

/** Returns the action's write, or undefined if the server has no row to act on. */
export function buildServerWrite(pickRow: PickRow, { name, choice }: ServerAction): Write | undefined {
  const [quote, invoice, visit] = [pickRow('quotes'), pickRow('invoices'), pickRow('visits')];
  const sentQuote = pickRow('quotes', ({ status }) => status === 'sent');
  const issuedInvoice = pickRow('invoices', ({ status }) => status !== 'draft');
  const answerInput = sentQuote && { quoteId: sentQuote.id, revision: sentQuote.revision };
  const booking = visit && { visitId: visit.id, startAt: visit.startAt, endAt: visit.endAt };
  const chargeReference = randomUUID();

  const writes: Record<ServerAction['name'], Write | undefined> = {
    ownerSendsQuote:
      quote && ((context) => issueQuote(context, { quoteId: quote.id, contentHash: hashContent(quote, true) })),
    ownerSendsInvoice:
      invoice &&
      ((context) => issueInvoice(context, { invoiceId: invoice.id, contentHash: hashContent(invoice, true) })),
    clientAcceptsQuote: answerInput && ((context) => answerQuote(context, { ...answerInput, answer: 'accept' })),
    clientDeclinesQuote: answerInput && ((context) => answerQuote(context, { ...answerInput, answer: 'decline' })),
    clientPaysByCard:
      issuedInvoice &&
      ((context) =>
        recordCardCharge(context, issuedInvoice.id, {
          reference: chargeReference,
          // A checkout that was opened before the invoice was settled can still be paid.
          amountCents: Math.max(getBalanceCents(issuedInvoice), 50 + choice),
          paidAt: context.createdAt,
          refunds: [],
        })),
    clientAcceptsBooking: booking && ((context) => acceptBooking(context, booking)),
    clientRequestsReschedule:
      booking &&
      ((context) =>
        requestReschedule(context, { ...booking, requestedTime: addMinutes(context.createdAt, (choice + 1) * 15) })),
  };
  return writes[name];
}
