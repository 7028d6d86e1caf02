import {
  expenseCategoryLabels,
  formatDate,
  getExpenseCostCents,
  joinDetails,
  listReceiptMatches,
  stageLabels,
  type Invoice,
  type InvoiceShare,
  type JobMargin,
  type Margin,
} from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import { sortBy, uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBusiness } from '../../sync/account-context.ts';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { AmountRow, AmountSection } from './amount-section.tsx';
import { MarginCard } from './margin-card.tsx';
import { MaterialCostSection } from './material-cost-section.tsx';

interface MarginBreakdownProps {
  /** The job's or project's. */
  name: string;
  margin: Margin;
  /** The margins of the jobs that `margin` covers. */
  jobMargins: JobMargin[];
}

/** A screen that lists the invoices, materials and expenses behind a margin. */
export function MarginBreakdown({ name, margin, jobMargins }: MarginBreakdownProps): ReactElement {
  const { gstRegistered } = useBusiness();
  return (
    <Screen header={<BackHeader title="Profit" />}>
      <ScrollBody>
        <Text variant="title" role="heading" style={styles.inset}>
          {name}
        </Text>
        <MarginCard margin={margin} receiptMatches={listReceiptMatches(jobMargins, margin.expenses)} />
        <AmountSection title="Invoiced" totalCents={margin.incomeCents} emptyText="Invoices count once they're sent.">
          {renderInvoiceRows(margin.invoiceShares)}
        </AmountSection>
        <MaterialCostSection margin={margin} jobMargins={jobMargins} />
        <AmountSection title="Expenses" totalCents={margin.expenseCents} emptyText="No receipts added yet.">
          {sortBy(margin.expenses, ['date', 'createdAt']).map((expense) => (
            <AmountRow
              key={expense.id}
              title={expense.supplier}
              subtitle={joinDetails(formatDate(expense.date, 'day'), expenseCategoryLabels[expense.category])}
              amountCents={getExpenseCostCents(expense)}
              onPress={() => router.push(`/expenses/${expense.id}`)}
            />
          ))}
        </AmountSection>
        <Text variant="secondary" color="textSecondary" style={styles.inset}>
          Profit is what you invoiced, less materials and expenses. Your own time isn't counted as a cost.
          {gstRegistered && ' All amounts are ex GST.'}
        </Text>
      </ScrollBody>
    </Screen>
  );
}

/** Two jobs of a project can share an invoice, which gets one row. */
function renderInvoiceRows(shares: InvoiceShare[]): ReactElement[] {
  const invoices = uniqBy(
    shares.map(({ invoice }) => invoice),
    ({ id }) => id,
  );
  return sortBy(invoices, ['createdAt']).map((invoice) => (
    <AmountRow
      key={invoice.id}
      title={invoice.number ?? 'Invoice'}
      subtitle={describeInvoice(invoice)}
      amountCents={sumBy(shares, (share) => (share.invoice.id === invoice.id ? share.incomeCents : 0))}
      onPress={() => router.push(`/invoices/${invoice.id}`)}
    />
  ));
}

function describeInvoice({ issueDate, stage, deductions, adjustedCents, jobId, extraJobId }: Invoice): string {
  return joinDetails(
    issueDate !== null && formatDate(issueDate, 'day'),
    stage !== null && stageLabels[stage],
    deductions.length > 0 && 'Final invoice',
    adjustedCents > 0 && 'Less adjustments',
    jobId === null && (extraJobId === null ? 'Shared between jobs' : 'Extra work'),
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: spacing.xs } });
