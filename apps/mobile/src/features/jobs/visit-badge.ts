import { isRoutineVisit, type JobVisit, type Visit } from '@trade-service/domain';
import type { BadgeProps } from '../../ui/badge.tsx';

const stateBadges: Record<Visit['state'], BadgeProps> = {
  planned: { label: 'Scheduled', tone: 'neutral' },
  on_way: { label: 'On the way', tone: 'warning' },
  started: { label: 'In progress', tone: 'warning' },
  done: { label: 'Done', tone: 'success' },
  skipped: { label: 'Skipped', tone: 'neutral' },
};

const bookingBadges: Record<Visit['bookingStatus'], BadgeProps> = {
  unconfirmed: { label: 'Unconfirmed', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'info' },
  accepted: { label: 'Confirmed', tone: 'info' },
  reschedule_requested: { label: 'Asked to move', tone: 'warning' },
};

/** A planned visit shows its booking status, unless it is routine. Any other shows its state. */
export function getVisitBadge(jobVisit: JobVisit): BadgeProps {
  const { state, bookingStatus } = jobVisit.visit;
  return state === 'planned' && !isRoutineVisit(jobVisit) ? bookingBadges[bookingStatus] : stateBadges[state];
}
