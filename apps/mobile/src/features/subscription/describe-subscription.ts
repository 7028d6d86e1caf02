import {
  countDaysBetween,
  formatDate,
  formatDayAndTime,
  formatMoney,
  getLocalDate,
  getSubscriptionPhase,
  type Plan,
  type SubscriptionFields,
  type SubscriptionPhase,
} from '@trade-service/domain';
import { formatCount } from '../../ui/format-count.ts';

export interface SubscriptionSummary {
  phase: SubscriptionPhase;
  label: string;
  headline: string;
  detail: string;
  /** The calendar days until the trial ends. Null outside the trial. */
  trialDayCount: number | null;
  hasEverSubscribed: boolean;
}

export function describeSubscription(fields: SubscriptionFields, now: string, timezone: string): SubscriptionSummary {
  const { trialEndsAt, subscriptionEndsAt, subscriptionRenewsAt } = fields;
  const formatDay = (instant: string): string => formatDate(getLocalDate(instant, timezone), 'full');
  const phase = getSubscriptionPhase(fields, now);
  const hasEverSubscribed = fields.subscriptionState === 'active' || subscriptionEndsAt !== null;
  const summary = { phase, hasEverSubscribed, trialDayCount: null };

  switch (phase) {
    case 'trial': {
      const trialDayCount = countDaysBetween(getLocalDate(now, timezone), getLocalDate(trialEndsAt, timezone));
      return {
        ...summary,
        trialDayCount,
        label: 'Free trial',
        headline: trialDayCount === 0 ? 'Ends today' : `${formatCount(trialDayCount, 'day')} left`,
        detail: `Ends ${formatDayAndTime(trialEndsAt, timezone)}. Subscribe now and you pay nothing until then.`,
      };
    }
    case 'active':
      return {
        ...summary,
        label: 'Active',
        headline: "You're subscribed",
        detail: subscriptionRenewsAt
          ? `Next payment on ${formatDay(subscriptionRenewsAt)}.`
          : 'It renews automatically.',
      };
    case 'pastDue':
      return {
        ...summary,
        label: 'Payment failed',
        headline: 'Update your card',
        detail: "Your last payment didn't go through. Everything keeps working while we try again.",
      };
    case 'cancelling':
      return {
        ...summary,
        label: 'Cancelled',
        headline: `Ends ${formatDay(subscriptionEndsAt ?? now)}`,
        detail: 'Everything works until then. Tap Manage if you change your mind.',
      };
    case 'expired':
      return {
        ...summary,
        label: 'Expired',
        headline: hasEverSubscribed ? 'Your subscription has ended' : 'Your free trial has ended',
        detail: 'Subscribe to create and send. Everything you have entered is still here.',
      };
  }
}

/** Formats a price as "$29.00 a month" or "$79.00 every 3 months". */
export function formatPlanPrice({ amountCents, interval, intervalCount }: Plan): string {
  const period = intervalCount === 1 ? `a ${interval}` : `every ${formatCount(intervalCount, interval)}`;
  return `${formatMoney(amountCents)} ${period}`;
}
