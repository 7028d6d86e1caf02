import { spacing } from '@trade-service/theme';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePagedQuery } from '../../sync/use-live-query.ts';
import { FormModal } from '../../ui/forms/form-screen.tsx';
import { SearchField } from '../../ui/inputs/search-field.tsx';
import { EditorHeader } from '../../ui/layout/headers.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { CardList } from '../../ui/lists/card-list.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { LinkRow } from '../../ui/lists/row.tsx';
import { EmptyState, NoResultsState } from '../../ui/states/empty-state.tsx';
import { SheetGate } from '../subscription/subscription-gates.tsx';
import { listClients } from './client-queries.ts';
import { ClientRow } from './client-row.tsx';
import { NewClientFields, useNewClient, type ClientSelection } from './new-client-form.tsx';
import { getSearchPrefill } from './search-prefill.ts';

export const CLIENT_PICKER_TITLE = 'Who is it for?';

interface ClientPickerProps {
  onSelect: (selection: ClientSelection) => void;
  onCancel?: () => void;
}

/** A screen that picks a client and their first location, or adds a client on the spot. */
export function ClientPicker({ onSelect, onCancel }: ClientPickerProps): ReactElement {
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const isSearching = search.trim() !== '';
  const query = usePagedQuery(listClients, { search, isArchived: isSearching ? null : false });

  return (
    <Screen header={<EditorHeader title={CLIENT_PICKER_TITLE} onClose={onCancel} />}>
      <View style={styles.toolbar}>
        <SearchField label="Name, phone or address" value={search} onChangeText={setSearch} />
        <Card>
          <LinkRow label="New client" icon={UserPlus} onPress={() => setIsAdding(true)} />
        </Card>
      </View>
      <CardList
        query={query}
        getKey={({ client }) => client.id}
        renderRow={(summary) => (
          <ClientRow
            summary={summary}
            onPress={() => onSelect({ clientId: summary.client.id, locationId: summary.location?.id ?? null })}
          />
        )}
        emptyState={
          isSearching ? (
            <NoResultsState search={search} />
          ) : (
            <EmptyState icon={Users} title="No clients yet" message="Tap New client to add your first." />
          )
        }
      />
      {isAdding && (
        <SheetGate onClose={() => setIsAdding(false)}>
          <NewClientModal search={search} onSelect={onSelect} onClose={() => setIsAdding(false)} />
        </SheetGate>
      )}
    </Screen>
  );
}

interface NewClientModalProps extends Pick<ClientPickerProps, 'onSelect'> {
  search: string;
  onClose: () => void;
}

function NewClientModal({ search, onSelect, onClose }: NewClientModalProps): ReactElement {
  const { clientId, form, saveClient } = useNewClient(getSearchPrefill(search));
  return (
    <FormModal
      title="New client"
      submitLabel="Save client"
      form={form}
      onSubmit={async (values) => onSelect(await saveClient(values))}
      onClose={onClose}
    >
      <NewClientFields
        clientId={clientId}
        form={form}
        onSelectExisting={(selection) => {
          onSelect(selection);
          onClose();
        }}
      />
    </FormModal>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
