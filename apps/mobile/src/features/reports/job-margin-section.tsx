import type { ReportPeriod } from '@trade-service/domain';
import type { ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { useFocusedQuery } from '../../sync/use-focused-query.ts';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { listRankedJobs } from './job-margin-queries.ts';
import { RankedJobRow } from './ranked-job-row.tsx';
import { openJobMargins } from './report-links.ts';
import { MessageCard } from './report-text.tsx';

const PREVIEW_ROW_COUNT = 3;

export function JobMarginSection({ period }: { period: ReportPeriod }): ReactElement {
  const query = useFocusedQuery(listRankedJobs, { business: useBusiness(), range: period });
  return (
    <Section title="Jobs by margin">
      <QueryView query={query}>
        {(jobs) =>
          jobs.length === 0 ? (
            <MessageCard>No jobs were invoiced in this period.</MessageCard>
          ) : (
            <Card>
              {jobs.slice(0, PREVIEW_ROW_COUNT).map((job) => (
                <RankedJobRow key={job.jobId} job={job} />
              ))}
              {jobs.length > PREVIEW_ROW_COUNT && (
                <Row
                  title={`See all ${jobs.length} jobs`}
                  titleColor="primary"
                  onPress={() => openJobMargins(period)}
                />
              )}
            </Card>
          )
        }
      </QueryView>
    </Section>
  );
}
