import { formatDayAndTime } from '@trade-service/domain';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { formatCount } from '../../ui/format-count.ts';
import { ActionSheet } from '../../ui/overlays/action-sheet.tsx';
import { useConcurrentAction } from '../../ui/use-action.ts';
import type { VisitSummary } from '../jobs/visit-queries.ts';
import { SheetGate } from '../subscription/subscription-gates.tsx';
import { formatNames } from './booking-wording.ts';
import { listVisitClients } from './list-visit-clients.ts';
import { useBatchActions, useDestinationActions } from './use-send-actions.ts';
import type { BookingMessage } from './use-visit-messages.ts';

interface CancellationSheetProps {
  /** The skipped visits. */
  summaries: [VisitSummary, ...VisitSummary[]];
  onSend: (messages: BookingMessage[]) => void;
  onClose: () => void;
}

/** Offers to tell clients that their visits were skipped, or their job cancelled. */
export function CancellationSheet({ summaries, onSend, onClose }: CancellationSheetProps): ReactElement {
  const { timezone } = useBusiness();
  const { mutate } = useAccount();
  const [summary] = summaries;
  const { visit, job, client } = summary;
  const clients = listVisitClients(summaries);
  const destinationActions = useDestinationActions(client, (destination) => onSend([{ summary, destination }]));
  const batchActions = useBatchActions(summaries, onSend);
  const clearReminders = useConcurrentAction(() =>
    mutate('setSkipReminders', { visitIds: summaries.map(({ visit: { id } }) => id), hasSkipReminder: false }),
  );

  const hasLaterVisits = job.status === 'cancelled' && job.scheduleType !== 'oneoff';
  const when = formatDayAndTime(visit.startAt, timezone);
  const { recipients, subtitle, actions } =
    summaries.length === 1
      ? {
          recipients: client.name,
          subtitle: `${job.title}, ${when}${hasLaterVisits ? ' and every later visit' : ''}`,
          actions: destinationActions,
        }
      : {
          recipients: formatCount(clients.length, 'client'),
          subtitle: formatNames(clients.map(({ name }) => name)),
          actions: batchActions,
        };

  return (
    <SheetGate onClose={onClose}>
      <ActionSheet
        title={`Tell ${recipients} you're not coming`}
        subtitle={subtitle}
        actions={[...actions, { label: "Don't send", subtitle: 'They already know', icon: X, onPress: clearReminders }]}
        onClose={onClose}
      />
    </SheetGate>
  );
}
