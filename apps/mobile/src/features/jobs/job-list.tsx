import type { Job } from '@trade-service/domain';
import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { usePagedQuery } from '../../sync/use-live-query.ts';
import { Chips } from '../../ui/inputs/chips.tsx';
import { CardList } from '../../ui/lists/card-list.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { useSyncRefreshControl } from '../sync-status/sync-refresh-control.tsx';
import { listJobs } from './job-queries.ts';
import { JobRow } from './job-row.tsx';

interface JobFilter {
  label: string;
  statuses: Job['status'][];
  scheduleType?: Job['scheduleType'];
  emptyTitle: string;
}

const openFilter: JobFilter = {
  label: 'Open',
  statuses: ['draft', 'scheduled', 'in_progress'],
  emptyTitle: 'No open jobs',
};
const filters: JobFilter[] = [
  openFilter,
  { label: 'Needs scheduling', statuses: ['draft'], emptyTitle: 'Nothing to schedule' },
  {
    label: 'Recurring',
    statuses: ['scheduled', 'in_progress'],
    scheduleType: 'recurring',
    emptyTitle: 'No recurring jobs',
  },
  { label: 'Done', statuses: ['completed'], emptyTitle: 'No finished jobs yet' },
  { label: 'Cancelled', statuses: ['cancelled'], emptyTitle: 'No cancelled jobs' },
];
const filterOptions = filters.map((filter) => ({ value: filter, label: filter.label }));

export function JobList(): ReactElement {
  const { openNewJob } = useCreateRecord();
  const [filter, setFilter] = useState(openFilter);
  const query = usePagedQuery(listJobs, { statuses: filter.statuses, scheduleType: filter.scheduleType });

  return (
    <CardList
      query={query}
      getKey={({ job }) => job.id}
      renderRow={(summary) => <JobRow {...summary} />}
      header={<Chips label="Status" options={filterOptions} value={filter} onChange={setFilter} />}
      emptyState={
        <EmptyState
          icon={Wrench}
          title={filter.emptyTitle}
          message="Book a job in, or send a quote for a client to accept."
          action={{ label: 'Add a job', icon: Plus, onPress: openNewJob }}
        />
      }
      refreshControl={useSyncRefreshControl()}
    />
  );
}
