import { html } from 'ghtml';
import { icons } from '../../../pages/icons.ts';
import { getHomePath, type Site } from '../site.ts';
import { renderCallButton, renderSiteLayout } from './site-layout.ts';

export function renderThanksPage(site: Site): string {
  return renderSiteLayout(site, {
    title: `Enquiry sent · ${site.seller.name}`,
    mainHtml: html`
      <div class="thanks">
        <span class="icon-circle">!${icons.check}</span>
        <h1>Thanks, we have your enquiry</h1>
        <p>It has gone to ${site.seller.name}. If it can't wait, give us a call.</p>
        !${renderCallButton(site, 'solid')}
        <a class="button soft" href="${getHomePath(site)}">Back to the website</a>
      </div>
    `,
  });
}
