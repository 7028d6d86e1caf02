import { connectFakeAccount } from '../fakes/stripe/connect-fake-account.ts';
import type { FakeSession } from '../fakes/stripe/fake-stripe.ts';
import type { TestOwner } from './test-owner.ts';
import type { Invoice, InvoiceFields } from '@trade-service/domain';
import { insertDraftInvoice } from '@trade-service/domain/testing';

/** Connects the owner to the fake Stripe, and sends an invoice with a payment link: by default, for $110.00. */
export async function sendCardInvoice(owner: TestOwner, overrides: Partial<InvoiceFields> = {}): Promise<Invoice> {
  await connectFakeAccount(owner.server.dependencies, owner.businessId);
  const draft = await owner.write((context) => insertDraftInvoice(context, overrides));
  await owner.send('invoices', draft);
  return owner.store.get('invoices', draft.id);
}

/** Submits Pay by card as the client, and returns the address that it redirects to. */
export async function submitPayForm({ server }: TestOwner, { publicToken }: Invoice): Promise<string> {
  const response = await fetch(`${server.url}/i/${publicToken}/pay`, { method: 'POST', redirect: 'manual' });
  return response.headers.get('location') ?? '';
}

export async function openCheckout(owner: TestOwner, invoice: Invoice): Promise<FakeSession> {
  return owner.server.stripe.getSession(await submitPayForm(owner, invoice));
}
