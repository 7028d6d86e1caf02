import {
  addMinutes,
  countMinutesBetween,
  formatDate,
  formatDayAndTime,
  getLocalDate,
  isVisitUpcoming,
  toVisitReference,
  type MutationInput,
  type Visit,
} from '@trade-service/domain';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { useOfferUndo } from '../../ui/overlays/snackbar.tsx';
import { useAction } from '../../ui/use-action.ts';
import { isReadyToBill } from './billing-queries.ts';
import type { VisitEdits, VisitMove } from './visit-actions-context.ts';
import type { VisitSummary } from './visit-queries.ts';

interface VisitEditCallbacks {
  /** Called after a completion that leaves something to invoice now. */
  onBillable: (summary: VisitSummary) => void;
  /** Called with the visits at their new times. */
  onTellClients: (summaries: VisitSummary[]) => void;
}

export function useVisitEdits({ onBillable, onTellClients }: VisitEditCallbacks): VisitEdits {
  const { feedback } = useServices();
  const { mutate, database } = useAccount();
  const { timezone } = useBusiness();
  const offerUndo = useOfferUndo();
  const reopen = ({ visit }: VisitSummary): Promise<void> => mutate('reopenVisit', { visit: toVisitReference(visit) });

  function offerMoveUndo(moves: VisitMove[]): void {
    const [firstMove] = moves;
    if (!firstMove) return;
    const movedSummaries = moves
      .filter(({ summary }) => isVisitUpcoming(summary.visit))
      .map(({ summary, startAt, endAt }) => ({ ...summary, visit: { ...summary.visit, startAt, endAt } }));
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
  const reopenVisit = useAction(reopen);

  const completeVisit = useAction(async (summary: VisitSummary) => {
    await mutate('completeVisit', { visit: toVisitReference(summary.visit) });
    feedback.playSuccessHaptic();
    if (await isReadyToBill(database.reader, summary.visit.id)) onBillable(summary);
    else offerUndo({ message: 'Visit completed', undo: () => reopen(summary) });
  });

  const skipVisit = useAction(async (summary: VisitSummary) => {
    await mutate('skipVisit', { visit: toVisitReference(summary.visit) });
    offerUndo({ message: 'Visit skipped', undo: () => reopen(summary) });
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
    const { id: visitId, requestedTime, startAt, endAt } = summary.visit;
    if (requestedTime === null) return;
    await mutate('acceptRequestedTime', { visitId, requestedTime });
    offerMoveUndo([
      { summary, startAt: requestedTime, endAt: addMinutes(requestedTime, countMinutesBetween(startAt, endAt)) },
    ]);
  });

  return {
    startVisit: startVisit.run,
    completeVisit: completeVisit.run,
    skipVisit: skipVisit.run,
    reopenVisit: reopenVisit.run,
    moveVisits: moveVisits.run,
    acceptRequestedTime: acceptRequestedTime.run,
  };
}

function toPriorVisit(visit: Visit): MutationInput<'undoVisitMoves'>['priorVisits'][number] {
  const { isException, bookingStatus, requestedTime } = visit;
  return { ...toVisitReference(visit), isException, bookingStatus, requestedTime };
}
