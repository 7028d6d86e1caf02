import {
  formatPhone,
  joinDetails,
  listDestinations,
  type Client,
  type MessageDestination,
} from '@trade-service/domain';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Send from 'lucide-react-native/icons/send';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useServerFeatures } from '../../sync/server-features.ts';
import type { Action, ActionList } from '../../ui/buttons/quick-actions.tsx';
import { formatCount } from '../../ui/format-count.ts';
import { describeMissingDestination } from '../documents/describe-missing-destination.ts';
import type { VisitSummary } from '../jobs/visit-queries.ts';
import { listVisitClients } from './list-visit-clients.ts';
import type { BookingMessage } from './use-visit-messages.ts';

/** Returns an action for each way to reach `client`, or else one that adds a way. */
export function useDestinationActions(client: Client, onChoose: (destination: MessageDestination) => void): Action[] {
  const features = useServerFeatures();
  const destinations = listDestinations(client, features);
  if (destinations.length === 0) {
    return [
      {
        label: features.sms ? 'Add a mobile or email' : 'Add an email address',
        subtitle: features.sms ? 'This client has neither yet' : "Texts aren't available",
        icon: UserPen,
        onPress: () => router.push(`/clients/${client.id}/edit`),
      },
    ];
  }
  return destinations.map((destination) => ({
    ...(destination.channel === 'sms'
      ? { label: 'Text message', subtitle: formatPhone(destination.recipient), icon: MessageSquare }
      : { label: 'Email', subtitle: destination.recipient, icon: Mail }),
    trailingLabel: 'Send',
    onPress: () => onChoose(destination),
  }));
}

/** Returns an action that sends a message for each visit, by SMS where possible, and one for each unreachable client. */
export function useBatchActions(summaries: VisitSummary[], onSend: (messages: BookingMessage[]) => void): ActionList {
  const features = useServerFeatures();
  const messages = summaries.flatMap((summary) => {
    const [destination] = listDestinations(summary.client, features);
    return destination ? [{ summary, destination }] : [];
  });
  const unreachableClients = listVisitClients(summaries).filter(
    (client) => listDestinations(client, features).length === 0,
  );

  function describeChannel(channel: MessageDestination['channel'], label: string): string | false {
    const messageCount = messages.filter(({ destination }) => destination.channel === channel).length;
    return messageCount > 0 && `${messageCount} by ${label}`;
  }

  return [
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
  ];
}
