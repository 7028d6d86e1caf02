import { radii, spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { createStyles } from '../../ui/theme.ts';

/** Floats over the calendar, within reach of the thumb. */
export function TodayButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <View style={useStyles().container}>
      <TextButton label="Today" accessibleName="Go to today" onPress={onPress} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceSelected,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.16)',
  },
}));
