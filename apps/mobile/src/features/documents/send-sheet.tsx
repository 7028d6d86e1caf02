import { formatPhone, listDestinations, type Destination, type MessageDestination } from '@trade-service/domain';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useServerFeatures } from '../../sync/server-features.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import type { Action } from '../../ui/buttons/quick-actions.tsx';
import { ActionSheet } from '../../ui/overlays/action-sheet.tsx';
import { findClientDetail } from '../clients/client-queries.ts';
import { SheetGate } from '../subscription/subscription-gates.tsx';
import { RecipientModal } from './recipient-modal.tsx';

interface SendSheetProps {
  /** The component stays mounted while this is false, because its modal opens after the sheet has closed. */
  isOpen: boolean;
  clientId: string;
  subtitle?: string;
  /** An action to offer above the ways of sending. */
  firstAction?: Action | false;
  /** An alternative to sending, offered below them. */
  lastAction?: Action;
  onSend: (destination: Destination) => void;
  onClose: () => void;
}

export function SendSheet({
  isOpen,
  clientId,
  subtitle,
  firstAction = false,
  lastAction,
  onSend,
  onClose,
}: SendSheetProps): ReactElement | null {
  const features = useServerFeatures();
  const [promptedChannel, setPromptedChannel] = useState<MessageDestination['channel'] | null>(null);
  const query = useLiveQuery(findClientDetail, { clientId });
  if (query.status !== 'success' || !query.data) return null;
  const { client } = query.data;

  if (promptedChannel !== null) {
    return (
      <RecipientModal
        client={client}
        channel={promptedChannel}
        onSend={onSend}
        onClose={() => setPromptedChannel(null)}
      />
    );
  }
  if (!isOpen) return null;

  const destinations = listDestinations(client, features);
  const email = destinations.find(({ channel }) => channel === 'email');
  const sms = destinations.find(({ channel }) => channel === 'sms');
  const missingEmailNote = client.email === null ? 'Enter their email address' : `Bounced last time: ${client.email}`;
  const notes = [subtitle, !features.sms && "Texts aren't available."].filter(Boolean);
  return (
    <SheetGate onClose={onClose}>
      <ActionSheet
        title={`Send to ${client.name}`}
        subtitle={notes.length > 0 ? notes.join('\n') : undefined}
        actions={[
          firstAction,
          {
            label: 'Email',
            subtitle: email?.recipient ?? missingEmailNote,
            icon: Mail,
            onPress: () => (email ? onSend(email) : setPromptedChannel('email')),
          },
          features.sms && {
            label: 'Text message',
            subtitle: sms ? formatPhone(sms.recipient) : 'Enter their mobile number',
            icon: MessageSquare,
            onPress: () => (sms ? onSend(sms) : setPromptedChannel('sms')),
          },
          {
            label: 'Share PDF',
            subtitle: 'Send it with another app',
            icon: Share,
            onPress: () => onSend({ channel: 'share', recipient: '' }),
          },
          lastAction ?? false,
        ]}
        onClose={onClose}
      />
    </SheetGate>
  );
}
