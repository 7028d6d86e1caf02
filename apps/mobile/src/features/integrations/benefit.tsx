import { spacing } from '@trade-service/theme';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { useIsLargeText } from '../../ui/use-is-large-text.ts';

/** One reason to connect an integration. */
export function Benefit({ text }: { text: string }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.benefit, isLargeText && styles.centered]}>
      <Icon glyph={Check} color="primary" />
      <Text variant="secondary" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', gap: spacing.sm },
  centered: { alignItems: 'center' },
  text: { flex: 1 },
});
