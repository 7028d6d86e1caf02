import { errorWording, type Destination } from '@trade-service/domain';
import { findRow } from '../../database/synced-rows.ts';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { isUnreachableError } from '../../sync/api-client.ts';
import { useAction, type AsyncAction } from '../../ui/use-action.ts';
import { offerPush } from '../notifications/push.ts';
import { describeSend, describeSendFailure } from './delivery-wording.ts';
import { getPdfUri, sendDocument, type DocumentReference } from './document-commands.ts';
import { useDeliveryRequest } from './use-delivery-request.ts';

export interface DocumentActions {
  previewPdf: AsyncAction<[]>;
  sendToDestination: AsyncAction<[Destination]>;
}

/** `prepare` saves any edits, and resolves with the `hashContent` of what the screen shows. */
export function useDocumentActions(reference: DocumentReference, prepare: () => Promise<string>): DocumentActions {
  const services = useServices();
  const { feedback, pdfViewer } = services;
  const account = useAccount();
  const requestDelivery = useDeliveryRequest();

  const previewPdf = useAction(async () => {
    await prepare();
    await pdfViewer.preview(await getPdfUri(account, reference));
  });

  const sendToDestination = useAction(async (destination: Destination) => {
    try {
      const request = { contentHash: await prepare(), destination };
      const { outcome } = await requestDelivery(request, (deliveryId) =>
        sendDocument(account, reference, { ...request, deliveryId }),
      );
      const { failureCode } = outcome;
      if (failureCode !== null) return feedback.showToast(`Not sent. ${errorWording[failureCode]}`, 'error');
      if (destination.channel === 'share') return await pdfViewer.share(await getPdfUri(account, reference));
      feedback.playSuccessHaptic();
      feedback.showToast(describeSend(outcome), 'success');
    } catch (error) {
      const row = await findRow(account.database.reader, reference.table, reference.documentId);
      const draftNote = isUnreachableError(error) && row?.status === 'draft' ? ' Your draft is saved.' : '';
      return feedback.showToast(describeSendFailure(error) + draftNote, 'error');
    }
    if (reference.table === 'quotes') await offerPush(account, services);
  });

  return { previewPdf, sendToDestination };
}
