import { radii, sizes, spacing } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, type IconGlyph } from '../icon.tsx';
import { Text } from '../text.tsx';
import { createStyles } from '../theme.ts';
import { Touchable } from '../touchable.tsx';
import { useIsLargeText } from '../use-is-large-text.ts';

/** With less of the window's width than this for each tile, a long label does not fit an equal share. */
const MIN_EQUAL_TILE_WIDTH = 76;

export interface Action {
  label: string;
  icon: IconGlyph;
  onPress: () => void;
  subtitle?: string;
  /** In a sheet, a verb at the end of the row, for a `label` that names a destination. */
  trailingLabel?: string;
  isDestructive?: boolean;
}

/** An entry is false when its action does not apply to the record. */
export type ActionList = (Action | false)[];

/** A row of equal tiles for a record's most used actions. */
export function QuickActions({ actions }: { actions: ActionList }): ReactElement | null {
  const styles = useStyles();
  const availableActions = actions.filter((action) => action !== false);
  const isCrowded = useWindowDimensions().width < availableActions.length * MIN_EQUAL_TILE_WIDTH;
  const isLargeText = useIsLargeText();
  if (availableActions.length === 0) return null;
  return (
    <View style={[styles.row, isCrowded && styles.crowdedRow, isLargeText && styles.wrappingRow]}>
      {availableActions.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          onPress={onPress}
          style={[styles.tile, isCrowded && styles.fittedTile, isLargeText && styles.halfWidthTile]}
        >
          <Icon glyph={icon} color="primary" />
          <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  crowdedRow: { gap: spacing.xs },
  wrappingRow: { flexWrap: 'wrap' },
  halfWidthTile: { flexBasis: '40%' },
  fittedTile: { flexBasis: 'auto', minWidth: sizes.touchTarget },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
}));
