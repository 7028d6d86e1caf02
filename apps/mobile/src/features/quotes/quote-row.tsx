import {
  calculateTotals,
  getDisplayTitle,
  getQuoteDisplayStatus,
  getQuotePricing,
  joinDetails,
  type Quote,
  type QuoteDisplayStatus,
} from '@trade-service/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import type { BadgeProps } from '../../ui/badge.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { AmountBadge } from '../documents/amount-badge.tsx';
import { undeliveredBadge } from '../documents/delivery-status.tsx';

export const quoteBadges: Record<QuoteDisplayStatus, BadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'info' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  expired: { label: 'Expired', tone: 'warning' },
};

interface QuoteRowProps {
  quote: Quote;
  clientName?: string;
  isUndelivered?: boolean;
}

/** Leads with the client's name if it is given, and otherwise with the quote's title. */
export function QuoteRow({ quote, clientName, isUndelivered }: QuoteRowProps): ReactElement {
  const { totalCents } = calculateTotals(getQuotePricing(quote, useBusiness()));
  const status = getQuoteDisplayStatus(quote, useToday());
  const badge = isUndelivered && status === 'sent' ? undeliveredBadge : quoteBadges[status];
  const title = getDisplayTitle(quote);
  return (
    <Row
      title={clientName ?? title}
      subtitle={joinDetails(quote.number, clientName && title)}
      trailing={<AmountBadge amountCents={totalCents} badge={badge} />}
      onPress={() => router.push(`/quotes/${quote.id}`)}
    />
  );
}
