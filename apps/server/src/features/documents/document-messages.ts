import { formatDate, formatMoney, formatPhone } from '@trade-service/domain';
import { compact } from 'es-toolkit';
import { renderEmail, type Detail } from '../../pages/render-email.ts';
import type { Email, EmailAttachment } from '../../services/email-sender.ts';
import { formatEarlierBalances, getDocumentName, type DocumentView } from './document-view.ts';
import { formatEmailFooter } from './seller-details.ts';

export type DocumentPurpose = 'document' | 'reminder' | 'receipt';

interface Wording {
  heading: string;
  introduction: string;
  smsSummary: string;
}

export function buildDocumentEmail(
  view: DocumentView,
  { purpose, pdfs, logo }: { purpose: DocumentPurpose; pdfs: EmailAttachment[]; logo: Buffer | null },
): Omit<Email, 'to'> {
  const { seller, buyer, link } = view;
  const { heading, introduction } = getWording(view, purpose);
  const earlierBalances = describeEarlierBalances(view);
  const { attachments, ...body } = renderEmail({
    senderName: seller.name,
    logo,
    heading,
    paragraphs: compact([
      `Hi ${buyer.name},`,
      introduction,
      earlierBalances && `${earlierBalances} That was invoiced earlier, and is not part of this invoice.`,
    ]),
    details: getDetails(view, purpose),
    action: link === null ? null : { label: getActionLabel(view), link },
    footer: formatEmailFooter(seller),
  });

  return {
    ...body,
    fromName: seller.name,
    replyTo: seller.email,
    subject: `${heading} from ${seller.name}`,
    attachments: [...pdfs, ...attachments],
  };
}

// The sending number is shared by every business, so the body names the sender and gives a number to call.
export function buildDocumentSms(view: DocumentView, purpose: DocumentPurpose): string {
  return compact([
    getWording(view, purpose).smsSummary,
    describeEarlierBalances(view),
    view.link,
    `Questions? Call ${formatPhone(view.seller.phone)}`,
  ]).join('\n');
}

function describeEarlierBalances({ earlierBalances }: DocumentView): string | null {
  return earlierBalances.length === 0 ? null : `Also owing for this job: ${formatEarlierBalances(earlierBalances)}.`;
}

function getWording(view: DocumentView, purpose: DocumentPurpose): Wording {
  const { seller, title, noun, totalCents, headline, deadline } = view;
  const name = getDocumentName(view);
  switch (purpose) {
    case 'document':
      return {
        heading: name,
        introduction: title ? `Here is your ${noun} for “${title}”.` : `Here is your ${noun}.`,
        smsSummary: `${seller.name} sent you ${name} for ${formatMoney(totalCents)}.`,
      };
    case 'reminder': {
      const owing = `${formatMoney(headline.amountCents)} is still owing on ${name}, due ${formatDate(deadline.date, 'full')}.`;
      return {
        heading: `Reminder: ${name}`,
        introduction: `This is a friendly reminder that ${owing} If you've just paid, thank you, and please ignore this.`,
        smsSummary: `A reminder from ${seller.name}: ${owing}`,
      };
    }
    case 'receipt':
      return {
        heading: `Receipt for ${view.number}`,
        introduction: "Thank you. We've received your payment.",
        smsSummary: `${seller.name} has received your payment for ${name}. Thank you.`,
      };
  }
}

function getDetails(
  { headline, deadline, totalCents, balanceRows, requestedAction }: DocumentView,
  purpose: DocumentPurpose,
): Detail[] {
  const amountRows =
    purpose === 'receipt' ? [{ label: 'Invoice total', amountCents: totalCents }, ...balanceRows] : [headline];
  return [
    ...amountRows.map(({ label, amountCents }) => ({ label, value: formatMoney(amountCents) })),
    ...(requestedAction ? [{ label: deadline.label, value: formatDate(deadline.date, 'full') }] : []),
  ];
}

function getActionLabel({ requestedAction, acceptsCard, noun }: DocumentView): string {
  if (requestedAction === 'accept') return 'View and accept';
  return acceptsCard ? 'View and pay' : `View ${noun}`;
}
