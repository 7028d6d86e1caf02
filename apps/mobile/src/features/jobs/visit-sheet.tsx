import {
  formatDayAndTime,
  getLocalDate,
  isBookingOpen,
  isVisitMovable,
  isVisitUpcoming,
  joinDetails,
} from '@trade-service/domain';
import { usePathname } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useBusiness, useNow, useToday } from '../../sync/account-context.ts';
import type { Action } from '../../ui/buttons/quick-actions.tsx';
import { ActionSheet } from '../../ui/overlays/action-sheet.tsx';
import { useExtraItemsAction } from '../extra-items/use-extra-items-action.ts';
import { useVisitFormActions } from '../forms/use-visit-form-actions.ts';
import { openVisitJob } from './open-visit-job.ts';
import { isVisitDue, isVisitExpected } from './select-visits.ts';
import { useVisitActions } from './visit-actions-context.ts';
import type { VisitSummary } from './visit-queries.ts';

/** Returns On My Way, Start and Complete, as far as they still apply, with the next step first. */
export function useProgressActions(summary: VisitSummary): Action[] {
  const { openOnMyWaySheet, startVisit, completeVisit } = useVisitActions();
  const { visit } = summary;
  const isToday = getLocalDate(visit.startAt, useBusiness().timezone) === useToday();
  return [
    visit.state === 'planned' &&
      isToday && { label: 'On My Way', icon: Truck, onPress: () => openOnMyWaySheet(summary) },
    isVisitUpcoming(visit) && { label: 'Start', icon: Play, onPress: () => startVisit(summary) },
    isVisitMovable(visit) && { label: 'Complete', icon: Check, onPress: () => completeVisit(summary) },
  ].filter((action) => action !== false);
}

export function VisitSheet({ summary, onClose }: { summary: VisitSummary; onClose: () => void }): ReactElement {
  const { visit, job, client } = summary;
  const { timezone } = useBusiness();
  const now = useNow();
  const { openMoveSheet, openBookingSheet, openCancellationSheet, skipVisits, reopenVisit } = useVisitActions();
  const progressActions = useProgressActions(summary);
  const formActions = useVisitFormActions(visit.id);
  const extraItemsAction = useExtraItemsAction(summary);
  const isOnJobScreen = usePathname() === `/jobs/${job.id}`;
  const isMovable = isVisitMovable(visit);
  const today = useToday();
  const isDue = isVisitDue(visit, { today, timezone });

  return (
    <ActionSheet
      title={job.title}
      subtitle={joinDetails(client.name, formatDayAndTime(visit.startAt, timezone))}
      onClose={onClose}
      actions={[
        ...(isDue ? progressActions : []),
        extraItemsAction,
        ...formActions,
        isBookingOpen(visit, now) && {
          label: 'Send confirmation',
          icon: Send,
          onPress: () => openBookingSheet(summary),
        },
        isMovable && { label: 'Move', icon: CalendarClock, onPress: () => openMoveSheet(summary) },
        isMovable && {
          label: 'Skip this visit',
          subtitle: extraItemsAction && extraItemsAction.subtitle ? "Its extras won't be billed" : undefined,
          icon: CalendarX,
          onPress: () => skipVisits([summary]),
        },
        visit.state === 'skipped' &&
          isVisitExpected(visit, { today, timezone }) && {
            label: "Tell client you're not coming",
            icon: Send,
            onPress: () => openCancellationSheet([summary]),
          },
        ...(isDue ? [] : progressActions),
        !isMovable &&
          job.status !== 'cancelled' && {
            label: visit.state === 'done' ? 'Mark as not done' : 'Put back on the calendar',
            icon: RotateCcw,
            onPress: () => reopenVisit(summary),
          },
        !isOnJobScreen && { label: 'Open job', icon: Wrench, onPress: () => openVisitJob(visit) },
      ]}
    />
  );
}
