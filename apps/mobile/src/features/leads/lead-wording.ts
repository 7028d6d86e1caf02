import {
  countDaysBetween,
  countMinutesBetween,
  formatDate,
  formatPhone,
  getLocalDate,
  type Lead,
  type LeadStatus,
} from '@trade-service/domain';
import type { BadgeProps } from '../../ui/badge.tsx';

export const leadBadges: Record<LeadStatus, BadgeProps> = {
  new: { label: 'New', tone: 'info' },
  contacted: { label: 'Contacted', tone: 'warning' },
  quoted: { label: 'Quoted', tone: 'success' },
  won: { label: 'Won', tone: 'success' },
  lost: { label: 'Lost', tone: 'danger' },
};

export const sourceLabels: Record<Lead['source'], string> = { manual: 'Manual', website: 'Website' };

/** Returns the message on one line, or else a way to reach the lead. */
export function summarizeLead({ message, phone, email, address }: Lead): string {
  return message.replace(/\s+/g, ' ') || (phone ? formatPhone(phone) : (email ?? address));
}

/** Formats "Now", "12 min", "2 h", "Mon", "3 Jan" or "3 Jan 2026". */
export function formatAge(createdAt: string, now: string, timezone: string): string {
  const minuteCount = Math.floor(countMinutesBetween(createdAt, now));
  if (minuteCount < 1) return 'Now';
  if (minuteCount < 60) return `${minuteCount} min`;

  const date = getLocalDate(createdAt, timezone);
  const dayCount = countDaysBetween(date, getLocalDate(now, timezone));
  if (dayCount === 0) return `${Math.floor(minuteCount / 60)} h`;
  if (dayCount < 7) return formatDate(date, 'weekday');
  return formatDate(date, dayCount < 300 ? 'short' : 'full');
}
