import { spacing } from '@trade-service/theme';
import { createContext, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../use-is-large-text.ts';

/** True where every `Button` grows, so that one which wraps fills its line. */
export const GrowButtonsContext = createContext(false);

/** Lays buttons side by side, and wraps them when large text leaves no room. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      <GrowButtonsContext value={useIsLargeText()}>{children}</GrowButtonsContext>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
