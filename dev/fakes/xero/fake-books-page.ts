import type { FastifyInstance } from 'fastify';
import { html } from 'ghtml';
import { sendPage } from '../../../apps/server/src/pages/configure-public-pages.ts';
import { renderPage } from '../../../apps/server/src/pages/render-page.ts';
import type { FakeOrganisation } from './fake-organisation.ts';
import type { FakeXero } from './fake-xero.ts';
import { getLocalDate } from '@trade-service/domain';

/** A page that shows what each organisation holds, and reconciles an unpaid invoice as an accountant would. */
export function registerFakeBooksPage(app: FastifyInstance, xero: FakeXero): void {
  app.get('/', (_request, reply) =>
    sendPage(reply, renderPage('Fake Xero', html`<main>!${xero.organisations.map(renderOrganisation)}</main>`)),
  );

  app.post<{ Body: { invoiceId: string } }>('/', ({ body }, reply) => {
    const today = getLocalDate(xero.clock.now(), 'Australia/Sydney');
    for (const organisation of xero.organisations) {
      const invoice = organisation.invoices.find(({ InvoiceID }) => InvoiceID === body.invoiceId);
      if (invoice) organisation.reconcilePayment(invoice.InvoiceNumber, { Amount: invoice.AmountDue, Date: today });
    }
    return reply.redirect('/', 303);
  });
}

function renderOrganisation({ name, contacts, invoices, bankTransactions }: FakeOrganisation): string {
  const getName = (contactId: string): string => contacts.find(({ ContactID }) => ContactID === contactId)?.Name ?? '';
  const invoiceRows = invoices.map(
    ({ InvoiceID, InvoiceNumber, Contact, Total, AmountDue, Status }) =>
      html`<p>${InvoiceNumber} · ${getName(Contact.ContactID)} · $${Total.toFixed(2)} · ${Status}
        !${AmountDue > 0 ? html`<button name="invoiceId" value="${InvoiceID}">Reconcile $${AmountDue.toFixed(2)}</button>` : ''}</p>`,
  );
  const transactionRows = bankTransactions.map(
    ({ Type, Contact, Total, Status, attachments }) =>
      html`<p>${Type} · ${getName(Contact.ContactID)} · $${Total.toFixed(2)} · ${Status} ${Object.keys(attachments).join()}</p>`,
  );
  return html`<form method="post" class="card"><p class="caption">Fake Xero</p><h1>${name}</h1>!${invoiceRows}!${transactionRows}</form>`;
}
