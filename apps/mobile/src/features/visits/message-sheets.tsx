import { formatDayAndTime, type MessageDestination } from '@trade-service/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../../services/services-context.ts';
import { useBusiness } from '../../sync/account-context.ts';
import { ActionSheet } from '../../ui/overlays/action-sheet.tsx';
import { useAction } from '../../ui/use-action.ts';
import { usePermission } from '../../ui/use-permission.ts';
import { useVisitActions } from '../jobs/visit-actions-context.ts';
import type { VisitSummary } from '../jobs/visit-queries.ts';
import { SheetGate } from '../subscription/subscription-gates.tsx';
import { useDestinationActions } from './use-send-actions.ts';

interface MessageSheetProps {
  summary: VisitSummary;
  onSend: (summary: VisitSummary, destination: MessageDestination) => void;
  onClose: () => void;
}

export function BookingSheet({ summary, onSend, onClose }: MessageSheetProps): ReactElement {
  const { visit, client } = summary;
  const { confirmVisits } = useVisitActions();
  const isUnanswered = visit.bookingStatus === 'unconfirmed' || visit.bookingStatus === 'sent';
  const actions = useDestinationActions(client, (destination) => onSend(summary, destination));
  return (
    <SheetGate onClose={onClose}>
      <ActionSheet
        title={`Send booking to ${client.name}`}
        subtitle={`${formatDayAndTime(visit.startAt, useBusiness().timezone)}. They can confirm it or ask for another time.`}
        actions={[
          ...actions,
          isUnanswered && {
            label: 'Mark as confirmed',
            subtitle: 'They already know, so nothing is sent',
            icon: CalendarCheck,
            onPress: () => confirmVisits([summary]),
          },
        ]}
        onClose={onClose}
      />
    </SheetGate>
  );
}

export function OnMyWaySheet({ summary, onSend, onClose }: MessageSheetProps): ReactElement | null {
  const { client } = summary;
  const { status } = usePermission(useServices().location);
  const actions = useDestinationActions(client, (destination) => onSend(summary, destination));
  const openSettings = useAction(() => Linking.openSettings());
  if (status === null) return null;

  const isDenied = status === 'denied';
  return (
    <SheetGate onClose={onClose}>
      <ActionSheet
        title={`Tell ${client.name} you're on the way`}
        subtitle={
          isDenied
            ? 'Location is off, so the message goes without a map link.'
            : 'They get a link to follow your location until you tap Start, for up to 2 hours.'
        }
        actions={[
          ...actions.slice(0, 1),
          isDenied && {
            label: 'Turn on location',
            subtitle: 'Opens Settings',
            icon: MapPin,
            onPress: openSettings.run,
          },
        ]}
        onClose={onClose}
      />
    </SheetGate>
  );
}
