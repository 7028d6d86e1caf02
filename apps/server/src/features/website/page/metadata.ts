import { formatAbn, joinDetails, tradeLabels, type Faq, type Trade } from '@trade-service/domain';
import { html } from 'ghtml';
import type { Site } from '../site.ts';
import { getLogoUrl, getPhotoUrl } from './site-images.ts';

/** The schema.org subtypes of LocalBusiness that name a trade. */
const businessTypes: Partial<Record<Trade, string>> = {
  plumbing: 'Plumber',
  electrical: 'Electrician',
  locksmithing: 'Locksmith',
};

/** Returns "Harbour Plumbing · Plumbing in Newtown". */
export function getSiteTitle({ seller, content: { trade, areas } }: Site): string {
  if (trade === 'other') return joinDetails(seller.name, areas[0]);
  return joinDetails(seller.name, areas[0] ? `${tradeLabels[trade]} in ${areas[0]}` : tradeLabels[trade]);
}

/** Returns the description, social tags and LocalBusiness data of a published site, and nothing for a preview. */
export function renderMetadata(site: Site): string {
  const { url, seller, content } = site;
  if (url === null) return '';
  const [coverFileId] = content.photoFileIds;
  const imageUrl = coverFileId ? getPhotoUrl(url, coverFileId, 'social.jpg') : getLogoUrl(url, site);
  const description = getDescription(site);
  const canonicalUrl = new URL(url).href;

  return html`
    <meta name="description" content="${description}" />
    <link rel="canonical" href="${canonicalUrl}" />
    <meta property="og:type" content="website" />
    <meta property="og:locale" content="en_AU" />
    <meta property="og:site_name" content="${seller.name}" />
    <meta property="og:title" content="${getSiteTitle(site)}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${canonicalUrl}" />
    !${imageUrl && html`<meta property="og:image" content="${imageUrl}" />`}
    <meta name="twitter:card" content="${coverFileId ? 'summary_large_image' : 'summary'}" />
    !${renderStructuredData({ ...describeBusiness(site), url: canonicalUrl, description, image: imageUrl ?? undefined, logo: getLogoUrl(url, site) ?? undefined })}
  `;
}

export function renderFaqStructuredData(faqs: Faq[]): string {
  return renderStructuredData({
    '@type': 'FAQPage',
    mainEntity: faqs.map(({ question, answer }) => ({
      '@type': 'Question',
      name: question,
      acceptedAnswer: { '@type': 'Answer', text: answer },
    })),
  });
}

function getDescription({ content: { headline, tagline, areas } }: Site): string {
  const areaList = new Intl.ListFormat('en-AU').format(areas.slice(0, 3));
  return [tagline || headline, areaList && `Servicing ${areaList}.`].filter(Boolean).join(' ');
}

function describeBusiness({ seller, content }: Site): object {
  const tradeType = businessTypes[content.trade];
  return {
    '@type': 'LocalBusiness',
    additionalType: tradeType && `https://schema.org/${tradeType}`,
    name: seller.name,
    slogan: content.headline,
    telephone: seller.phone,
    email: seller.email,
    taxID: formatAbn(seller.abn),
    address: (content.isAddressShown && seller.address) || { '@type': 'PostalAddress', addressCountry: 'AU' },
    areaServed: content.areas,
    makesOffer: content.services.map((name) => ({ '@type': 'Offer', itemOffered: { '@type': 'Service', name } })),
  };
}

// A script's text is not HTML-decoded, so `<` is escaped in JSON's own way, and cannot close the element.
function renderStructuredData(data: object): string {
  const json = JSON.stringify({ '@context': 'https://schema.org', ...data }).replaceAll('<', '\\u003c');
  return html`<script type="application/ld+json">!${json}</script>`;
}
