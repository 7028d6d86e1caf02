import { formatPhone, limits, type LeadFields } from '@trade-service/domain';
import { html } from 'ghtml';
import { icons } from '../../../pages/icons.ts';
import type { EnquiryRefusal } from '../enquiry.ts';
import { getHomePath, type Site } from '../site.ts';
import { websiteIcons } from './website-icons.ts';

interface FormField {
  name: keyof LeadFields;
  label: string;
  attributesHtml: string;
}

const formFields: FormField[] = [
  { name: 'name', label: 'Name', attributesHtml: `autocomplete="name" required maxlength="${limits.nameLength}"` },
  { name: 'phone', label: 'Phone', attributesHtml: 'type="tel" autocomplete="tel"' },
  { name: 'email', label: 'Email', attributesHtml: 'type="email" autocomplete="email"' },
  {
    name: 'address',
    label: 'Address or suburb',
    attributesHtml: `autocomplete="street-address" maxlength="${limits.nameLength}"`,
  },
  { name: 'message', label: 'How can we help?', attributesHtml: `rows="4" maxlength="${limits.textLength}"` },
];

export function renderContactSection(site: Site, refusal: EnquiryRefusal | null): string {
  const { seller, content } = site;
  // A refused enquiry shows the form even if it was turned off meanwhile, so that the visitor can copy their message.
  const hasForm = content.hasContactForm || refusal !== null;
  return html`
    <section id="contact">
      <div class="container">
        <div class="contact-heading">
          <h2>Get in touch</h2>
          <p>${hasForm ? 'Tell us about the job, and leave a phone number or an email so we can reply.' : 'Call or email to tell us about the job.'}</p>
        </div>
        !${hasForm ? renderEnquiryForm(site, refusal) : ''}
        <ul class="contact-details">
          <li><a href="tel:${seller.phone}">!${renderDetail(icons.phone, 'Call', formatPhone(seller.phone))}</a></li>
          <li><a href="mailto:${seller.email}">!${renderDetail(websiteIcons.mail, 'Email', seller.email)}</a></li>
          !${content.isAddressShown && seller.address ? html`<li><div>!${renderDetail(websiteIcons.mapPin, 'Find us', seller.address)}</div></li>` : ''}
        </ul>
      </div>
    </section>
  `;
}

function renderDetail(iconHtml: string, label: string, value: string): string {
  return html`<span class="icon-circle">!${iconHtml}</span><span><small>${label}</small> <strong>${value}</strong></span>`;
}

function renderEnquiryForm(site: Site, refusal: EnquiryRefusal | null): string {
  const isPreview = site.url === null;
  return html`
    <form id="enquiry" method="post" action="${getHomePath(site)}#enquiry" aria-label="Enquiry">
      !${refusal && html`<p class="refusal" role="alert"><strong>Your enquiry hasn't been sent.</strong> ${refusal.message}</p>`}
      !${formFields.map((field) => renderField(field, refusal))}
      <label class="subject">Leave this empty<input name="subject" tabindex="-1" autocomplete="off" /></label>
      <button class="button solid" ${isPreview ? 'disabled' : ''}>Send enquiry</button>
      <p class="note">${isPreview ? "The form doesn't send from a preview." : `Your details go to ${site.seller.name}.`}</p>
    </form>
  `;
}

function renderField({ name, label, attributesHtml }: FormField, refusal: EnquiryRefusal | null): string {
  const value = refusal?.values[name] ?? '';
  const error = refusal?.fieldErrors[name];
  const id = `enquiry-${name}`;
  const attributes = html`id="${id}" name="${name}" !${attributesHtml} !${error && html`aria-invalid="true" aria-describedby="${id}-error"`}`;
  return html`
    <div class="field ${name}">
      <label for="${id}">${label}</label>
      !${name === 'message' ? html`<textarea !${attributes}>${value}</textarea>` : html`<input !${attributes} value="${value}" />`}
      !${error && html`<p class="field-error" id="${id}-error">${error}</p>`}
    </div>
  `;
}
