import { errorWording, type Destination, type SendResponse } from '@trade-service/domain';
import { noop } from 'es-toolkit/function';
import { useRef } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { describeFailure, useAction, type AsyncAction } from '../../ui/use-action.ts';
import { getPdfUri, sendDocument, type DocumentReference } from './document-commands.ts';

export interface DocumentActions {
  previewPdf: AsyncAction<[]>;
  send: AsyncAction<[Destination]>;
}

/** `prepare` saves any edits, and resolves with the `hashContent` of what the screen shows. */
export function useDocumentActions(reference: DocumentReference, prepare: () => Promise<string>): DocumentActions {
  const { feedback, pdfViewer } = useServices();
  const account = useAccount();
  // A request that got no answer may have been delivered, so repeating it reuses its id.
  const unansweredRef = useRef<{ requestKey: string; deliveryId: string } | null>(null);

  async function requestDelivery(destination: Destination): Promise<SendResponse> {
    const contentHash = await prepare();
    const requestKey = JSON.stringify([contentHash, destination]);
    if (unansweredRef.current?.requestKey !== requestKey)
      unansweredRef.current = { requestKey, deliveryId: account.createId() };

    const response = await sendDocument(account, reference, {
      deliveryId: unansweredRef.current.deliveryId,
      contentHash,
      destination,
    });
    unansweredRef.current = null;
    // The outcome is already known; if this pull fails, a background retry brings the rows.
    await account.sync.flush().catch(noop);
    return response;
  }

  const previewPdf = useAction(async () => {
    await prepare();
    await pdfViewer.preview(await getPdfUri(account, reference));
  });

  const send = useAction(async (destination: Destination) => {
    try {
      const { number, status, failureCode } = await requestDelivery(destination);
      if (failureCode !== null) return feedback.showToast(`Not sent. ${errorWording[failureCode]}`, 'error');
      if (destination.channel === 'share') return await pdfViewer.share(await getPdfUri(account, reference));
      feedback.playSuccessHaptic();
      feedback.showToast(status === 'sent' ? `${number} sent` : `Sending ${number}`, 'success');
    } catch (error) {
      feedback.showToast(`Not sent. ${describeFailure(error)}`, 'error');
    }
  });

  return { previewPdf, send };
}
