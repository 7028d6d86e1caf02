import { sizes, spacing } from '@trade-service/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../text.tsx';

interface SectionProps {
  title: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function Section({ title, trailing, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget, paddingLeft: spacing.xs },
  title: { flex: 1, marginVertical: spacing.sm },
  content: { gap: spacing.md },
});
