import { formatPhone } from '@trade-service/domain';
import { websiteAccentColors } from '@trade-service/theme';
import { html } from 'ghtml';
import { icons } from '../../../pages/icons.ts';
import { renderHtmlDocument } from '../../../pages/render-page.ts';
import { formatRegistration } from '../../documents/seller-details.ts';
import { getHomePath, type Site } from '../site.ts';
import { getLogoUrl } from './site-images.ts';
import { websiteStylesheet } from './stylesheet.ts';
import { tradeIcons, websiteIcons } from './website-icons.ts';

export interface NavigationLink {
  id: string;
  label: string;
}

interface SiteLayout {
  title: string;
  mainHtml: string;
  metadataHtml?: string;
  links?: NavigationLink[];
}

/** Puts a page of the site between its header and footer. */
export function renderSiteLayout(site: Site, { title, mainHtml, metadataHtml = '', links = [] }: SiteLayout): string {
  const { seller, content } = site;
  const headHtml = html`
    <meta name="theme-color" content="${websiteAccentColors[content.accent].brand}" />
    <link rel="icon" href="${getLogoUrl(site.basePath, site) ?? getTradeIconUrl(site)}" />
    <link rel="preload" href="/fonts/inter-latin.woff2" as="font" type="font/woff2" crossorigin />
    !${metadataHtml}
    <style>!${websiteStylesheet}</style>
  `;
  const bodyHtml = html`
    <div class="site" data-accent="${content.accent}">
      !${site.url === null ? html`<aside class="preview" aria-label="Preview">!${websiteIcons.eye} Preview. Visitors see this once you publish.</aside>` : ''}
      !${renderHeader(site, links)}
      <main>!${mainHtml}</main>
      <footer class="dark">
        <div class="container"><strong>${seller.name}</strong><span>${formatRegistration(seller)}</span></div>
      </footer>
    </div>
  `;
  return renderHtmlDocument(title, bodyHtml, headHtml);
}

export function renderCallButton({ seller }: Site, variant: string): string {
  return html`<a class="button ${variant}" href="tel:${seller.phone}">!${icons.phone} Call ${formatPhone(seller.phone)}</a>`;
}

function renderHeader(site: Site, links: NavigationLink[]): string {
  const { seller, content } = site;
  const logoUrl = getLogoUrl(site.basePath, site);
  const logo = logoUrl ? html`<img src="${logoUrl}" alt="" />` : tradeIcons[content.trade];
  const anchors = links.map(({ id, label }) => html`<a href="#${id}">${label}</a>`);
  return html`
    <header class="dark">
      <div class="container">
        <a class="brand" href="${getHomePath(site)}">!${logo}<span>${seller.name}</span></a>
        !${links.length > 0 ? html`<nav aria-label="Sections">!${anchors}</nav>` : ''}
        <a class="header-call" href="tel:${seller.phone}" aria-label="Call ${formatPhone(seller.phone)}">!${icons.phone}<span>${formatPhone(seller.phone)}</span></a>
      </div>
    </header>
  `;
}

function getTradeIconUrl({ content }: Site): string {
  const svg = tradeIcons[content.trade].replace('currentColor', websiteAccentColors[content.accent].primary);
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
