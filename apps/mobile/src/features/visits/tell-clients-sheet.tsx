import { joinDetails, listDestinations, type MessageDestination } from '@trade-service/domain';
import { uniqBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Send from 'lucide-react-native/icons/send';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactElement } from 'react';
import { useServerFeatures } from '../../sync/server-features.ts';
import { formatCount } from '../../ui/format-count.ts';
import { ActionSheet } from '../../ui/overlays/action-sheet.tsx';
import { describeMissingDestination } from '../documents/describe-missing-destination.ts';
import { useVisitActions } from '../jobs/visit-actions-context.ts';
import type { VisitSummary } from '../jobs/visit-queries.ts';
import { SheetGate } from '../subscription/subscription-gates.tsx';
import { formatNames } from './booking-wording.ts';
import type { BookingMessage } from './use-visit-messages.ts';

interface TellClientsSheetProps {
  /** The visits, at their new times. */
  summaries: VisitSummary[];
  onSend: (messages: BookingMessage[]) => void;
  onClose: () => void;
}

/** Sends each client their visit's new time, by SMS where they have a mobile and otherwise by email. */
export function TellClientsSheet({ summaries, onSend, onClose }: TellClientsSheetProps): ReactElement {
  const features = useServerFeatures();
  const { confirmVisits } = useVisitActions();
  const messages = summaries.flatMap((summary) => {
    const [destination] = listDestinations(summary.client, features);
    return destination ? [{ summary, destination }] : [];
  });
  const clients = uniqBy(summaries, ({ client }) => client.id).map(({ client }) => client);
  const unreachableClients = clients.filter((client) => listDestinations(client, features).length === 0);

  function describeChannel(channel: MessageDestination['channel'], label: string): string | false {
    const messageCount = messages.filter(({ destination }) => destination.channel === channel).length;
    return messageCount > 0 && `${messageCount} by ${label}`;
  }

  return (
    <SheetGate onClose={onClose}>
      <ActionSheet
        title={`Tell ${formatCount(clients.length, 'client')} their new time`}
        subtitle={`${formatNames(clients.map(({ name }) => name))}. They stay under Needs you until they're told.`}
        onClose={onClose}
        actions={[
          messages.length > 0 && {
            label: `Send ${formatCount(messages.length, 'message')}`,
            subtitle: joinDetails(describeChannel('sms', 'text'), describeChannel('email', 'email')),
            icon: Send,
            onPress: () => onSend(messages),
          },
          ...unreachableClients.map(({ id, name }) => ({
            label: `Add details for ${name}`,
            subtitle: describeMissingDestination(features),
            icon: UserPen,
            onPress: () => router.push(`/clients/${id}/edit`),
          })),
          {
            label: 'Mark all as confirmed',
            subtitle: 'They already know, so nothing is sent',
            icon: CalendarCheck,
            onPress: () => confirmVisits(summaries),
          },
        ]}
      />
    </SheetGate>
  );
}
