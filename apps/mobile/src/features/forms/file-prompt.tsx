import { radii, spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import type { Action } from '../../ui/buttons/quick-actions.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';

/** The empty area where a signature or photo will go. */
export function FilePrompt({ label, icon, onPress }: Action): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.prompt}>
      <Icon glyph={icon} color="primary" />
      <Text variant="bodyStrong" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 76,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radii.field,
  },
}));
