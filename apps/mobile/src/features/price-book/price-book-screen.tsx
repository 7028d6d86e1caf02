import { getSavedLine, type SavedItem } from '@trade-service/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { usePagedQuery } from '../../sync/use-live-query.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { SearchField } from '../../ui/inputs/search-field.tsx';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { CardList } from '../../ui/lists/card-list.tsx';
import { EmptyState, NoResultsState } from '../../ui/states/empty-state.tsx';
import { listSavedItems } from './price-book-queries.ts';
import { SavedItemModal } from './saved-item-modal.tsx';
import { SavedItemRow } from './saved-item-row.tsx';

export function PriceBookScreen(): ReactElement {
  const { gstRegistered } = useBusiness();
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<{ savedItem: SavedItem | null } | null>(null);
  const query = usePagedQuery(listSavedItems, { search });

  function renderRow(savedItem: SavedItem): ReactElement {
    const pricing = { taxMode: savedItem.taxMode, gstRegistered };
    return (
      <SavedItemRow
        item={getSavedLine(savedItem, pricing)}
        pricing={pricing}
        onPress={() => setEditing({ savedItem })}
      />
    );
  }

  return (
    <Screen
      header={<BackHeader title="Price book" />}
      footer={<Button label="New saved item" icon={Plus} onPress={() => setEditing({ savedItem: null })} />}
    >
      <CardList
        query={query}
        getKey={({ id }) => id}
        renderRow={renderRow}
        header={<SearchField label="Search saved items" value={search} onChangeText={setSearch} />}
        emptyState={
          search.trim() ? (
            <NoResultsState search={search} />
          ) : (
            <EmptyState
              icon={BookOpen}
              title="No saved items yet"
              message="Save the things you charge for most, and add them to a quote or invoice in one tap."
            />
          )
        }
      />
      {editing && <SavedItemModal savedItem={editing.savedItem} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
