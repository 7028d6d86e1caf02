import {
  formatDate,
  formatMoney,
  formatPhone,
  getInitials,
  joinDetails,
  type AmountRow,
  type Seller,
} from '@trade-service/domain';
import type { Tone } from '@trade-service/theme';
import { html } from 'ghtml';
import { icons } from '../../pages/icons.ts';
import { renderPage } from '../../pages/render-page.ts';
import { getDocumentName, getNoGstNotice, type DocumentView, type LineView } from './document-view.ts';
import { formatRegistration } from './seller-details.ts';

export interface DocumentPageOptions {
  view: DocumentView;
  /** The page's own path, with its token. */
  path: string;
  badge: { label: string; tone: Tone };
  /** HTML for the top card, below the amount. */
  actionsHtml: string;
  /** HTML for further cards, below the top one. */
  asideHtml?: string;
}

/** Renders the public page of a quote or an invoice. */
export function renderDocumentPage({ view, path, badge, actionsHtml, asideHtml = '' }: DocumentPageOptions): string {
  const { seller, buyer, headline } = view;
  const name = getDocumentName(view);
  return renderPage(
    `${name} from ${seller.name}`,
    html`
      !${renderSellerHeader(seller, path)}
      <main class="document">
        <div class="stack">
          <section class="card summary">
            <h1>${name} for ${buyer.name}</h1>
            <p class="amount ${view.isVoid ? 'void' : ''}">${formatMoney(headline.amountCents)}</p>
            <p class="badge ${badge.tone}">${badge.label}</p>
            !${actionsHtml}
            <a class="button secondary" href="${path}/pdf">!${icons.download} Download PDF</a>
          </section>
          !${asideHtml}
        </div>
        <div class="stack">!${renderItems(view)} !${renderNotes(view)}</div>
      </main>
      <footer><p>${seller.address}</p><p>${joinDetails(formatPhone(seller.phone), seller.email)}</p></footer>
    `,
  );
}

export function renderNotice(tone: Tone, heading: string, message: string): string {
  return html`<div class="notice ${tone}" role="status"><h2>${heading}</h2><p>${message}</p></div>`;
}

/** `path` is the page's own, under which its logo is served. */
export function renderSellerHeader(seller: Seller, path: string, caption = formatRegistration(seller)): string {
  const logo = seller.logoFileId
    ? html`<img class="logo" src="${path}/logo" alt="" />`
    : html`<span class="logo initials" aria-hidden="true">${getInitials(seller.name)}</span>`;
  return html`
    <header>
      !${logo}
      <div class="grow"><strong>${seller.name}</strong><p class="caption">${caption}</p></div>
      <a class="icon-button" href="tel:${seller.phone}" aria-label="Call ${seller.name}">!${icons.phone}</a>
    </header>
  `;
}

function renderItems(view: DocumentView): string {
  return html`
    <section class="card">
      <h2>${view.title || 'Items'}</h2>
      <p class="secondary-text">${view.buyer.address}</p>
      <p class="secondary-text">Issued ${formatDate(view.issueDate, 'full')}</p>
      <ul class="lines">!${view.lines.map(renderLine)}</ul>
      <dl>
        !${view.subtotalRows.map((row) => renderAmountRow(row, ''))}
        !${renderAmountRow({ label: 'Total (AUD)', amountCents: view.totalCents }, 'total')}
        !${view.balanceRows.map((row) => renderAmountRow(row, ''))}
      </dl>
      !${view.seller.gstRegistered ? '' : html`<p class="secondary-text">${getNoGstNotice(view)}</p>`}
    </section>
  `;
}

function renderLine({ description, summary, amountCents }: LineView): string {
  return html`<li><div class="grow"><strong class="multiline">${description}</strong><p class="secondary-text">${summary}</p></div><strong class="figure">${formatMoney(amountCents)}</strong></li>`;
}

function renderAmountRow({ label, amountCents }: AmountRow, className: string): string {
  return html`<div class="${className}"><dt>${label}</dt><dd class="figure">${formatMoney(amountCents)}</dd></div>`;
}

function renderNotes({ notes }: DocumentView): string {
  return notes && html`<section class="card"><h2>Notes</h2><p class="multiline">${notes}</p></section>`;
}
