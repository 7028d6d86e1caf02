import { readFileSync } from 'node:fs';
import { lightColors } from '@trade-service/theme';
import { html } from 'ghtml';

// ghtml escapes every `${value}`. Only `!${markup}`, which takes the result of another template, is inserted as it is.

const colorVariables = Object.entries(lightColors).map(([name, value]) => `--${name}: ${value};`);

/** The colour variables and fonts that every stylesheet starts with. */
export const baseStylesheet = `:root { ${colorVariables.join(' ')} }\n${readFileSync(new URL('fonts.css', import.meta.url), 'utf8')}`;

/** Inlined in every page, which saves a round trip on a slow connection. */
export const stylesheet = baseStylesheet + readFileSync(new URL('page.css', import.meta.url), 'utf8');

export function renderPage(title: string, bodyHtml: string, headHtml = ''): string {
  return renderHtmlDocument(
    title,
    bodyHtml,
    html`<link rel="icon" href="data:," /><style>!${stylesheet}</style>!${headHtml}`,
  );
}

/** Returns a page with no stylesheet or icon but those in `headHtml`. */
export function renderHtmlDocument(title: string, bodyHtml: string, headHtml: string): string {
  return html`<!doctype html>
    <html lang="en-AU">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <title>${title}</title>
        !${headHtml}
      </head>
      <body>!${bodyHtml}</body>
    </html>`;
}

interface MessagePageOptions {
  /** One of `icons`. */
  icon: string;
  heading: string;
  message: string;
  /** A deep link, for a page that the owner reaches from a provider's site. */
  appLink?: string;
}

export function renderMessagePage({ icon, heading, message, appLink }: MessagePageOptions): string {
  return renderPage(
    heading,
    html`
      <main class="card message">
        <span class="emblem">!${icon}</span>
        <h1>${heading}</h1>
        <p>${message}</p>
        !${appLink && html`<a class="button primary" href="${appLink}">Back to the app</a>`}
      </main>
    `,
  );
}
