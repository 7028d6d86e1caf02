import {
  buildTimeChanges,
  formatDate,
  formatDayAndTime,
  getLocalDate,
  isVisitUpcoming,
  moveStart,
  toVisitReference,
  type MutationInput,
  type Visit,
} from '@trade-service/domain';
import { listRows } from '../../database/synced-rows.ts';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { formatCount } from '../../ui/format-count.ts';
import { useOfferUndo } from '../../ui/overlays/snackbar.tsx';
import { useAction } from '../../ui/use-action.ts';
import { reopenVisits } from '../visits/complete-visits.ts';
import { isReadyToBill } from './billing-queries.ts';
import { isVisitExpected, splitUnfinishedVisits } from './select-visits.ts';
import type { VisitEdits, VisitMove } from './visit-actions-context.ts';
import type { VisitSummary } from './visit-queries.ts';

interface VisitEditCallbacks {
  /** Called after a completion that leaves something to invoice now. */
  onBillable: (summary: VisitSummary) => void;
  /** Called with the visits at their new times. */
  onTellClients: (summaries: VisitSummary[]) => void;
  onTellSkippedClients: (summaries: VisitSummary[]) => void;
}

export function useVisitEdits({ onBillable, onTellClients, onTellSkippedClients }: VisitEditCallbacks): VisitEdits {
  const { feedback } = useServices();
  const { mutate, database, clock } = useAccount();
  const { timezone } = useBusiness();
  const offerUndo = useOfferUndo();
  const saveReopening = ({ visit }: VisitSummary): Promise<void> =>
    mutate('reopenVisit', { visit: toVisitReference(visit) });

  function offerMoveUndo(moves: VisitMove[]): void {
    const [firstMove] = moves;
    if (!firstMove) return;
    const movedSummaries = moves
      .filter(({ summary }) => isVisitUpcoming(summary.visit))
      .map(({ summary, startAt, endAt }) => ({
        ...summary,
        visit: { ...summary.visit, ...buildTimeChanges(summary.visit, { startAt, endAt }) },
      }));
    const followUp = {
      label: moves.length === 1 ? 'Tell client' : 'Tell clients',
      onPress: () => onTellClients(movedSummaries),
    };

    offerUndo({
      message:
        moves.length === 1
          ? `Moved to ${formatDayAndTime(firstMove.startAt, timezone)}`
          : `${moves.length} visits moved to ${formatDate(getLocalDate(firstMove.startAt, timezone), 'day')}`,
      undo: () => mutate('undoVisitMoves', { priorVisits: moves.map(({ summary }) => toPriorVisit(summary.visit)) }),
      followUp: movedSummaries.length > 0 ? followUp : undefined,
    });
  }

  const startVisit = useAction(({ visit }: VisitSummary) => mutate('startVisit', { visit: toVisitReference(visit) }));
  const reopenVisit = useAction(saveReopening);

  async function findUnfinishedVisits({ job }: VisitSummary): Promise<{ dueVisits: Visit[]; laterVisits: Visit[] }> {
    const visits = await listRows(database.reader, 'visits', 'jobId', job.id);
    return splitUnfinishedVisits(visits, { today: getLocalDate(clock.now(), timezone), timezone });
  }

  /** Resolves with false if the user declines. */
  async function completeRemainingVisits(summary: VisitSummary): Promise<boolean> {
    const { dueVisits, laterVisits } = await findUnfinishedVisits(summary);
    const isConfirmed = await feedback.confirm({
      title: 'Complete the whole job?',
      message: [
        dueVisits.length > 0 && `${formatCount(dueVisits.length, 'visit')} so far will be marked as done.`,
        laterVisits.length > 0 && `${formatCount(laterVisits.length, 'later visit')} will be skipped.`,
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: 'Complete job',
      cancelLabel: 'Not yet',
      isDestructive: false,
    });
    if (!isConfirmed) return false;
    for (const visit of dueVisits) await mutate('completeVisit', { visit: toVisitReference(visit) });
    for (const visit of laterVisits) await mutate('skipVisit', { visit: toVisitReference(visit) });
    return true;
  }

  const completeVisit = useAction(async (summary: VisitSummary) => {
    await mutate('completeVisit', { visit: toVisitReference(summary.visit) });
    feedback.playSuccessHaptic();
    if (summary.job.scheduleType === 'multiday') {
      const { dueVisits, laterVisits } = await findUnfinishedVisits(summary);
      const isLastVisit = laterVisits.length === 0 && dueVisits.every(({ startAt }) => startAt < summary.visit.startAt);
      if (isLastVisit && dueVisits.length > 0) await completeRemainingVisits(summary);
    }
    if (await isReadyToBill(database.reader, summary.visit.id)) onBillable(summary);
    else offerUndo({ message: 'Visit completed', undo: () => saveReopening(summary) });
  });

  const completeJob = useAction(async (summary: VisitSummary) => {
    if (!(await completeRemainingVisits(summary))) return;
    feedback.playSuccessHaptic();
    if (await isReadyToBill(database.reader, summary.visit.id)) onBillable(summary);
  });

  const skipVisits = useAction(async (summaries: VisitSummary[]) => {
    await mutate('skipVisits', { visits: summaries.map(({ visit }) => toVisitReference(visit)) });
    const today = getLocalDate(clock.now(), timezone);
    const expectedSummaries = summaries.filter(({ visit }) => isVisitExpected(visit, { today, timezone }));
    const followUp = {
      label: summaries.length === 1 ? 'Tell client' : 'Tell clients',
      onPress: () => onTellSkippedClients(expectedSummaries),
    };
    offerUndo({
      message: summaries.length === 1 ? 'Visit skipped' : `${summaries.length} visits skipped`,
      undo: () => reopenVisits({ mutate }, summaries),
      followUp: expectedSummaries.length > 0 ? followUp : undefined,
    });
  });

  const moveVisits = useAction(async (requestedMoves: VisitMove[]) => {
    const moves = requestedMoves.filter(
      ({ summary: { visit }, startAt, endAt }) => visit.startAt !== startAt || visit.endAt !== endAt,
    );
    if (moves.length === 0) return;
    await mutate('moveVisits', {
      moves: moves.map(({ summary, startAt, endAt }) => ({ visit: toVisitReference(summary.visit), startAt, endAt })),
    });
    offerMoveUndo(moves);
  });

  const acceptRequestedTime = useAction(async (summary: VisitSummary) => {
    const { id: visitId, requestedTime } = summary.visit;
    if (requestedTime === null) return;
    await mutate('acceptRequestedTime', { visitId, requestedTime });
    offerMoveUndo([{ summary, ...moveStart(summary.visit, requestedTime) }]);
  });

  const confirmVisits = useAction(async (summaries: VisitSummary[]) => {
    const priorBookings = summaries.flatMap(({ visit: { id, startAt, bookingStatus } }) =>
      bookingStatus === 'reschedule_requested' ? [] : [{ visitId: id, startAt, bookingStatus }],
    );
    await mutate('setBookingStatuses', {
      bookings: priorBookings.map((booking) => ({ ...booking, bookingStatus: 'accepted' })),
    });
    offerUndo({
      message: 'Marked as confirmed',
      undo: () => mutate('setBookingStatuses', { bookings: priorBookings }),
    });
  });

  return {
    startVisit: startVisit.run,
    completeVisit: completeVisit.run,
    completeJob: completeJob.run,
    skipVisits: skipVisits.run,
    reopenVisit: reopenVisit.run,
    moveVisits: moveVisits.run,
    confirmVisits: confirmVisits.run,
    acceptRequestedTime: acceptRequestedTime.run,
  };
}

function toPriorVisit(visit: Visit): MutationInput<'undoVisitMoves'>['priorVisits'][number] {
  const { isException, bookingStatus, requestedTime } = visit;
  return { ...toVisitReference(visit), isException, bookingStatus, requestedTime };
}
