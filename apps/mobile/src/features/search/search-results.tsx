import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { NoResultsState } from '../../ui/states/empty-state.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { ClientRow } from '../clients/client-row.tsx';
import { ExpenseRow } from '../expenses/expense-row.tsx';
import { InvoiceRow } from '../invoices/invoice-row.tsx';
import { JobRow } from '../jobs/job-row.tsx';
import { LeadRow } from '../leads/lead-row.tsx';
import { ProjectRow } from '../projects/project-row.tsx';
import { QuoteRow } from '../quotes/quote-row.tsx';
import { INITIAL_RESULT_COUNT, searchRecords, type ResultCounts, type SearchResults } from './search-records.ts';

const PAGE_RESULT_COUNT = 20;

export function SearchResultList({ search }: { search: string }): ReactElement {
  // The counts belong to one search, so typing collapses the groups again.
  const [expansion, setExpansion] = useState<{ search: string; counts: ResultCounts }>({ search, counts: {} });
  const shownCounts = expansion.search === search ? expansion.counts : {};
  const query = useLiveQuery(searchRecords, { search, shownCounts });

  function renderGroup({ kind, title, rows }: ResultGroup): ReactElement {
    const shownCount = shownCounts[kind] ?? INITIAL_RESULT_COUNT;
    const showMore = (): void =>
      setExpansion({ search, counts: { ...shownCounts, [kind]: shownCount + PAGE_RESULT_COUNT } });
    return (
      <Section key={kind} title={title}>
        <Card>
          {rows.slice(0, shownCount)}
          {rows.length > shownCount && (
            <LinkRow label={`More ${title.toLowerCase()}`} icon={ChevronDown} onPress={showMore} />
          )}
        </Card>
      </Section>
    );
  }

  return (
    <QueryView query={query}>
      {(results) => {
        const groups = groupRows(results).filter(({ rows }) => rows.length > 0);
        return groups.length === 0 ? <NoResultsState search={search} /> : groups.map(renderGroup);
      }}
    </QueryView>
  );
}

interface ResultGroup {
  kind: keyof SearchResults;
  title: string;
  rows: ReactElement[];
}

function groupRows({ clients, leads, jobs, projects, quotes, invoices, expenses }: SearchResults): ResultGroup[] {
  const clientRows = clients.map((summary) => (
    <ClientRow key={summary.client.id} summary={summary} onPress={() => router.push(`/clients/${summary.client.id}`)} />
  ));
  return [
    { kind: 'clients', title: 'Clients', rows: clientRows },
    { kind: 'leads', title: 'Leads', rows: leads.map((lead) => <LeadRow key={lead.id} lead={lead} />) },
    { kind: 'jobs', title: 'Jobs', rows: jobs.map((row) => <JobRow key={row.job.id} {...row} />) },
    { kind: 'projects', title: 'Projects', rows: projects.map((row) => <ProjectRow key={row.project.id} {...row} />) },
    { kind: 'quotes', title: 'Quotes', rows: quotes.map((row) => <QuoteRow key={row.quote.id} {...row} />) },
    { kind: 'invoices', title: 'Invoices', rows: invoices.map((row) => <InvoiceRow key={row.invoice.id} {...row} />) },
    { kind: 'expenses', title: 'Expenses', rows: expenses.map((row) => <ExpenseRow key={row.expense.id} {...row} />) },
  ];
}
