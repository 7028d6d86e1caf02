import { sizes, spacing, type ColorName } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../text.tsx';
import { Touchable } from '../touchable.tsx';

interface TextButtonProps {
  label: string;
  /** Replaces `label` for a screen reader, when the label alone is vague. */
  accessibleName?: string;
  color?: ColorName;
  onPress: () => void;
}

export function TextButton({
  label,
  accessibleName = label,
  color = 'primary',
  onPress,
}: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={accessibleName} onPress={onPress} style={styles.button}>
      <Text variant="bodyStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
});
