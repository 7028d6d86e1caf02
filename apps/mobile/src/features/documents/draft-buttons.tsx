import { errorWording, type DocumentContent } from '@trade-service/domain';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useBusiness } from '../../sync/account-context.ts';
import { ButtonRow } from '../../ui/buttons/button-row.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import type { Action } from '../../ui/buttons/quick-actions.tsx';
import { getBankDetailsAction } from '../business/bank-details-action.ts';
import { BankDetailsModal } from '../business/bank-details-modal.tsx';
import { SendSheet } from './send-sheet.tsx';
import type { DocumentActions } from './use-document-actions.ts';

interface DraftButtonsProps {
  content: DocumentContent;
  actions: DocumentActions;
  sendSubtitle: string;
  /** Offers to add them before the send, if the business has none. */
  shouldOfferBankDetails?: boolean;
  lastSendAction?: Action;
}

/** Preview PDF and Send, for the footer of a draft. */
export function DraftButtons({
  content,
  actions: { previewPdf, sendToDestination },
  sendSubtitle,
  shouldOfferBankDetails = false,
  lastSendAction,
}: DraftButtonsProps): ReactElement {
  const { feedback } = useServices();
  const business = useBusiness();
  const [overlay, setOverlay] = useState<'sendSheet' | 'bankDetails' | null>(null);

  function openSheet(): void {
    if (content.items.length === 0) feedback.showToast(errorWording.no_items, 'error');
    else setOverlay('sendSheet');
  }

  return (
    <>
      <ButtonRow>
        <Button label="Preview PDF" variant="secondary" isBusy={previewPdf.isRunning} onPress={previewPdf.run} />
        <Button label="Send" icon={Send} shouldGrow isBusy={sendToDestination.isRunning} onPress={openSheet} />
      </ButtonRow>
      <SendSheet
        isOpen={overlay === 'sendSheet'}
        clientId={content.clientId}
        subtitle={sendSubtitle}
        firstAction={shouldOfferBankDetails && getBankDetailsAction(business, () => setOverlay('bankDetails'))}
        lastAction={lastSendAction}
        onSend={sendToDestination.run}
        onClose={() => setOverlay(null)}
      />
      {overlay === 'bankDetails' && <BankDetailsModal onClose={() => setOverlay('sendSheet')} />}
    </>
  );
}
