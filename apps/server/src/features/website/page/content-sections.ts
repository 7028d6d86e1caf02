import { html } from 'ghtml';
import { icons } from '../../../pages/icons.ts';
import type { Site } from '../site.ts';
import { renderFaqStructuredData } from './metadata.ts';
import { getPhotoUrl, renderPhoto } from './site-images.ts';
import type { NavigationLink } from './site-layout.ts';
import { websiteIcons } from './website-icons.ts';

interface ContentSection extends NavigationLink {
  sectionHtml: string;
}

/** Returns the sections between the hero and the contact details, leaving out the empty ones. */
export function listContentSections(site: Site): ContentSection[] {
  const sections = [
    { id: 'services', label: 'Services', heading: 'What we do', bodyHtml: renderServices(site) },
    { id: 'about', label: 'About', heading: 'About us', bodyHtml: renderAbout(site) },
    { id: 'photos', label: 'Our work', heading: 'Our work', bodyHtml: renderGallery(site) },
    { id: 'areas', label: 'Areas', heading: 'Where we work', bodyHtml: renderAreas(site) },
    { id: 'questions', label: 'Questions', heading: 'Common questions', bodyHtml: renderFaqs(site) },
  ];
  return sections
    .filter(({ bodyHtml }) => bodyHtml !== '')
    .map(({ id, label, heading, bodyHtml }) => ({
      id,
      label,
      sectionHtml: html`<section id="${id}"><div class="container"><h2>${heading}</h2>!${bodyHtml}</div></section>`,
    }));
}

function renderServices({ content }: Site): string {
  return renderList(
    'services',
    content.services.map((service) => html`<span class="icon-circle">!${icons.check}</span>${service}`),
  );
}

function renderAbout({ content }: Site): string {
  if (content.about === '') return '';
  const paragraphs = content.about.split(/\n\s*\n/).map((paragraph) => html`<p>${paragraph}</p>`);
  return html`<div class="about">!${paragraphs}</div>`;
}

function renderGallery(site: Site): string {
  const fileIds = site.content.photoFileIds.slice(1);
  const links = fileIds.map((fileId, index) => {
    const alt = `Work by ${site.seller.name}, photo ${index + 1} of ${fileIds.length}`;
    const sizes = `(min-width: 900px) 560px, ${index === 0 ? 100 : 50}vw`;
    const photo = renderPhoto(site, { fileId, alt, sizes, loading: 'lazy' });
    return html`<a href="${getPhotoUrl(site.basePath, fileId, 'large.webp')}">!${photo}</a>`;
  });
  return renderList('gallery', links);
}

function renderAreas({ content }: Site): string {
  return renderList(
    'areas',
    content.areas.map((area) => html`!${websiteIcons.mapPin}${area}`),
  );
}

function renderFaqs({ content }: Site): string {
  const items = content.faqs.map(
    ({ question, answer }) =>
      html`<details><summary><span>${question}</span>!${websiteIcons.plus}</summary><p>${answer}</p></details>`,
  );
  // The structured data repeats the text, and costs almost nothing to send while it is within gzip's window of the list.
  return items.length === 0 ? '' : renderList('faqs', items) + renderFaqStructuredData(content.faqs);
}

function renderList(className: string, itemsHtml: string[]): string {
  if (itemsHtml.length === 0) return '';
  return html`<ul class="${className}">!${itemsHtml.map((itemHtml) => html`<li>!${itemHtml}</li>`)}</ul>`;
}
