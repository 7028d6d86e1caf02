import {
  formatDate,
  formatMoney,
  sumPortions,
  type AdjustmentNote,
  type InvoiceDisplayStatus,
} from '@trade-service/domain';
import { html } from 'ghtml';
import { renderCopyableDetails } from '../../pages/copyable-details.ts';
import { icons } from '../../pages/icons.ts';
import type { Detail } from '../../pages/render-email.ts';
import { renderDocumentPage, renderNotice, type DocumentPageOptions } from '../documents/document-page.ts';
import type { DocumentView } from '../documents/document-view.ts';
import { formatCallPrompt } from '../documents/seller-details.ts';

export interface InvoicePageOptions {
  view: DocumentView;
  path: string;
  status: InvoiceDisplayStatus;
  overpaidCents: number;
  transferDetails: Detail[];
  adjustmentNotes: AdjustmentNote[];
  /** After Pay by card: "paid", "cancelled" or "unavailable". */
  checkoutResult: string | undefined;
}

export function renderInvoicePage(options: InvoicePageOptions): string {
  const { view, path } = options;
  const asideHtml = [
    renderEarlierBalancesCard(view),
    view.requestedAction === 'pay' && options.checkoutResult !== 'paid' ? renderTransferCard(options) : '',
    renderAdjustmentCard(options),
  ].join('');
  return renderDocumentPage({ view, path, asideHtml, ...renderStatus(options) });
}

function renderStatus(options: InvoicePageOptions): Pick<DocumentPageOptions, 'badge' | 'actionsHtml'> {
  const { view, status, overpaidCents } = options;
  const dueDay = formatDate(view.deadline.date, 'day');
  const refundText =
    overpaidCents > 0 &&
    `You paid ${formatMoney(overpaidCents)} more than was owing. ${formatCallPrompt(view.seller)} about a refund.`;

  switch (status) {
    case 'paid':
      return {
        badge: { label: 'Paid', tone: 'success' },
        actionsHtml: renderNotice('success', 'Thank you', refundText || 'This invoice has been paid in full.'),
      };
    case 'credited':
      return {
        badge: { label: 'Credited', tone: 'neutral' },
        actionsHtml: renderNotice('neutral', 'This invoice was credited in full', 'There is nothing to pay.'),
      };
    case 'void':
      return {
        badge: { label: 'Void', tone: 'neutral' },
        actionsHtml: renderNotice('neutral', 'This invoice was cancelled', refundText || 'There is nothing to pay.'),
      };
    case 'overdue':
      return { badge: { label: `Overdue since ${dueDay}`, tone: 'danger' }, actionsHtml: renderCardPayment(options) };
    case 'partially_paid':
      return { badge: { label: `Balance due ${dueDay}`, tone: 'warning' }, actionsHtml: renderCardPayment(options) };
    case 'draft':
    case 'sent':
      return { badge: { label: `Due ${dueDay}`, tone: 'info' }, actionsHtml: renderCardPayment(options) };
  }
}

function renderCardPayment({ view, path, checkoutResult }: InvoicePageOptions): string {
  if (checkoutResult === 'paid') {
    return html`
      !${renderNotice('info', "We're confirming your payment", "It can take a minute to show. You don't need to pay again.")}
      <a class="button primary" href="${path}?result=paid">Check again</a>
    `;
  }
  const form = html`<form method="post" action="${path}/pay"><button class="button primary">!${icons.creditCard} Pay by card</button></form>`;
  return renderCheckoutNotice(checkoutResult) + (view.acceptsCard ? form : '');
}

function renderCheckoutNotice(checkoutResult: string | undefined): string {
  if (checkoutResult === 'cancelled') return renderNotice('neutral', 'Payment cancelled', "You haven't been charged.");
  if (checkoutResult !== 'unavailable') return '';
  return renderNotice(
    'warning',
    "Card payments aren't available right now",
    'Try again later, or pay another way below.',
  );
}

function renderTransferCard({ view: { seller, acceptsCard }, transferDetails }: InvoicePageOptions): string {
  if (transferDetails.length === 0) {
    return html`<section class="card"><h2>${acceptsCard ? 'Other ways to pay' : 'How to pay'}</h2><p>${formatCallPrompt(seller)} to arrange payment.</p></section>`;
  }
  return html`<section class="card"><h2>Pay by bank transfer</h2>!${renderCopyableDetails(transferDetails)}</section>`;
}

// It has no link to those invoices, because a token opens one invoice only.
function renderEarlierBalancesCard({ earlierBalances }: DocumentView): string {
  if (earlierBalances.length === 0) return '';
  const rows = earlierBalances.map(
    ({ label, amountCents }) => html`<div><dt>${label}</dt><dd class="figure">${formatMoney(amountCents)}</dd></div>`,
  );
  return html`<section class="card"><h2>Also owing for this job</h2><p class="secondary-text">Invoiced earlier, and not part of the amount above.</p><dl>!${rows}</dl></section>`;
}

function renderAdjustmentCard({ path, adjustmentNotes }: InvoicePageOptions): string {
  if (adjustmentNotes.length === 0) return '';
  const rows = adjustmentNotes.map(
    ({ id, number, reason, portions }) =>
      html`<li><div class="grow"><strong>${formatMoney(sumPortions(portions).totalCents)} off</strong><p class="secondary-text">${number} · ${reason}</p></div><a class="icon-button" href="${path}/adjustments/${id}" aria-label="Download ${number}">!${icons.download}</a></li>`,
  );
  return html`<section class="card"><h2>Adjustment notes</h2><ul class="lines attachments">!${rows}</ul></section>`;
}
