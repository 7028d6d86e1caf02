import { sizes } from '@trade-service/theme';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';

interface ReorderCardProps<Item> {
  items: Item[];
  getTitle: (item: Item) => string;
  onChange: (items: Item[]) => void;
}

/** A list's items, each with buttons that move it one position. */
export function ReorderCard<Item>({ items, getTitle, onChange }: ReorderCardProps<Item>): ReactElement {
  function renderMoveButton(item: Item, index: number, direction: 'up' | 'down'): ReactElement {
    const targetIndex = direction === 'up' ? index - 1 : index + 1;
    if (targetIndex < 0 || targetIndex >= items.length) return <View style={styles.spacer} />;
    return (
      <IconButton
        label={`Move ${getTitle(item)} ${direction}`}
        icon={direction === 'up' ? ArrowUp : ArrowDown}
        onPress={() => onChange(items.toSpliced(index, 1).toSpliced(targetIndex, 0, item))}
      />
    );
  }

  return (
    <Card>
      {items.map((item, index) => (
        <Row
          key={index}
          title={getTitle(item)}
          lineCount={2}
          trailing={
            <View style={styles.buttons}>
              {renderMoveButton(item, index, 'up')}
              {renderMoveButton(item, index, 'down')}
            </View>
          }
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginVertical: -8, marginRight: -8 },
  spacer: { width: sizes.touchTarget },
});
