import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { formatCount } from '../../ui/format-count.ts';
import { ActionSheet } from '../../ui/overlays/action-sheet.tsx';
import { useVisitActions } from '../jobs/visit-actions-context.ts';
import type { VisitSummary } from '../jobs/visit-queries.ts';
import { SheetGate } from '../subscription/subscription-gates.tsx';
import { formatNames } from './booking-wording.ts';
import { listVisitClients } from './list-visit-clients.ts';
import { useBatchActions } from './use-send-actions.ts';
import type { BookingMessage } from './use-visit-messages.ts';

interface TellClientsSheetProps {
  /** The visits, at their new times. */
  summaries: VisitSummary[];
  onSend: (messages: BookingMessage[]) => void;
  onClose: () => void;
}

/** Sends each client their visit's new time. */
export function TellClientsSheet({ summaries, onSend, onClose }: TellClientsSheetProps): ReactElement {
  const { confirmVisits } = useVisitActions();
  const sendActions = useBatchActions(summaries, onSend);
  const clients = listVisitClients(summaries);

  return (
    <SheetGate onClose={onClose}>
      <ActionSheet
        title={`Tell ${formatCount(clients.length, 'client')} their new time`}
        subtitle={`${formatNames(clients.map(({ name }) => name))}. They stay under Needs you until they're told.`}
        onClose={onClose}
        actions={[
          ...sendActions,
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
