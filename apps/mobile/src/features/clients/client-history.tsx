import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useState, type ReactElement } from 'react';
import { usePagedQuery, type PagedQueryState } from '../../sync/use-live-query.ts';
import { SegmentedControl } from '../../ui/inputs/segmented-control.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { listInvoices } from '../invoices/invoice-queries.ts';
import { InvoiceRow } from '../invoices/invoice-row.tsx';
import { listJobs } from '../jobs/job-queries.ts';
import { JobRow } from '../jobs/job-row.tsx';
import { listProjects } from '../projects/project-queries.ts';
import { ProjectRow } from '../projects/project-row.tsx';
import { listQuotes } from '../quotes/quote-queries.ts';
import { QuoteRow } from '../quotes/quote-row.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { ClientVisits } from './client-visits.tsx';

const tabOptions = [
  { value: 'jobs', label: 'Jobs' },
  { value: 'visits', label: 'Visits' },
  { value: 'quotes', label: 'Quotes' },
  { value: 'invoices', label: 'Invoices' },
] as const;

export function ClientHistory({ clientId }: { clientId: string }): ReactElement | null {
  const { openNewJob, openNewQuote, openNewInvoice, openNewProject } = useCreateRecord();
  const [tab, setTab] = useState<(typeof tabOptions)[number]['value']>('jobs');
  const jobsQuery = usePagedQuery(listJobs, { clientId });
  const projectsQuery = usePagedQuery(listProjects, { clientId });
  const quotesQuery = usePagedQuery(listQuotes, { clientId });
  const invoicesQuery = usePagedQuery(listInvoices, { clientId });

  // Projects would otherwise push History down after its first frame.
  if (projectsQuery.status === 'loading') return null;
  const hasProjects = projectsQuery.status === 'success' && projectsQuery.data.length > 0;

  return (
    <>
      {hasProjects && (
        <Section title="Projects">
          <HistoryCard
            query={projectsQuery}
            renderRow={({ project, jobStatuses }) => (
              <ProjectRow key={project.id} project={project} jobStatuses={jobStatuses} />
            )}
            addLabel="New project"
            onAdd={() => openNewProject({ clientId })}
          />
        </Section>
      )}
      <Section title="History">
        <SegmentedControl label="History" options={tabOptions} value={tab} onChange={setTab} />
        {tab === 'jobs' && (
          <HistoryCard
            query={jobsQuery}
            renderRow={({ job }) => <JobRow key={job.id} job={job} />}
            addLabel="New job"
            onAdd={() => openNewJob({ clientId })}
          />
        )}
        {tab === 'visits' && <ClientVisits clientId={clientId} />}
        {tab === 'quotes' && (
          <HistoryCard
            query={quotesQuery}
            renderRow={({ quote }) => <QuoteRow key={quote.id} quote={quote} />}
            addLabel="New quote"
            onAdd={() => openNewQuote({ clientId })}
          />
        )}
        {tab === 'invoices' && (
          <HistoryCard
            query={invoicesQuery}
            renderRow={({ invoice }) => <InvoiceRow key={invoice.id} invoice={invoice} />}
            addLabel="New invoice"
            onAdd={() => openNewInvoice({ clientId })}
          />
        )}
      </Section>
    </>
  );
}

interface HistoryCardProps<Item> {
  query: PagedQueryState<Item>;
  renderRow: (item: Item) => ReactElement;
  addLabel: string;
  onAdd: () => void;
}

function HistoryCard<Item>({ query, renderRow, addLabel, onAdd }: HistoryCardProps<Item>): ReactElement {
  return (
    <QueryView query={query}>
      {(items) => (
        <Card>
          <LinkRow label={addLabel} icon={CirclePlus} onPress={onAdd} />
          {items.map(renderRow)}
          {query.hasMore && <LinkRow label="Show older" icon={ChevronDown} onPress={query.loadMore} />}
        </Card>
      )}
    </QueryView>
  );
}
