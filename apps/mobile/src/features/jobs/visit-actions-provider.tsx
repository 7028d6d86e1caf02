import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { BankDetailsModal } from '../business/bank-details-modal.tsx';
import { ExtraItemsModal } from '../extra-items/extra-items-modal.tsx';
import { CancellationSheet } from '../visits/cancellation-sheet.tsx';
import { BookingSheet, OnMyWaySheet } from '../visits/message-sheets.tsx';
import { TellClientsSheet } from '../visits/tell-clients-sheet.tsx';
import { useVisitMessages } from '../visits/use-visit-messages.ts';
import { CompleteSheet } from './complete-sheet.tsx';
import { isUnpriced } from './price-form.ts';
import { PriceModal } from './price-modal.tsx';
import { useBillingActions } from './use-billing-actions.ts';
import { useVisitEdits } from './use-visit-edits.ts';
import { VisitActionsContext, type VisitActions } from './visit-actions-context.ts';
import type { VisitSummary } from './visit-queries.ts';
import { VisitSheet } from './visit-sheet.tsx';
import { VisitTimeSheet } from './visit-time-sheet.tsx';

type SheetKind = 'actions' | 'move' | 'booking' | 'onMyWay' | 'complete' | 'bankDetails' | 'price';
type OpenSheet =
  | { kind: SheetKind; summary: VisitSummary }
  | { kind: 'extraItems'; summary: VisitSummary; shouldBillAfter?: boolean }
  | { kind: 'tellClients'; summaries: VisitSummary[] }
  | { kind: 'cancellation'; summaries: [VisitSummary, ...VisitSummary[]] };

/** Hosts the sheets of every visit above the navigator, since acting on a visit often removes the row that was tapped. */
export function VisitActionsProvider({ children }: PropsWithChildren): ReactElement {
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const createOpener = (kind: SheetKind) => (summary: VisitSummary) => setSheet({ kind, summary });
  const closeSheet = (): void => setSheet(null);
  const messages = useVisitMessages();
  const billingActions = useBillingActions();

  function openTellClientsSheet(summaries: VisitSummary[]): void {
    const [summary] = summaries;
    setSheet(summary && summaries.length === 1 ? { kind: 'booking', summary } : { kind: 'tellClients', summaries });
  }

  function openCancellationSheet([first, ...others]: VisitSummary[]): void {
    if (first) setSheet({ kind: 'cancellation', summaries: [first, ...others] });
  }

  const edits = useVisitEdits({
    onBillable: (summary) => setSheet({ kind: isUnpriced(summary.job) ? 'price' : 'complete', summary }),
    onTellClients: openTellClientsSheet,
    onTellSkippedClients: openCancellationSheet,
  });
  const actions: VisitActions = {
    ...edits,
    openVisitSheet: createOpener('actions'),
    openMoveSheet: createOpener('move'),
    openBookingSheet: createOpener('booking'),
    openOnMyWaySheet: createOpener('onMyWay'),
    openPriceModal: createOpener('price'),
    openExtraItems: (summary, options) => setSheet({ kind: 'extraItems', summary, ...options }),
    openTellClientsSheet,
    openCancellationSheet,
  };

  return (
    <VisitActionsContext value={actions}>
      {children}
      {sheet?.kind === 'actions' && <VisitSheet summary={sheet.summary} onClose={closeSheet} />}
      {sheet?.kind === 'booking' && (
        <BookingSheet summary={sheet.summary} onSend={messages.sendBooking} onClose={closeSheet} />
      )}
      {sheet?.kind === 'tellClients' && (
        <TellClientsSheet summaries={sheet.summaries} onSend={messages.sendBookings} onClose={closeSheet} />
      )}
      {sheet?.kind === 'cancellation' && (
        <CancellationSheet summaries={sheet.summaries} onSend={messages.sendCancellations} onClose={closeSheet} />
      )}
      {sheet?.kind === 'onMyWay' && (
        <OnMyWaySheet summary={sheet.summary} onSend={messages.sendOnMyWay} onClose={closeSheet} />
      )}
      {sheet?.kind === 'complete' && (
        <CompleteSheet
          summary={sheet.summary}
          billingActions={billingActions}
          onAddBankDetails={() => setSheet({ kind: 'bankDetails', summary: sheet.summary })}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'bankDetails' && (
        <BankDetailsModal onClose={() => setSheet({ kind: 'complete', summary: sheet.summary })} />
      )}
      {sheet?.kind === 'price' && (
        <PriceModal summary={sheet.summary} billingActions={billingActions} onClose={closeSheet} />
      )}
      {sheet?.kind === 'extraItems' && (
        <ExtraItemsModal
          summary={sheet.summary}
          onClose={() => setSheet(sheet.shouldBillAfter ? { kind: 'complete', summary: sheet.summary } : null)}
        />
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
