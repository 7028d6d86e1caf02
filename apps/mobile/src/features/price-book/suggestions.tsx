import { getSavedLine, type LineItem, type Pricing, type SavedItem } from '@trade-service/domain';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Icon } from '../../ui/icon.tsx';
import { SearchField } from '../../ui/inputs/search-field.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { useAction } from '../../ui/use-action.ts';
import { listSavedItems } from './price-book-queries.ts';
import { SavedItemRow } from './saved-item-row.tsx';

const SUGGESTION_COUNT = 3;
const MAX_SEARCH_LENGTH = 100;

interface PickerProps {
  /** The document so far. Items that it already has are not suggested again unless searched for. */
  pricing: Pricing;
  /** `item` is a line for one of `savedItem`, priced for the document. */
  onPick: (item: LineItem, savedItem: SavedItem) => void;
}

/** The saved items that match what is being typed as a description. */
export function DescriptionSuggestions({ search, ...props }: PickerProps & { search: string }): ReactElement | null {
  const savedItems = useSuggestions(search, props.pricing).filter(({ description }) => description !== search);
  return search.trim() && savedItems.length > 0 ? <SuggestionCard savedItems={savedItems} {...props} /> : null;
}

/** Adds a saved item to a document in one tap. Hidden while the price book has nothing to offer. */
export function PriceBookSection({ pricing, onPick }: PickerProps): ReactElement | null {
  const [search, setSearch] = useState('');
  const savedItems = useSuggestions(search, pricing);
  const hasUnusedItem = useSuggestions('', pricing).length > 0;
  if (!hasUnusedItem && search === '') return null;

  function pickItem(item: LineItem, savedItem: SavedItem): void {
    onPick(item, savedItem);
    setSearch('');
  }

  return (
    <Section title="Add from your price book">
      <SearchField label="Search saved items" value={search} onChangeText={setSearch} />
      {savedItems.length > 0 && <SuggestionCard savedItems={savedItems} pricing={pricing} onPick={pickItem} />}
      {savedItems.length === 0 && search.trim() !== '' && (
        <Card>
          <Row
            title="No saved item matches"
            subtitle="Try another word, or enter it above."
            titleColor="textSecondary"
          />
        </Card>
      )}
    </Section>
  );
}

function useSuggestions(search: string, { items }: Pricing): SavedItem[] {
  const query = useLiveQuery(listSavedItems, {
    search: search.slice(0, MAX_SEARCH_LENGTH),
    limit: SUGGESTION_COUNT + items.length,
  });
  const hiddenDescriptions = new Set(search.trim() ? [] : items.map(({ description }) => description));
  const savedItems = query.status === 'success' ? query.data : [];
  return savedItems.filter(({ description }) => !hiddenDescriptions.has(description)).slice(0, SUGGESTION_COUNT);
}

function SuggestionCard({ savedItems, pricing, onPick }: PickerProps & { savedItems: SavedItem[] }): ReactElement {
  const { mutate } = useAccount();
  return (
    <Card>
      {savedItems.map((savedItem) => (
        <SuggestionRow
          key={savedItem.id}
          item={getSavedLine(savedItem, pricing)}
          pricing={pricing}
          onPick={async (item) => {
            onPick(item, savedItem);
            await mutate('recordSavedItemUse', { savedItemId: savedItem.id });
          }}
        />
      ))}
    </Card>
  );
}

function SuggestionRow({
  item,
  pricing,
  onPick,
}: {
  item: LineItem;
  pricing: Pricing;
  onPick: (item: LineItem) => Promise<void>;
}): ReactElement {
  const pickSuggestion = useAction(() => onPick(item));
  return (
    <SavedItemRow
      item={item}
      pricing={pricing}
      trailing={<Icon glyph={CirclePlus} color="primary" size={24} />}
      onPress={pickSuggestion.run}
    />
  );
}
