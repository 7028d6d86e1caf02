import { formatDate, type QuoteDisplayStatus } from '@trade-service/domain';
import { html } from 'ghtml';
import { icons } from '../../pages/icons.ts';
import { renderDocumentPage, renderNotice, type DocumentPageOptions } from '../documents/document-page.ts';
import type { DocumentView } from '../documents/document-view.ts';
import { formatCallPrompt } from '../documents/seller-details.ts';

export interface QuotePageOptions {
  view: DocumentView;
  path: string;
  status: QuoteDisplayStatus;
  revision: number;
  /** After the form was submitted: "recorded", or the error code of the refusal. */
  answerResult: string | undefined;
}

export function renderQuotePage(options: QuotePageOptions): string {
  return renderDocumentPage({ view: options.view, path: options.path, ...renderStatus(options) });
}

function renderStatus(options: QuotePageOptions): Pick<DocumentPageOptions, 'badge' | 'actionsHtml'> {
  const { view, status, answerResult } = options;
  const { seller } = view;
  const expiryDay = formatDate(view.deadline.date, 'day');

  switch (status) {
    case 'accepted': {
      const heading = answerResult === 'recorded' ? 'Thanks, quote accepted' : 'Already accepted';
      return {
        badge: { label: 'Accepted', tone: 'success' },
        actionsHtml: renderNotice('success', heading, `${seller.name} will be in touch to book a time.`),
      };
    }
    case 'declined':
      return {
        badge: { label: 'Declined', tone: 'neutral' },
        actionsHtml: renderNotice(
          'neutral',
          'You declined this quote',
          `Changed your mind? ${formatCallPrompt(seller)}.`,
        ),
      };
    case 'expired':
      return {
        badge: { label: `Expired ${expiryDay}`, tone: 'warning' },
        actionsHtml: renderNotice('warning', 'This quote has expired', `${formatCallPrompt(seller)} for a new one.`),
      };
    case 'draft':
    case 'sent':
      return { badge: { label: `Valid until ${expiryDay}`, tone: 'info' }, actionsHtml: renderAnswerForm(options) };
  }
}

function renderAnswerForm({ path, revision, answerResult }: QuotePageOptions): string {
  const revisedNotice = renderNotice(
    'warning',
    'This quote has been updated',
    'Please check the new version before you answer.',
  );
  return html`
    !${answerResult === 'quote_revised' ? revisedNotice : ''}
    <form method="post" action="${path}">
      <input type="hidden" name="revision" value="${revision}" />
      <button class="button primary" name="answer" value="accept">!${icons.check} Accept quote</button>
      <details>
        <summary class="button secondary">Decline</summary>
        <p class="secondary-text">Don't want to go ahead?</p>
        <button class="button danger" name="answer" value="decline">Yes, decline this quote</button>
      </details>
    </form>
  `;
}
