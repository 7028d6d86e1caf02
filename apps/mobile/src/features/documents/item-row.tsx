import { calculateLineAmount, describeLine, formatMoney, type LineItem } from '@trade-service/domain';
import type { ReactElement } from 'react';
import { Row } from '../../ui/lists/row.tsx';
import { Text } from '../../ui/text.tsx';

interface ItemRowProps {
  item: LineItem;
  gstRegistered: boolean;
  /** A second line of the subtitle. */
  note?: string;
  onPress?: () => void;
}

export function ItemRow({ item, gstRegistered, note, onPress }: ItemRowProps): ReactElement {
  return (
    <Row
      title={item.description}
      subtitle={describeLine(item, gstRegistered) + (note ? `\n${note}` : '')}
      lineCount={onPress ? 3 : 0}
      trailing={
        <Text variant="bodyStrong" isNumeric>
          {formatMoney(calculateLineAmount(item))}
        </Text>
      }
      onPress={onPress}
    />
  );
}
