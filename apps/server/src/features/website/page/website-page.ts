import { tradeLabels } from '@trade-service/domain';
import { html } from 'ghtml';
import { icons } from '../../../pages/icons.ts';
import { formatRegistration } from '../../documents/seller-details.ts';
import type { EnquiryRefusal } from '../enquiry.ts';
import type { Site } from '../site.ts';
import { renderContactSection } from './contact-section.ts';
import { listContentSections } from './content-sections.ts';
import { getSiteTitle, renderMetadata } from './metadata.ts';
import { renderPhoto } from './site-images.ts';
import { renderCallButton, renderSiteLayout } from './site-layout.ts';
import { tradeIcons, websiteIcons } from './website-icons.ts';

export function renderWebsitePage(site: Site, refusal: EnquiryRefusal | null): string {
  const sections = listContentSections(site);
  return renderSiteLayout(site, {
    title: getSiteTitle(site),
    metadataHtml: renderMetadata(site),
    links: [...sections, { id: 'contact', label: 'Contact' }],
    mainHtml: html`
      !${renderHero(site)}
      <div class="sections">!${sections.map(({ sectionHtml }) => sectionHtml)}</div>
      !${renderContactSection(site, refusal)}
    `,
  });
}

function renderHero(site: Site): string {
  const { seller, content } = site;
  const [coverFileId] = content.photoFileIds;
  const picture = coverFileId
    ? html`<div class="cover">!${renderPhoto(site, { fileId: coverFileId, alt: `Work by ${seller.name}`, sizes: '(min-width: 900px) 520px, 100vw', loading: 'eager' })}</div>`
    : renderEmblem(site);
  const overline = getOverline(site);

  return html`
    <div class="hero dark">
      <div class="container">
        <div class="hero-text">
          !${overline && html`<p class="overline">${overline}</p>`}
          <h1 class="${content.headline.length > 50 ? 'long' : ''}">${content.headline}</h1>
          !${content.tagline && html`<p class="tagline">${content.tagline}</p>`}
          <div class="actions">
            !${content.hasContactForm ? html`<a class="button highlight" href="#contact">Request a quote !${websiteIcons.arrowRight}</a>` : ''}
            !${renderCallButton(site, content.hasContactForm ? 'translucent' : 'highlight')}
          </div>
          <p class="registration">${formatRegistration(seller)}</p>
        </div>
        !${picture}
      </div>
    </div>
  `;
}

function getOverline({ content: { trade, areas } }: Site): string {
  const areaText = areas.length > 1 ? `${areas[0]} and beyond` : areas[0];
  if (trade === 'other') return areaText ?? '';
  return areaText ? `${tradeLabels[trade]} in ${areaText}` : tradeLabels[trade];
}

/** Replaces a missing cover photo. It repeats the first services, so a screen reader skips it. */
function renderEmblem({ content }: Site): string {
  const labels = content.services.slice(0, 3).map((service) => html`<p>!${icons.check}<span>${service}</span></p>`);
  return html`<div class="emblem" aria-hidden="true"><div class="disc">!${tradeIcons[content.trade]}</div>!${labels}</div>`;
}
