import { spacing } from '@trade-service/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../text.tsx';
import { useAnnouncement } from '../use-announcement.ts';
import { useIsLargeText } from '../use-is-large-text.ts';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="secondaryStrong">{label}</Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text variant="secondary" color="danger" role="alert" aria-live="polite">
      {message}
    </Text>
  );
}

/** Lays two short fields side by side, or stacks them for large text. */
export function FieldPair({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const isSideBySide = !useIsLargeText();
  return (
    <View style={[styles.pair, isSideBySide && styles.sideBySidePair]}>
      <View style={isSideBySide && styles.firstOfPair}>{first}</View>
      <View style={isSideBySide && styles.secondOfPair}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, marginTop: spacing.xs },
  pair: { gap: spacing.md },
  sideBySidePair: { flexDirection: 'row' },
  firstOfPair: { flex: 2 },
  secondOfPair: { flex: 3 },
});
