import { html } from 'ghtml';
import { z } from 'zod';
import type { App } from '../../apps/server/src/http/create-app.ts';
import { sendPage } from '../../apps/server/src/pages/configure-public-pages.ts';
import { renderPage } from '../../apps/server/src/pages/render-page.ts';
import { reportBounce, reportSmsStatus } from '../fakes/server/fake-delivery-reports.ts';
import type { Inbox, InboxMessage } from '../fakes/server/inbox.ts';

export const INBOX_PATH = '/dev/inbox';

const indexSchema = z.coerce.number().int();

export function registerInboxPage(app: App, { messages, pushes }: Inbox, publicUrl: string): void {
  app.get(INBOX_PATH, (_request, reply) => {
    const cards = messages.map(renderMessage).reverse();
    const pushCards = pushes
      .map(
        ({ title, body }) =>
          html`<section class="card"><p class="caption">Push to the owner</p><h2>${title}</h2><p>${body}</p></section>`,
      )
      .reverse();
    const emptyCard = html`<section class="card"><p>Nothing yet. Send a quote or an invoice from the app, then reload.</p></section>`;
    return sendPage(
      reply,
      renderPage(
        'Dev inbox',
        html`<main class="stack"><h1>Dev inbox</h1>!${cards.length > 0 ? cards : emptyCard}!${pushCards}</main>`,
      ),
    );
  });

  app.get(`${INBOX_PATH}/:index`, { schema: { params: z.object({ index: indexSchema }) } }, (request, reply) => {
    const message = messages[request.params.index];
    return message ? sendPage(reply, message.html) : reply.callNotFound();
  });

  app.get(
    `${INBOX_PATH}/:index/undelivered`,
    { schema: { params: z.object({ index: indexSchema }) } },
    async (request, reply) => {
      const message = messages[request.params.index];
      if (!message?.deliveryKey) return reply.callNotFound();
      await (message.channel === 'email' ? reportBounce : reportSmsStatus)(publicUrl, message.deliveryKey);
      return reply.redirect(INBOX_PATH);
    },
  );

  const params = z.object({ index: indexSchema, attachmentIndex: indexSchema });
  app.get(`${INBOX_PATH}/:index/:attachmentIndex`, { schema: { params } }, (request, reply) => {
    const attachment = messages[request.params.index]?.attachments[request.params.attachmentIndex];
    return attachment ? reply.type(attachment.contentType).send(attachment.content) : reply.callNotFound();
  });
}

function renderMessage({ channel, to, subject, text, attachments, deliveryKey }: InboxMessage, index: number): string {
  const links = attachments.map(
    ({ filename }, attachmentIndex) => html`<a href="${INBOX_PATH}/${index}/${attachmentIndex}">${filename}</a>`,
  );
  if (channel === 'email') links.unshift(html`<a href="${INBOX_PATH}/${index}">HTML version</a>`);
  if (deliveryKey) links.push(html`<a href="${INBOX_PATH}/${index}/undelivered">Report as undelivered</a>`);
  const textWithLinks = text
    .split(/(https?:\/\/\S+)/)
    .map((part, partIndex) => (partIndex % 2 === 1 ? html`<a href="${part}">${part}</a>` : html`${part}`));

  return html`
    <section class="card stack">
      <div><p class="caption">${channel === 'email' ? 'Email' : 'SMS'} to ${to}</p><h2>${subject}</h2></div>
      <p class="multiline">!${textWithLinks}</p>
      <p>!${links.join(' · ')}</p>
    </section>
  `;
}
