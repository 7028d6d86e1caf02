import type { TimeRange } from '@trade-service/domain';
import { createContext } from 'react';
import { useRequiredContext } from '../../services/services-context.ts';
import type { VisitSummary } from './visit-queries.ts';

export interface VisitMove extends TimeRange {
  summary: VisitSummary;
}

type VisitAction = (summary: VisitSummary) => void;

export interface VisitEdits {
  startVisit: VisitAction;
  /** Completes the visit, then offers to bill it. */
  completeVisit: VisitAction;
  /** After asking, completes the due visits of the visit's job and skips its later ones, then offers to bill it. */
  completeJob: VisitAction;
  /** Skips the visits, and offers Undo and to tell the clients. */
  skipVisits: (summaries: VisitSummary[]) => void;
  reopenVisit: VisitAction;
  acceptRequestedTime: VisitAction;
  /** Marks the visits' times as agreed with their clients, and offers Undo. */
  confirmVisits: (summaries: VisitSummary[]) => void;
  /** Saves the moves as one edit, and offers Undo and to tell the clients. */
  moveVisits: (moves: VisitMove[]) => void;
}

export interface VisitActions extends VisitEdits {
  openVisitSheet: VisitAction;
  openMoveSheet: VisitAction;
  openBookingSheet: VisitAction;
  openOnMyWaySheet: VisitAction;
  /** Adds to the price of a completed job that is not a series, and bills it. */
  openPriceModal: VisitAction;
  /** With `shouldBillAfter`, closing the extra items opens the billing sheet. */
  openExtraItems: (summary: VisitSummary, options?: { shouldBillAfter: boolean }) => void;
  /** Offers to send the clients of moved visits their new times. */
  openTellClientsSheet: (summaries: VisitSummary[]) => void;
  /** Offers to tell the clients of skipped visits. Does nothing if `summaries` is empty. */
  openCancellationSheet: (summaries: VisitSummary[]) => void;
}

export const VisitActionsContext = createContext<VisitActions | null>(null);

export function useVisitActions(): VisitActions {
  return useRequiredContext(VisitActionsContext, 'VisitActionsContext');
}
