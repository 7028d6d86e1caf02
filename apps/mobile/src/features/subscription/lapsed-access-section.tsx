import { spacing } from '@trade-service/theme';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { Text } from '../../ui/text.tsx';

const LAPSED_ACCESS = [
  'See, edit and export everything',
  'Finish visits and record payments',
  'Let clients accept quotes, pay and enquire',
];

export function LapsedAccessSection(): ReactElement {
  return (
    <Section title="Without it, you can still">
      <Card>
        <View style={styles.list}>
          {LAPSED_ACCESS.map((line) => (
            <View key={line} style={styles.line}>
              <Icon glyph={Check} color="primary" />
              <Text variant="secondary" style={styles.text}>
                {line}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.lg },
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
