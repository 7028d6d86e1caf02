import { html } from 'ghtml';

// Private links are not disallowed: a crawler must be able to fetch one to read its `noindex` header.
export function renderRobotsFile(sitemapUrl: string): string {
  return `User-agent: *\nAllow: /\n\nSitemap: ${sitemapUrl}\n`;
}

export function renderSitemap(urls: string[]): string {
  const entries = urls.map((url) => html`<url><loc>${new URL(url).href}</loc></url>`);
  return html`<?xml version="1.0" encoding="UTF-8"?><urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">!${entries}</urlset>`;
}
