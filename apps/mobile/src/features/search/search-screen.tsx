import { spacing } from '@trade-service/theme';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { SearchField } from '../../ui/inputs/search-field.tsx';
import { goBack } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { SearchResultList } from './search-results.tsx';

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
          <SearchResultList search={search} />
        ) : (
          <EmptyState
            icon={Search}
            title="Find anything"
            message="Try a name, street, phone number, job title, supplier or invoice number."
          />
        )}
      </ScrollBody>
    </Screen>
  );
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
