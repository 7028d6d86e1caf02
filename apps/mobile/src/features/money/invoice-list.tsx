import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useToday } from '../../sync/account-context.ts';
import { usePagedQuery } from '../../sync/use-live-query.ts';
import { Chips } from '../../ui/inputs/chips.tsx';
import type { Option } from '../../ui/inputs/choice.ts';
import { CardList } from '../../ui/lists/card-list.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { BillingRow } from '../billing/billing-row.tsx';
import { listInvoices, type InvoiceFilter } from '../invoices/invoice-queries.ts';
import { invoiceBadges, InvoiceRow } from '../invoices/invoice-row.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { useSyncRefreshControl } from '../sync-status/sync-refresh-control.tsx';
import { OwedCard } from './owed-card.tsx';

const FILTERS: InvoiceFilter[] = ['draft', 'sent', 'overdue', 'paid', 'void'];

const filterOptions: Option<InvoiceFilter | undefined>[] = [
  { value: undefined, label: 'All' },
  ...FILTERS.map((value) => ({ value, label: invoiceBadges[value].label })),
];

const emptyMessages: Record<InvoiceFilter, string> = {
  draft: 'An invoice that you start waits here until you send it.',
  sent: 'Nobody owes you anything.',
  overdue: "There's nobody to chase.",
  paid: 'An invoice shows here once it is paid in full.',
  void: 'An invoice that you void keeps its number, and shows here.',
};

export function InvoiceList(): ReactElement {
  const today = useToday();
  const { openNewInvoice } = useCreateRecord();
  // The filter is in the route, so that Today can open the overdue invoices.
  const params = useLocalSearchParams<{ status?: string }>();
  const status = FILTERS.find((filter) => filter === params.status);
  const query = usePagedQuery(listInvoices, { filter: status && { status, today } });
  const hasNoInvoices = !status && query.status === 'success' && query.data.length === 0;

  return (
    <CardList
      query={query}
      getKey={({ invoice }) => invoice.id}
      renderRow={(summary) => <InvoiceRow {...summary} />}
      header={
        <>
          {!hasNoInvoices && <OwedCard />}
          <BillingRow />
          {!hasNoInvoices && (
            <Chips
              label="Status"
              options={filterOptions}
              value={status}
              onChange={(value) => router.setParams({ section: 'invoices', status: value })}
            />
          )}
        </>
      }
      emptyState={
        status ? (
          <EmptyState
            icon={ReceiptText}
            title={`No ${invoiceBadges[status].label.toLowerCase()} invoices`}
            message={emptyMessages[status]}
          />
        ) : (
          <EmptyState
            icon={ReceiptText}
            title="No invoices yet"
            message="Invoice a finished job, or start one from scratch."
            action={{ label: 'Add an invoice', icon: Plus, onPress: openNewInvoice }}
          />
        )
      }
      refreshControl={useSyncRefreshControl()}
    />
  );
}
