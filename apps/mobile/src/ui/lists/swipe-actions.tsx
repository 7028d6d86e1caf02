import { spacing } from '@trade-service/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Action } from '../buttons/quick-actions.tsx';
import { Icon } from '../icon.tsx';
import { Text } from '../text.tsx';
import { createStyles } from '../theme.ts';
import { Touchable } from '../touchable.tsx';

/** Reveals `actions` when its row is swiped left. The row must also offer them without a swipe. */
export function SwipeActions({ actions, children }: PropsWithChildren<{ actions: Action[] }>): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function renderActions(swipeable: SwipeableMethods): ReactElement {
    return (
      <View aria-hidden={!isOpen} style={styles.actions}>
        {actions.map(({ label, icon, onPress }) => (
          <Touchable
            key={label}
            onPress={() => {
              swipeable.close();
              onPress();
            }}
            style={styles.action}
          >
            <Icon glyph={icon} color="onBrand" />
            <Text variant="caption" color="onBrand" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => renderActions(swipeable)}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      childrenContainerStyle={styles.row}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  actions: { flexDirection: 'row', backgroundColor: colors.brandSurface },
  action: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs, width: 78 },
}));
