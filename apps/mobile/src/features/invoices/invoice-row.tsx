import {
  calculateTotals,
  formatDate,
  formatMoney,
  getBalanceCents,
  getDisplayTitle,
  getInvoiceDisplayStatus,
  getInvoicePricing,
  getOverpaidCents,
  joinDetails,
  type Invoice,
  type InvoiceDisplayStatus,
} from '@trade-service/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import type { BadgeProps } from '../../ui/badge.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { AmountBadge } from '../documents/amount-badge.tsx';
import { undeliveredBadge } from '../documents/delivery-status.tsx';
import { describeLateness } from './describe-lateness.ts';

export const invoiceBadges: Record<InvoiceDisplayStatus, BadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'info' },
  partially_paid: { label: 'Part paid', tone: 'warning' },
  overdue: { label: 'Overdue', tone: 'danger' },
  paid: { label: 'Paid', tone: 'success' },
  credited: { label: 'Credited', tone: 'neutral' },
  void: { label: 'Void', tone: 'neutral' },
};

interface InvoiceRowProps {
  invoice: Invoice;
  clientName?: string;
  isUndelivered?: boolean;
}

/** Leads with the client's name if it is given, and otherwise with the invoice's title. */
export function InvoiceRow({ invoice, clientName, isUndelivered }: InvoiceRowProps): ReactElement {
  const today = useToday();
  const { totalCents } = calculateTotals(getInvoicePricing(invoice, useBusiness()));
  const status = getInvoiceDisplayStatus(invoice, today);
  const badge = isUndelivered && status === 'sent' ? undeliveredBadge : invoiceBadges[status];
  const title = getDisplayTitle(invoice);
  return (
    <Row
      title={clientName ?? title}
      subtitle={joinDetails(invoice.number, describeAmountOwed(invoice, today) ?? (clientName && title))}
      trailing={<AmountBadge amountCents={totalCents} badge={badge} />}
      onPress={() => router.push(`/invoices/${invoice.id}`)}
    />
  );
}

function describeAmountOwed(invoice: Invoice, today: string): string | null {
  const balanceCents = getBalanceCents(invoice);
  const overpaidCents = getOverpaidCents(invoice);
  if (overpaidCents > 0) return `${formatMoney(overpaidCents)} overpaid`;
  if (balanceCents === 0 || invoice.dueDate === null) return null;
  if (balanceCents !== invoice.totalCents) return `${formatMoney(balanceCents)} left`;
  return describeLateness(invoice.dueDate, today) ?? `Due ${formatDate(invoice.dueDate, 'short')}`;
}
