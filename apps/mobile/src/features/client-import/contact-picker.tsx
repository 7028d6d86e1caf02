import { spacing } from '@trade-service/theme';
import BookUser from 'lucide-react-native/icons/book-user';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../sync/account-context.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { SearchField } from '../../ui/inputs/search-field.tsx';
import { EditorHeader } from '../../ui/layout/headers.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { CardList } from '../../ui/lists/card-list.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { EmptyState, NoResultsState } from '../../ui/states/empty-state.tsx';
import { filterCandidates, type ContactCandidate } from './contact-candidates.ts';
import { ContactRow } from './contact-row.tsx';
import { ImportFooter } from './import-footer.tsx';
import { useClientImport } from './use-client-import.ts';

/** Small enough that neither the phone's database nor the business's lock on the server is held for long. */
const BATCH_SIZE = 100;

interface ContactPickerProps {
  candidates: ContactCandidate[];
  /** Null if the app can read every contact. */
  onExtendAccess: (() => void) | null;
}

export function ContactPicker({ candidates, onExtendAccess }: ContactPickerProps): ReactElement {
  const { mutate } = useAccount();
  const [search, setSearch] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const clientImport = useClientImport({
    batchSize: BATCH_SIZE,
    saveBatch: (clients) => mutate('importClients', { clients }),
  });

  const visibleCandidates = filterCandidates(candidates, search);
  const selectedClients = candidates.map(({ client }) => client).filter(({ clientId }) => selectedIds.has(clientId));
  const newIds = visibleCandidates
    .filter(({ isExistingClient, similarClient }) => !isExistingClient && !similarClient)
    .map(({ client }) => client.clientId);

  function toggleClient(clientId: string): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(clientId)) nextIds.add(clientId);
    setSelectedIds(nextIds);
  }

  const selectAllButton = newIds.some((id) => !selectedIds.has(id)) ? (
    <TextButton label="Select all" onPress={() => setSelectedIds(new Set([...selectedIds, ...newIds]))} />
  ) : (
    selectedIds.size > 0 && <TextButton label="Deselect" onPress={() => setSelectedIds(new Set())} />
  );
  const footer = selectedClients.length > 0 && (
    <ImportFooter
      clientImport={clientImport}
      clientCount={selectedClients.length}
      onPress={() => clientImport.run(selectedClients)}
    />
  );

  return (
    <Screen header={<EditorHeader title="Contacts" trailing={selectAllButton} />} footer={footer}>
      <View style={styles.toolbar}>
        <SearchField label="Name, phone or email" value={search} onChangeText={setSearch} />
      </View>
      <CardList
        query={{ status: 'success', data: visibleCandidates }}
        getKey={({ client }) => client.clientId}
        renderRow={(candidate) => (
          <ContactRow
            candidate={candidate}
            isSelected={selectedIds.has(candidate.client.clientId)}
            onToggle={() => toggleClient(candidate.client.clientId)}
          />
        )}
        header={onExtendAccess ? <LimitedAccessCard onExtendAccess={onExtendAccess} /> : undefined}
        emptyState={
          search.trim() ? (
            <NoResultsState search={search} />
          ) : (
            <EmptyState icon={BookUser} title="No contacts" message="People you save on this phone will show here." />
          )
        }
      />
    </Screen>
  );
}

function LimitedAccessCard({ onExtendAccess }: { onExtendAccess: () => void }): ReactElement {
  return (
    <Card>
      <Row
        title="Share more contacts"
        titleColor="primary"
        subtitle="Only the ones you've shared show here."
        lineCount={0}
        onPress={onExtendAccess}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
