import { formatMoney } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';

/** The right side of a row. `hasChevron` marks a figure that opens the records behind it. */
export function Amount({ amountCents, hasChevron }: { amountCents: number; hasChevron?: boolean }): ReactElement {
  return (
    <View style={styles.amount}>
      <Text variant="bodyStrong" isNumeric>
        {formatMoney(amountCents)}
      </Text>
      {hasChevron && <Icon glyph={ChevronRight} color="textSecondary" size={18} />}
    </View>
  );
}

const styles = StyleSheet.create({ amount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs } });
