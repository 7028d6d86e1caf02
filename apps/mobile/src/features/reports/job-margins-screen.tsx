import { formatReportPeriod } from '@trade-service/domain';
import { orderBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { useFocusedQuery } from '../../sync/use-focused-query.ts';
import { formatCount } from '../../ui/format-count.ts';
import { Chips } from '../../ui/inputs/chips.tsx';
import type { Option } from '../../ui/inputs/choice.ts';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { CardList } from '../../ui/lists/card-list.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { listRankedJobs, type RankedJob } from './job-margin-queries.ts';
import { RankedJobRow } from './ranked-job-row.tsx';
import { useRoutePeriod } from './report-links.ts';
import { TotalCard } from './total-card.tsx';

type JobOrder = 'highest' | 'lowest' | 'profit';

const orderOptions: Option<JobOrder>[] = [
  { value: 'highest', label: 'Highest' },
  { value: 'lowest', label: 'Lowest' },
  { value: 'profit', label: 'Most profit' },
];

export function JobMarginsScreen(): ReactElement {
  const period = useRoutePeriod();
  const [order, setOrder] = useState<JobOrder>('highest');
  const query = useFocusedQuery(listRankedJobs, { business: useBusiness(), range: period });
  const jobs = query.status === 'success' ? sortJobs(query.data, order) : null;

  return (
    <Screen header={<BackHeader title="Jobs by margin" />}>
      <CardList
        query={jobs ? { status: 'success', data: jobs } : query}
        getKey={({ jobId }) => jobId}
        renderRow={(job) => <RankedJobRow job={job} />}
        header={
          <>
            <TotalCard
              label="Total profit on these jobs"
              amountCents={jobs && sumBy(jobs, ({ profitCents }) => profitCents)}
              detail={`${jobs ? formatCount(jobs.length, 'job') : 'Jobs'} invoiced in ${formatReportPeriod(period)}`}
            />
            <Chips label="Order" options={orderOptions} value={order} onChange={setOrder} />
          </>
        }
        emptyState={
          <EmptyState icon={ChartColumn} title="No jobs invoiced" message="Go back to choose another period." />
        }
      />
    </Screen>
  );
}

/** `jobs` come with the highest margin first. */
function sortJobs(jobs: RankedJob[], order: JobOrder): RankedJob[] {
  if (order === 'profit') return orderBy(jobs, ['profitCents'], ['desc']);
  return order === 'lowest' ? [...jobs].reverse() : jobs;
}
