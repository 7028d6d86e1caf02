import { countDaysBetween } from '../time/local-time.ts';

export const debtAges = ['current', 'upTo30', 'upTo60', 'upTo90', 'over90'] as const;
export type DebtAge = (typeof debtAges)[number];

/** Classifies a debt by the days since `dueDate`. It is `current` through the end of that date. */
export function getDebtAge(dueDate: string, today: string): DebtAge {
  const overdueDayCount = countDaysBetween(dueDate, today);
  if (overdueDayCount <= 0) return 'current';
  if (overdueDayCount <= 30) return 'upTo30';
  if (overdueDayCount <= 60) return 'upTo60';
  return overdueDayCount <= 90 ? 'upTo90' : 'over90';
}
