import { formatMoney } from '@trade-service/domain';
import { sizes, spacing } from '@trade-service/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { Amount } from './amount.tsx';

interface FigureRowProps {
  label: string;
  /** Replaces `label` for a screen reader. */
  accessibleName?: string;
  amountCents: number;
  leading?: ReactNode;
  isTotal?: boolean;
  onPress: () => void;
  /** Shown below the label and the amount. */
  children?: ReactNode;
}

/** A figure that opens the records behind it. The amount wraps below the label when they do not both fit. */
export function FigureRow({ label, accessibleName = label, amountCents, ...props }: FigureRowProps): ReactElement {
  return (
    <Touchable aria-label={`${accessibleName}: ${formatMoney(amountCents)}`} onPress={props.onPress} style={styles.row}>
      <View style={styles.line}>
        <View style={styles.label}>
          {props.leading}
          <Text variant={props.isTotal ? 'bodyStrong' : 'body'} style={styles.labelText}>
            {label}
          </Text>
        </View>
        <Amount amountCents={amountCents} hasChevron />
      </View>
      {props.children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  label: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labelText: { flexShrink: 1 },
});
