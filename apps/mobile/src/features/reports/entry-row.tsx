import {
  expenseCategoryLabels,
  formatDate,
  getLocalDate,
  joinDetails,
  saleKindLabels,
  type LedgerEntry,
} from '@trade-service/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { Row } from '../../ui/lists/row.tsx';
import { Amount } from './amount.tsx';
import { UNNUMBERED_INVOICE } from './report-wording.ts';

export function EntryRow({ entry, amountCents }: { entry: LedgerEntry; amountCents: number }): ReactElement {
  const { timezone } = useBusiness();
  const { occurredOn } = entry;
  const date = 'date' in occurredOn ? occurredOn.date : getLocalDate(occurredOn.instant, timezone);
  return (
    <Row
      title={entry.partyName}
      subtitle={joinDetails(formatDate(date, 'short'), describeEntry(entry))}
      lineCount={2}
      trailing={<Amount amountCents={amountCents} />}
      onPress={() =>
        router.push(entry.kind === 'expense' ? `/expenses/${entry.expenseId}` : `/invoices/${entry.invoiceId}`)
      }
    />
  );
}

function describeEntry(entry: LedgerEntry): string {
  if (entry.kind === 'expense') return expenseCategoryLabels[entry.category];
  return joinDetails(entry.invoiceNumber ?? UNNUMBERED_INVOICE, entry.kind !== 'invoice' && saleKindLabels[entry.kind]);
}
