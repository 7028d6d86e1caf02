import { formatPhone, hasInvalidEmail, isAustralianMobile, type Client, type Destination } from '@trade-service/domain';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useServerFeatures } from '../../sync/server-features.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import type { Action, ActionList } from '../../ui/buttons/quick-actions.tsx';
import { ActionSheet } from '../../ui/overlays/action-sheet.tsx';
import { findClientDetail } from '../clients/client-queries.ts';
import { SheetGate } from '../subscription/subscription-gates.tsx';

interface SendSheetProps {
  clientId: string;
  subtitle?: string;
  /** An action to offer above the ways of sending. */
  firstAction?: Action | false;
  onSend: (destination: Destination) => void;
  onClose: () => void;
}

export function SendSheet({
  clientId,
  subtitle,
  firstAction = false,
  onSend,
  onClose,
}: SendSheetProps): ReactElement | null {
  const { sms } = useServerFeatures();
  const query = useLiveQuery(findClientDetail, { clientId });
  if (query.status !== 'success' || !query.data) return null;
  const { client } = query.data;
  const notes = [subtitle, sms ? undefined : "Texts aren't available."].filter(Boolean);
  return (
    <SheetGate onClose={onClose}>
      <ActionSheet
        title={`Send to ${client.name}`}
        subtitle={notes.length > 0 ? notes.join('\n') : undefined}
        actions={[firstAction, ...getActions(client, sms, onSend)]}
        onClose={onClose}
      />
    </SheetGate>
  );
}

function getActions(client: Client, isSmsAvailable: boolean, onSend: SendSheetProps['onSend']): ActionList {
  const { id, email, phone } = client;
  const editClient = (): void => router.push(`/clients/${id}/edit`);
  return [
    email !== null
      ? {
          label: 'Email',
          subtitle: hasInvalidEmail(client) ? `Bounced last time: ${email}` : email,
          icon: Mail,
          onPress: () => onSend({ channel: 'email', recipient: email }),
        }
      : { label: 'Email', subtitle: 'Add their email address first', icon: Mail, onPress: editClient },
    isSmsAvailable &&
      (phone !== null && isAustralianMobile(phone)
        ? {
            label: 'Text message',
            subtitle: formatPhone(phone),
            icon: MessageSquare,
            onPress: () => onSend({ channel: 'sms', recipient: phone }),
          }
        : {
            label: 'Text message',
            subtitle: 'Add their mobile number first',
            icon: MessageSquare,
            onPress: editClient,
          }),
    {
      label: 'Share PDF',
      subtitle: 'Send it with another app',
      icon: Share,
      onPress: () => onSend({ channel: 'share', recipient: '' }),
    },
  ];
}
