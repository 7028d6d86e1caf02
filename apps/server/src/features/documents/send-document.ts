import { DomainError, getErrorCode, type Delivery, type SendRequest, type SendResponse } from '@trade-service/domain';
import type { Dependencies } from '../../dependencies.ts';
import { writeBusiness } from '../../sync/write-business.ts';
import { readLogo } from '../files/images.ts';
import { assertWithinDailyLimit } from './daily-message-limit.ts';
import type { DocumentKind } from './document-kind.ts';
import { buildDocumentEmail, buildDocumentSms } from './document-messages.ts';
import { finishDelivery } from './finish-delivery.ts';
import { loadDocumentPdf, loadDocumentView, type DocumentKey } from './load-document.ts';

type SendCommand = DocumentKey & SendRequest;

/** Issues a document, then delivers it outside the lock. A failed delivery keeps the number. */
export async function sendDocument(
  dependencies: Dependencies,
  kind: DocumentKind,
  command: SendCommand,
): Promise<SendResponse> {
  const { number, earlierDelivery } = await startDelivery(dependencies, kind, command);
  if (earlierDelivery) return { number, status: earlierDelivery.status, failureCode: earlierDelivery.failureCode };

  let failureCode: Delivery['failureCode'] = null;
  try {
    await deliverDocument(dependencies, kind, command);
  } catch (error) {
    dependencies.logger.warn({ err: error, deliveryId: command.deliveryId }, 'Delivery failed');
    failureCode = getErrorCode(error) === 'recipient_refused' ? 'recipient_refused' : 'delivery_failed';
  }
  const status = await finishDelivery(dependencies, command, failureCode);
  return { number, status, failureCode };
}

function startDelivery(
  dependencies: Dependencies,
  kind: DocumentKind,
  { businessId, documentId, deliveryId, contentHash, destination }: SendCommand,
): Promise<{ number: string; earlierDelivery: Delivery | null }> {
  return writeBusiness(dependencies, businessId, async (context, transaction) => {
    const { store, createdAt } = context;
    const earlierDelivery = await store.find('deliveries', deliveryId);
    if (!earlierDelivery) {
      await assertWithinDailyLimit(transaction, context, destination.channel);
      await kind.issue(context, documentId, contentHash);
      await store.insert('deliveries', {
        ...destination,
        id: deliveryId,
        documentTable: kind.table,
        documentId,
        status: 'sending',
        failureCode: null,
        createdAt,
      });
      await context.server?.enqueueTask({ name: 'expireDelivery', deliveryId });
    }

    const { number } = await store.get(kind.table, documentId);
    if (number === null || (earlierDelivery && earlierDelivery.documentId !== documentId)) {
      throw new DomainError('duplicate_id', `deliveryId ${deliveryId} belongs to another document`);
    }
    return { number, earlierDelivery };
  });
}

async function deliverDocument(dependencies: Dependencies, kind: DocumentKind, command: SendCommand): Promise<void> {
  const { businessId, destination } = command;
  const view = await loadDocumentView(dependencies, kind, command);
  // Loaded on every channel, because the first load stores an invoice's PDF as issued.
  const pdf = await loadDocumentPdf(dependencies, businessId, view);

  if (destination.channel === 'sms') {
    await dependencies.smsSender.send({ to: destination.recipient, body: buildDocumentSms(view) });
  } else if (destination.channel === 'email') {
    const logo = await readLogo(dependencies.fileStorage, businessId, view.seller.logoFileId);
    await dependencies.emailSender.send({ to: destination.recipient, ...buildDocumentEmail(view, { pdf, logo }) });
  }
}
