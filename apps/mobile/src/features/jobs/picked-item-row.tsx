import { describeLine, type LineItem } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/lists/row.tsx';
import { QuantityButtons } from '../documents/quantity-buttons.tsx';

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
          <QuantityButtons description={item.description} onChange={onChangeQuantity} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { marginVertical: -spacing.sm, marginRight: -spacing.md },
});
