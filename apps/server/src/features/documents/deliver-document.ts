import type { Destination } from '@trade-service/domain';
import type { Dependencies } from '../../dependencies.ts';
import type { EmailAttachment } from '../../services/email-sender.ts';
import { getSmsSender } from '../../services/optional-services.ts';
import { readLogo } from '../files/images.ts';
import type { DocumentKind } from './document-kind.ts';
import { buildDocumentEmail, buildDocumentSms, type DocumentPurpose } from './document-messages.ts';
import { getDocumentName } from './document-view.ts';
import { loadDocumentPdf, loadViewContext, type DocumentKey } from './load-document.ts';

interface DocumentMessage extends DocumentKey {
  deliveryId: string;
  destination: Destination;
  purpose: DocumentPurpose;
}

/** Builds a message about a document as it is now, and hands it to the email or SMS provider. */
export async function deliverDocument(
  dependencies: Dependencies,
  kind: DocumentKind,
  message: DocumentMessage,
): Promise<void> {
  const { businessId, documentId, deliveryId, destination, purpose } = message;
  const context = await loadViewContext(dependencies, businessId);
  const view = await kind.getView(context, documentId);

  // Loaded on every channel, because the first load stores an invoice's PDF as issued.
  const pdfs: EmailAttachment[] = [];
  for (const attachedView of [view, ...((await kind.listRelatedViews?.(context, documentId)) ?? [])]) {
    pdfs.push({
      filename: `${getDocumentName(attachedView)}.pdf`,
      content: await loadDocumentPdf(dependencies, businessId, attachedView),
    });
  }

  const envelope = { to: destination.recipient, deliveryKey: { businessId, deliveryId } };
  if (destination.channel === 'sms') {
    await getSmsSender(dependencies).send({ ...envelope, body: buildDocumentSms(view, purpose) });
  } else if (destination.channel === 'email') {
    const logo = await readLogo(dependencies.fileStorage, businessId, view.seller.logoFileId);
    await dependencies.emailSender.send({ ...envelope, ...buildDocumentEmail(view, { purpose, pdfs, logo }) });
  }
}
