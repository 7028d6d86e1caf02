import { leadStatusSchema, type LeadStatus } from '@trade-service/domain';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useLiveQuery, usePagedQuery } from '../../sync/use-live-query.ts';
import { Chips } from '../../ui/inputs/chips.tsx';
import type { Option } from '../../ui/inputs/choice.ts';
import { CardList } from '../../ui/lists/card-list.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { useSyncRefreshControl } from '../sync-status/sync-refresh-control.tsx';
import { countOpenLeads, listLeads, OPEN_STATUSES } from './lead-queries.ts';
import { LeadRow } from './lead-row.tsx';
import { leadBadges } from './lead-wording.ts';

type LeadFilter = LeadStatus | 'open';

const ENQUIRY_MESSAGE = 'Enquiries from your website arrive here. Add the ones that come by phone.';

const emptyMessages: Record<LeadFilter, string> = {
  open: ENQUIRY_MESSAGE,
  new: ENQUIRY_MESSAGE,
  contacted: 'A new lead moves here when you call, text or email them.',
  quoted: 'A lead moves here when you create a quote for them.',
  won: 'A lead moves here when their quote is accepted, or you book them a job.',
  lost: 'A lead moves here when their quote is declined, or you mark them lost.',
};

export function LeadList(): ReactElement {
  const { openNewLead } = useCreateRecord();
  const [filter, setFilter] = useState<LeadFilter>('open');
  const query = usePagedQuery(listLeads, { statuses: filter === 'open' ? OPEN_STATUSES : [filter] });
  const options = useFilterOptions();

  return (
    <CardList
      query={query}
      getKey={({ id }) => id}
      renderRow={(lead) => <LeadRow lead={lead} />}
      header={<Chips label="Status" options={options} value={filter} onChange={setFilter} />}
      emptyState={
        <EmptyState
          icon={Inbox}
          title={`No ${filter} leads`}
          message={emptyMessages[filter]}
          action={{ label: 'Add a lead', icon: Plus, onPress: openNewLead }}
        />
      }
      refreshControl={useSyncRefreshControl()}
    />
  );
}

function useFilterOptions(): Option<LeadFilter>[] {
  const query = useLiveQuery(countOpenLeads, null);
  const { openCount, newCount } = query.status === 'success' ? query.data : { openCount: 0, newCount: 0 };
  const appendCount = (label: string, count: number): string => (count > 0 ? `${label} ${count}` : label);
  return [
    { value: 'open', label: appendCount('Open', openCount) },
    ...leadStatusSchema.options.map((status) => ({
      value: status,
      label: appendCount(leadBadges[status].label, status === 'new' ? newCount : 0),
    })),
  ];
}
