import {
  formatPhone,
  getBuyer,
  getSeller,
  type Buyer,
  type MessageDestination,
  type Seller,
  type Visit,
} from '@trade-service/domain';
import { createPostgresReader } from '../../database/postgres-store.ts';
import type { Dependencies } from '../../dependencies.ts';
import { renderEmail, type EmailContent } from '../../pages/render-email.ts';
import { getSmsSender } from '../../services/optional-services.ts';
import { formatEmailFooter } from '../documents/seller-details.ts';
import { readLogo } from '../files/images.ts';

export interface VisitKey {
  businessId: string;
  visitId: string;
}

/** All that a client may see of a visit: no items, notes or access notes. */
export interface VisitView {
  visit: Visit;
  title: string;
  seller: Seller;
  buyer: Buyer;
  timezone: string;
}

export async function loadVisitView({ database }: Dependencies, { businessId, visitId }: VisitKey): Promise<VisitView> {
  const store = createPostgresReader(database, businessId);
  const business = await store.get('businesses', businessId);
  const visit = await store.get('visits', visitId);
  const job = await store.get('jobs', visit.jobId);
  return {
    visit,
    title: job.title,
    seller: getSeller(business),
    buyer: await getBuyer(store, job),
    timezone: business.timezone,
  };
}

export interface VisitMessage extends Pick<EmailContent, 'heading' | 'details' | 'action'> {
  /** One sentence that names the business. It opens the SMS and the email. */
  summary: string;
  /** Set on a message that would mislead if its SMS arrived later than this. */
  validityMinutes?: number;
}

export async function deliverVisitMessage(
  dependencies: Dependencies,
  { businessId, deliveryId, destination }: { businessId: string; deliveryId: string; destination: MessageDestination },
  { seller, buyer }: VisitView,
  { summary, validityMinutes, ...content }: VisitMessage,
): Promise<void> {
  const { emailSender, fileStorage } = dependencies;
  const envelope = { to: destination.recipient, deliveryKey: { businessId, deliveryId } };
  if (destination.channel === 'sms') {
    const callLine = `Questions? Call ${formatPhone(seller.phone)}`;
    const linkLine = content.action && `${content.action.label}: ${content.action.link}`;
    return getSmsSender(dependencies).send({
      ...envelope,
      validityMinutes,
      body: [summary, linkLine, callLine].filter(Boolean).join('\n'),
    });
  }

  const body = renderEmail({
    ...content,
    senderName: seller.name,
    logo: await readLogo(fileStorage, businessId, seller.logoFileId),
    paragraphs: [`Hi ${buyer.name},`, summary],
    footer: formatEmailFooter(seller),
  });
  await emailSender.send({
    ...body,
    ...envelope,
    fromName: seller.name,
    replyTo: seller.email,
    subject: `${seller.name}: ${content.heading}`,
  });
}
