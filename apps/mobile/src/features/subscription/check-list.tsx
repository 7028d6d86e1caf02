import { spacing } from '@trade-service/theme';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';

export function CheckList({ lines }: { lines: string[] }): ReactElement {
  return (
    <View style={styles.list}>
      {lines.map((line) => (
        <View key={line} style={styles.line}>
          <Icon glyph={Check} color="primary" />
          <Text variant="secondary" style={styles.text}>
            {line}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.lg },
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
