import { formatDate, formatDayAndTime, getLocalDate, isAfterSeriesEnd, type DateOptions } from '@trade-service/domain';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useAccount, useBusiness, useToday } from '../../sync/account-context.ts';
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

/** Offers to tell clients that their visits were skipped, their series ended or their job cancelled. */
export function CancellationSheet({ summaries, onSend, onClose }: CancellationSheetProps): ReactElement {
  const dateOptions = { today: useToday(), timezone: useBusiness().timezone };
  const { mutate } = useAccount();
  const [summary] = summaries;
  const destinationActions = useDestinationActions(summary.client, (destination) => onSend([{ summary, destination }]));
  const batchActions = useBatchActions(summaries, onSend);
  const clearReminders = useConcurrentAction(() =>
    mutate('setSkipReminders', { visitIds: summaries.map(({ visit: { id } }) => id), hasSkipReminder: false }),
  );

  const { title, subtitle, actions } =
    summaries.length === 1
      ? { ...describeVisit(summary, dateOptions), actions: destinationActions }
      : { ...describeBatch(summaries), actions: batchActions };

  return (
    <SheetGate onClose={onClose}>
      <ActionSheet
        title={title}
        subtitle={subtitle}
        actions={[...actions, { label: "Don't send", subtitle: 'They already know', icon: X, onPress: clearReminders }]}
        onClose={onClose}
      />
    </SheetGate>
  );
}

interface Heading {
  title: string;
  subtitle: string;
}

function describeVisit({ visit, job, client }: VisitSummary, dateOptions: DateOptions): Heading {
  const { timezone } = dateOptions;
  if (job.status !== 'cancelled' && isAfterSeriesEnd({ job, visit }, dateOptions)) {
    const dayText = formatDate(getLocalDate(visit.startAt, timezone), 'day');
    return {
      title: `Tell ${client.name} their visits are ending`,
      subtitle: `${job.title}, cancelled from ${dayText}`,
    };
  }
  const hasLaterVisits = job.status === 'cancelled' && job.scheduleType !== 'oneoff';
  return {
    title: `Tell ${client.name} you're not coming`,
    subtitle: `${job.title}, ${formatDayAndTime(visit.startAt, timezone)}${hasLaterVisits ? ' and every later visit' : ''}`,
  };
}

function describeBatch(summaries: VisitSummary[]): Heading {
  const clients = listVisitClients(summaries);
  return {
    title: `Tell ${formatCount(clients.length, 'client')} you're not coming`,
    subtitle: formatNames(clients.map(({ name }) => name)),
  };
}
