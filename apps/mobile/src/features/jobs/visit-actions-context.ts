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
  skipVisit: VisitAction;
  reopenVisit: VisitAction;
  acceptRequestedTime: VisitAction;
  /** Saves the moves as one edit, and offers Undo and to tell the clients. */
  moveVisits: (moves: VisitMove[]) => void;
}

export interface VisitActions extends VisitEdits {
  openVisitSheet: VisitAction;
  openMoveSheet: VisitAction;
  openBookingSheet: VisitAction;
  openOnMyWaySheet: VisitAction;
}

export const VisitActionsContext = createContext<VisitActions | null>(null);

export function useVisitActions(): VisitActions {
  return useRequiredContext(VisitActionsContext, 'VisitActionsContext');
}
