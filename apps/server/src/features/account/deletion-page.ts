import { html } from 'ghtml';
import type { App } from '../../http/create-app.ts';
import { sendPage } from '../../pages/configure-public-pages.ts';
import { renderPage } from '../../pages/render-page.ts';

const HEADING = 'Delete your Trade Service account';

const STEPS = [
  'Open Trade Service and sign in with the same Google or Apple account. Any phone will do.',
  'On Today, tap your logo to open Settings.',
  'Tap Delete account. To keep your tax records, tap Export everything first.',
  'Tap Delete my account, then Delete for good.',
];

const DELETED_DATA = [
  'Your sign-in, email address and business details',
  'Clients, leads, quotes, jobs, invoices, payments, expenses, forms and photos',
  'Your website, and every link that you sent to a client',
  'Your subscription, and the connections to Xero and Stripe',
];

const RETAINED_DATA = [
  'Your own Xero and Stripe accounts, and everything already in them',
  "Stripe's record of your subscription payments",
  'Our backups and logs, until they expire',
];

/** The page that a store listing links to, which explains how to delete an account. */
export function registerDeletionPage(app: App): void {
  app.get('/delete-account', (_request, reply) => {
    const body = html`<main class="narrow stack">
      <section class="card">
        <h1>${HEADING}</h1>
        <ol class="lines attachments">
          !${STEPS.map((step, index) => html`<li><span class="logo initials" aria-hidden="true">${index + 1}</span>${step}</li>`)}
        </ol>
      </section>
      !${renderListCard('Deleted straight away', DELETED_DATA)}
      !${renderListCard('What remains', RETAINED_DATA)}
    </main>`;
    return sendPage(reply, renderPage(HEADING, body));
  });
}

function renderListCard(heading: string, lines: string[]): string {
  return html`<section class="card">
    <h2>${heading}</h2>
    <ul class="lines attachments">
      !${lines.map((line) => html`<li>${line}</li>`)}
    </ul>
  </section>`;
}
