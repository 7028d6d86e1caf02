import { formatMoney } from '@trade-service/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '../../ui/badge.tsx';
import { Text } from '../../ui/text.tsx';

/** The right side of a quote's or invoice's row. */
export function AmountBadge({ amountCents, badge }: { amountCents: number; badge: BadgeProps }): ReactElement {
  return (
    <View style={styles.column}>
      <Text variant="bodyStrong" isNumeric>
        {formatMoney(amountCents)}
      </Text>
      <Badge {...badge} />
    </View>
  );
}

const styles = StyleSheet.create({ column: { alignItems: 'flex-end', gap: 2 } });
