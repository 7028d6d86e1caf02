import { describeLine, type LineItem } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { Row } from '../../ui/lists/row.tsx';

interface PickedItemRowProps {
  item: LineItem;
  gstRegistered: boolean;
  onChangeQuantity: (difference: number) => void;
}

export function PickedItemRow({ item, gstRegistered, onChangeQuantity }: PickedItemRowProps): ReactElement {
  return (
    <Row
      title={item.description}
      subtitle={describeLine(item, gstRegistered)}
      lineCount={2}
      trailing={
        <View style={styles.buttons}>
          <IconButton label={`One less ${item.description}`} icon={CircleMinus} onPress={() => onChangeQuantity(-1)} />
          <IconButton label={`One more ${item.description}`} icon={CirclePlus} onPress={() => onChangeQuantity(1)} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginVertical: -spacing.sm, marginRight: -spacing.md },
});
