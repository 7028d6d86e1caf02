import { formatDate, formatPhone, type InvoiceDisplayStatus } from '@trade-service/domain';
import { html } from 'ghtml';
import type { Detail } from '../../pages/render-email.ts';
import { renderDocumentPage, renderNotice, type DocumentPageOptions } from '../documents/document-page.ts';
import type { DocumentView } from '../documents/document-view.ts';

export interface InvoicePageOptions {
  view: DocumentView;
  path: string;
  status: InvoiceDisplayStatus;
  transferDetails: Detail[];
}

export function renderInvoicePage(options: InvoicePageOptions): string {
  const { view, path } = options;
  const asideHtml = view.requestedAction === 'pay' ? renderPaymentCard(options) : '';
  return renderDocumentPage({ view, path, asideHtml, ...renderStatus(options) });
}

function renderStatus({ view, status }: InvoicePageOptions): Pick<DocumentPageOptions, 'badge' | 'actionsHtml'> {
  const dueDay = formatDate(view.deadline.date, 'day');
  switch (status) {
    case 'paid':
      return {
        badge: { label: 'Paid', tone: 'success' },
        actionsHtml: renderNotice('success', 'Thank you', 'This invoice has been paid in full.'),
      };
    case 'void':
      return {
        badge: { label: 'Void', tone: 'neutral' },
        actionsHtml: renderNotice('neutral', 'This invoice was cancelled', 'There is nothing to pay.'),
      };
    case 'overdue':
      return { badge: { label: `Overdue since ${dueDay}`, tone: 'danger' }, actionsHtml: '' };
    case 'partially_paid':
      return { badge: { label: `Balance due ${dueDay}`, tone: 'warning' }, actionsHtml: '' };
    case 'draft':
    case 'sent':
      return { badge: { label: `Due ${dueDay}`, tone: 'info' }, actionsHtml: '' };
  }
}

function renderPaymentCard({ view: { seller }, transferDetails }: InvoicePageOptions): string {
  if (transferDetails.length === 0) {
    return html`<section class="card"><h2>How to pay</h2><p>Call ${seller.name} on ${formatPhone(seller.phone)} to arrange payment.</p></section>`;
  }
  const rows = transferDetails.map(({ label, value }) => html`<div><dt>${label}</dt><dd>${value}</dd></div>`);
  return html`<section class="card"><h2>Pay by bank transfer</h2><dl class="copyable">!${rows}</dl></section>`;
}
