import type { SendRequest, SendResponse } from '@trade-service/domain';
import { createPostgresReader } from '../../database/postgres-store.ts';
import type { Dependencies } from '../../dependencies.ts';
import { readLogo } from '../files/images.ts';
import type { DocumentKind } from './document-kind.ts';
import { buildDocumentEmail, buildDocumentSms } from './document-messages.ts';
import { loadDocumentPdf, loadDocumentView, type DocumentKey } from './load-document.ts';
import { sendMessage } from './send-message.ts';

type SendCommand = DocumentKey & SendRequest;

/** Issues a document, then delivers it. A failed delivery keeps the number. */
export async function sendDocument(
  dependencies: Dependencies,
  kind: DocumentKind,
  command: SendCommand,
): Promise<SendResponse> {
  const { businessId, documentId, contentHash } = command;
  const outcome = await sendMessage(dependencies, {
    ...command,
    documentTable: kind.table,
    purpose: 'document',
    prepare: (context) => kind.issue(context, documentId, contentHash),
    deliver: () => deliverDocument(dependencies, kind, command),
  });

  const { number } = await createPostgresReader(dependencies.database, businessId).get(kind.table, documentId);
  if (number === null) throw new Error(`Document ${documentId} has no number after it was issued`);
  return { ...outcome, number };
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
