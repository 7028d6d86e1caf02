import { errorWording, type DocumentContent } from '@trade-service/domain';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { ButtonRow } from '../../ui/buttons/button-row.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import type { Action } from '../../ui/buttons/quick-actions.tsx';
import { SendSheet } from './send-sheet.tsx';
import type { DocumentActions } from './use-document-actions.ts';

interface DraftButtonsProps {
  content: DocumentContent;
  actions: DocumentActions;
  sendSubtitle: string;
  firstSendAction?: Action | false;
  lastSendAction?: Action;
}

/** Preview PDF and Send, for the footer of a draft. */
export function DraftButtons({
  content,
  actions: { previewPdf, sendToDestination },
  sendSubtitle,
  firstSendAction,
  lastSendAction,
}: DraftButtonsProps): ReactElement {
  const { feedback } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    if (content.items.length === 0) feedback.showToast(errorWording.no_items, 'error');
    else setIsSheetOpen(true);
  }

  return (
    <>
      <ButtonRow>
        <Button label="Preview PDF" variant="secondary" isBusy={previewPdf.isRunning} onPress={previewPdf.run} />
        <Button label="Send" icon={Send} shouldGrow isBusy={sendToDestination.isRunning} onPress={openSheet} />
      </ButtonRow>
      <SendSheet
        isOpen={isSheetOpen}
        clientId={content.clientId}
        subtitle={sendSubtitle}
        firstAction={firstSendAction}
        lastAction={lastSendAction}
        onSend={sendToDestination.run}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
