import type { Client } from '@trade-service/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { QuickActions, type ActionList } from '../../ui/buttons/quick-actions.tsx';
import { useContactActions } from '../clients/use-contact-actions.ts';
import type { DocumentReference } from './document-commands.ts';
import { SendSheet } from './send-sheet.tsx';
import { useDocumentActions } from './use-document-actions.ts';

interface IssuedActionsProps {
  reference: DocumentReference;
  contentHash: string;
  client: Client;
  canSend: boolean;
  /** Any of these replaces the Share tile, whose action the Send sheet also offers. */
  extraActions?: ActionList;
}

/** The action tiles of a quote or invoice that is no longer a draft. */
export function IssuedActions({
  reference,
  contentHash,
  client,
  canSend,
  extraActions = [],
}: IssuedActionsProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { previewPdf, sendToDestination } = useDocumentActions(reference, () => Promise.resolve(contentHash));
  const { call } = useContactActions(client, null);
  return (
    <>
      <QuickActions
        actions={[
          { label: previewPdf.isRunning ? 'Opening…' : 'View PDF', icon: FileText, onPress: previewPdf.run },
          canSend && {
            label: sendToDestination.isRunning ? 'Sending…' : 'Send',
            icon: Send,
            onPress: () => setIsSheetOpen(true),
          },
          ...extraActions,
          canSend &&
            !extraActions.some(Boolean) && {
              label: 'Share',
              icon: Share,
              onPress: () => sendToDestination.run({ channel: 'share', recipient: '' }),
            },
          call,
        ]}
      />
      <SendSheet
        isOpen={isSheetOpen}
        clientId={client.id}
        onSend={sendToDestination.run}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
