import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { formatCount } from '../../ui/format-count.ts';
import { useAction } from '../../ui/use-action.ts';
import { BookingSheet, OnMyWaySheet } from '../visits/message-sheets.tsx';
import { useVisitMessages } from '../visits/use-visit-messages.ts';
import { CompleteSheet } from './complete-sheet.tsx';
import { useBillingActions } from './use-billing-actions.ts';
import { useVisitEdits } from './use-visit-edits.ts';
import { VisitActionsContext, type VisitActions } from './visit-actions-context.ts';
import type { VisitSummary } from './visit-queries.ts';
import { VisitSheet } from './visit-sheet.tsx';
import { VisitTimeSheet } from './visit-time-sheet.tsx';

type SheetKind = 'actions' | 'move' | 'booking' | 'onMyWay' | 'complete';

/** Hosts the sheets of every visit above the navigator, since acting on a visit often removes the row that was tapped. */
export function VisitActionsProvider({ children }: PropsWithChildren): ReactElement {
  const { feedback } = useServices();
  const [sheet, setSheet] = useState<{ kind: SheetKind; summary: VisitSummary } | null>(null);
  const createOpener = (kind: SheetKind) => (summary: VisitSummary) => setSheet({ kind, summary });
  const closeSheet = (): void => setSheet(null);
  const messages = useVisitMessages();
  const billingActions = useBillingActions();

  const tellClients = useAction(async (summaries: VisitSummary[]) => {
    const [summary] = summaries;
    if (summary && summaries.length === 1) return setSheet({ kind: 'booking', summary });
    const isConfirmed = await feedback.confirm({
      title: `Tell ${formatCount(summaries.length, 'client')}?`,
      message: 'Each gets their new time by text, or by email if they have no mobile.',
      confirmLabel: 'Send',
      cancelLabel: 'Cancel',
      isDestructive: false,
    });
    if (isConfirmed) messages.sendBookings(summaries);
  });

  const edits = useVisitEdits({ onBillable: createOpener('complete'), onTellClients: tellClients.run });
  const actions: VisitActions = {
    ...edits,
    openVisitSheet: createOpener('actions'),
    openMoveSheet: createOpener('move'),
    openBookingSheet: createOpener('booking'),
    openOnMyWaySheet: createOpener('onMyWay'),
  };

  return (
    <VisitActionsContext value={actions}>
      {children}
      {sheet?.kind === 'actions' && <VisitSheet summary={sheet.summary} onClose={closeSheet} />}
      {sheet?.kind === 'booking' && (
        <BookingSheet summary={sheet.summary} onSend={messages.sendBooking} onClose={closeSheet} />
      )}
      {sheet?.kind === 'onMyWay' && (
        <OnMyWaySheet summary={sheet.summary} onSend={messages.sendOnMyWay} onClose={closeSheet} />
      )}
      {sheet?.kind === 'complete' && (
        <CompleteSheet summary={sheet.summary} billingActions={billingActions} onClose={closeSheet} />
      )}
      {sheet?.kind === 'move' && (
        <VisitTimeSheet
          title={sheet.summary.job.scheduleType === 'oneoff' ? 'Choose a new time' : 'Move this visit only'}
          subtitle={`${sheet.summary.job.title} for ${sheet.summary.client.name}`}
          submitLabel="Move visit"
          initialTimes={sheet.summary.visit}
          onSubmit={(times) => edits.moveVisits([{ ...times, summary: sheet.summary }])}
          onClose={closeSheet}
        />
      )}
    </VisitActionsContext>
  );
}
