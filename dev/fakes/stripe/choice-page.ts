import type { FastifyReply } from 'fastify';
import { html } from 'ghtml';
import { sendPage } from '../../../apps/server/src/pages/configure-public-pages.ts';
import { renderPage } from '../../../apps/server/src/pages/render-page.ts';

export interface PageRoute {
  Params: { id: string };
  Body: { choice?: string };
}

/** Sends a page of buttons, each of which posts its `choice` to the page's own URL. */
export function sendChoicePage(
  reply: FastifyReply,
  heading: string,
  labelsByChoice: Record<string, string>,
): FastifyReply {
  const buttons = Object.entries(labelsByChoice).map(
    ([choice, label], index) =>
      html`<button class="button ${index === 0 ? 'primary' : 'secondary'}" name="choice" value="${choice}">${label}</button>`,
  );
  const body = html`<form method="post" class="card message"><p class="caption">Fake Stripe. No money moves.</p><h1>${heading}</h1>!${buttons}</form>`;
  return sendPage(reply, renderPage('Fake Stripe', body));
}
