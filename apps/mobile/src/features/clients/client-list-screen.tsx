import { spacing } from '@trade-service/theme';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery, usePagedQuery } from '../../sync/use-live-query.ts';
import { Chips } from '../../ui/inputs/chips.tsx';
import { SearchField } from '../../ui/inputs/search-field.tsx';
import { CardList } from '../../ui/lists/card-list.tsx';
import { EmptyState, NoResultsState } from '../../ui/states/empty-state.tsx';
import { ImportButton } from '../client-import/import-button.tsx';
import { TabScreen } from '../shell/tab-screen.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { useSyncRefreshControl } from '../sync-status/sync-refresh-control.tsx';
import { hasArchivedClients, listClients } from './client-queries.ts';
import { ClientRow } from './client-row.tsx';

const archiveOptions = [
  { value: false, label: 'Active' },
  { value: true, label: 'Archived' },
];

export function ClientListScreen(): ReactElement {
  const { openNewClient } = useCreateRecord();
  const [search, setSearch] = useState('');
  const [isArchiveSelected, setIsArchiveSelected] = useState(false);
  const archiveQuery = useLiveQuery(hasArchivedClients, null);
  const hasArchive = archiveQuery.status === 'success' && archiveQuery.data;
  const isSearching = search.trim() !== '';
  const query = usePagedQuery(listClients, {
    search,
    isArchived: isSearching ? null : hasArchive && isArchiveSelected,
  });

  const emptyState = (
    <EmptyState
      icon={Users}
      title="No clients yet"
      message="Add or import a client once, and their details fill in every quote, job and invoice."
      action={{ label: 'Add a client', icon: Plus, onPress: () => openNewClient() }}
    />
  );

  const toolbar = (
    <View style={styles.toolbar}>
      <View style={styles.search}>
        <SearchField label="Search clients" value={search} onChangeText={setSearch} />
      </View>
      <ImportButton />
    </View>
  );

  return (
    <TabScreen title="Clients" toolbar={toolbar}>
      <CardList
        query={query}
        getKey={({ client }) => client.id}
        renderRow={(summary) => (
          <ClientRow summary={summary} onPress={() => router.push(`/clients/${summary.client.id}`)} />
        )}
        header={
          hasArchive && !isSearching ? (
            <Chips label="Show" options={archiveOptions} value={isArchiveSelected} onChange={setIsArchiveSelected} />
          ) : undefined
        }
        emptyState={isSearching ? <NoResultsState search={search} /> : emptyState}
        refreshControl={useSyncRefreshControl()}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  search: { flex: 1 },
});
