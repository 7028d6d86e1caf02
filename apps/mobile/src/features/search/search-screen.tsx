import { spacing } from '@trade-service/theme';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { SearchField } from '../../ui/inputs/search-field.tsx';
import { goBack } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { EmptyState, NoResultsState } from '../../ui/states/empty-state.tsx';
import { QueryView } from '../../ui/states/query-view.tsx';
import { ClientRow } from '../clients/client-row.tsx';
import { InvoiceRow } from '../invoices/invoice-row.tsx';
import { JobRow } from '../jobs/job-row.tsx';
import { QuoteRow } from '../quotes/quote-row.tsx';
import { searchRecords, type SearchResults } from './search-records.ts';

export function SearchScreen(): ReactElement {
  const [search, setSearch] = useState('');
  const header = (
    <View style={styles.header}>
      <View style={styles.field}>
        <SearchField label="Search everything" value={search} onChangeText={setSearch} autoFocus />
      </View>
      <TextButton label="Cancel" onPress={goBack} />
    </View>
  );
  return (
    <Screen header={header}>
      <ScrollBody>
        {search.trim() ? (
          <Results search={search} />
        ) : (
          <EmptyState
            icon={Search}
            title="Find anything"
            message="Try a name, street, phone number, job title or invoice number."
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

function Results({ search }: { search: string }): ReactElement {
  const query = useLiveQuery(searchRecords, { search });
  return (
    <QueryView query={query}>
      {(results) => {
        const groups = groupRows(results).filter(({ rows }) => rows.length > 0);
        if (groups.length === 0) return <NoResultsState search={search} />;
        return groups.map(({ title, rows }) => (
          <Section key={title} title={title}>
            <Card>{rows}</Card>
          </Section>
        ));
      }}
    </QueryView>
  );
}

function groupRows({ clients, jobs, quotes, invoices }: SearchResults): { title: string; rows: ReactElement[] }[] {
  return [
    {
      title: 'Clients',
      rows: clients.map((summary) => (
        <ClientRow
          key={summary.client.id}
          summary={summary}
          onPress={() => router.push(`/clients/${summary.client.id}`)}
        />
      )),
    },
    { title: 'Jobs', rows: jobs.map((summary) => <JobRow key={summary.job.id} {...summary} />) },
    { title: 'Quotes', rows: quotes.map((summary) => <QuoteRow key={summary.quote.id} {...summary} />) },
    { title: 'Invoices', rows: invoices.map((summary) => <InvoiceRow key={summary.invoice.id} {...summary} />) },
  ];
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  field: { flex: 1 },
});
