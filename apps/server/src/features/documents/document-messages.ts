import { formatDate, formatMoney, formatPhone, joinDetails } from '@trade-service/domain';
import { renderEmail } from '../../pages/render-email.ts';
import type { Email } from '../../services/email-sender.ts';
import { getDocumentName, type DocumentView } from './document-view.ts';
import { formatRegistration } from './seller-details.ts';

export function buildDocumentEmail(
  view: DocumentView,
  { pdf, logo }: { pdf: Buffer; logo: Buffer | null },
): Omit<Email, 'to'> {
  const { seller, buyer, title, noun, headline, deadline, link } = view;
  const name = getDocumentName(view);
  const { attachments, ...body } = renderEmail({
    senderName: seller.name,
    logo,
    heading: name,
    paragraphs: [`Hi ${buyer.name},`, title ? `Here is your ${noun} for: ${title}` : `Here is your ${noun}.`],
    details: [
      { label: headline.label, value: formatMoney(headline.amountCents) },
      ...(view.requestedAction ? [{ label: deadline.label, value: formatDate(deadline.date, 'full') }] : []),
    ],
    action:
      link === null ? null : { label: view.requestedAction === 'accept' ? 'View and accept' : `View ${noun}`, link },
    footer: `Questions? Reply to this email or call ${formatPhone(seller.phone)}.\n${joinDetails(seller.name, formatRegistration(seller))}`,
  });

  return {
    ...body,
    fromName: seller.name,
    replyTo: seller.email,
    subject: `${name} from ${seller.name}`,
    attachments: [{ filename: `${name}.pdf`, content: pdf }, ...attachments],
  };
}

// The sending number is shared by every business, so the body names the sender and gives a number to call.
export function buildDocumentSms(view: DocumentView): string {
  const { seller, totalCents, link } = view;
  const summary = `${seller.name} sent you ${getDocumentName(view)} for ${formatMoney(totalCents)}.`;
  return [summary, link, `Questions? Call ${formatPhone(seller.phone)}`].join('\n');
}
