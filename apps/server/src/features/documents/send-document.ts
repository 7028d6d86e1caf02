import type { SendRequest, SendResponse } from '@trade-service/domain';
import { createPostgresReader } from '../../database/postgres-store.ts';
import type { Dependencies } from '../../dependencies.ts';
import { tryAddRequestedPaymentLink } from '../card-payments/payment-link.ts';
import { deliverDocument } from './deliver-document.ts';
import type { DocumentKind } from './document-kind.ts';
import type { DocumentKey } from './load-document.ts';
import { sendMessage } from './send-message.ts';

type SendCommand = DocumentKey & SendRequest;

/** Issues a document, then delivers it. A failed delivery keeps the number. */
export async function sendDocument(
  dependencies: Dependencies,
  kind: DocumentKind,
  command: SendCommand,
): Promise<SendResponse> {
  const { businessId, documentId, contentHash } = command;
  let isPaymentLinkMissing = false;
  const outcome = await sendMessage(dependencies, {
    ...command,
    documentTable: kind.table,
    purpose: 'document',
    prepare: (context) => kind.issue(context, documentId, contentHash),
    async deliver() {
      isPaymentLinkMissing = kind.table === 'invoices' && !(await tryAddRequestedPaymentLink(dependencies, command));
      await deliverDocument(dependencies, kind, { ...command, purpose: 'document' });
    },
  });

  const { number } = await createPostgresReader(dependencies.database, businessId).get(kind.table, documentId);
  if (number === null) throw new Error(`Document ${documentId} has no number after it was issued`);
  return isPaymentLinkMissing ? { ...outcome, number, isPaymentLinkMissing } : { ...outcome, number };
}
