import type { QuoteDisplayStatus } from '@trade-service/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useToday } from '../../sync/account-context.ts';
import { usePagedQuery } from '../../sync/use-live-query.ts';
import { Chips } from '../../ui/inputs/chips.tsx';
import type { Option } from '../../ui/inputs/choice.ts';
import { CardList } from '../../ui/lists/card-list.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { useSyncRefreshControl } from '../sync-status/sync-refresh-control.tsx';
import { listQuotes } from './quote-queries.ts';
import { quoteBadges, QuoteRow } from './quote-row.tsx';

const statusOptions: Option<QuoteDisplayStatus | null>[] = [
  { value: null, label: 'All' },
  ...(['draft', 'sent', 'accepted', 'declined', 'expired'] as const).map((value) => ({
    value,
    label: quoteBadges[value].label,
  })),
];

export function QuoteList(): ReactElement {
  const today = useToday();
  const { openNewQuote } = useCreateRecord();
  const [status, setStatus] = useState<QuoteDisplayStatus | null>(null);
  const query = usePagedQuery(listQuotes, { filter: status ? { status, today } : undefined });

  return (
    <CardList
      query={query}
      getKey={({ quote }) => quote.id}
      renderRow={(summary) => <QuoteRow {...summary} />}
      header={<Chips label="Status" options={statusOptions} value={status} onChange={setStatus} />}
      emptyState={
        <EmptyState
          icon={FileText}
          title={status ? `No ${quoteBadges[status].label.toLowerCase()} quotes` : 'No quotes yet'}
          message="Send a quote, and it becomes a job when the client accepts."
          action={{ label: 'Add a quote', icon: Plus, onPress: openNewQuote }}
        />
      }
      refreshControl={useSyncRefreshControl()}
    />
  );
}
