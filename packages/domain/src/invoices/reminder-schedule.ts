import { countDaysBetween, toZonedDateTime } from '../time/local-time.ts';
import { getBalanceCents, type Invoice } from './invoice.ts';

/** The days after the due date from which each automatic reminder is sent. */
export const REMINDER_DAYS = [3, 10, 24];

/** No automatic reminder follows another message about the invoice sooner than this. */
export const REMINDER_GAP_DAYS = 3;

/** Returns the latest of `REMINDER_DAYS` that an unpaid invoice has reached, so that missed ones are never sent late. */
export function findReminderDay(invoice: Invoice, today: string): number | null {
  if (invoice.dueDate === null || getBalanceCents(invoice) <= 0) return null;
  const lateDayCount = countDaysBetween(invoice.dueDate, today);
  return REMINDER_DAYS.findLast((day) => day <= lateDayCount) ?? null;
}

/** Returns true on weekdays from 9 am to 5 pm. */
export function isReminderTime(instant: string, timezone: string): boolean {
  const { weekday, hour } = toZonedDateTime(instant, timezone);
  return weekday <= 5 && hour >= 9 && hour < 17;
}
