import { radii } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from './theme.ts';

/** Marks the top right corner of its parent as having something new. */
export function CornerDot(): ReactElement {
  return <View style={useStyles().dot} />;
}

const useStyles = createStyles((colors) => ({
  dot: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 16,
    height: 16,
    borderWidth: 3,
    borderColor: colors.background,
    borderRadius: radii.round,
    backgroundColor: colors.danger,
  },
}));
