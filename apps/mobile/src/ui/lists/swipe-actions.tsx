import { spacing } from '@trade-service/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { useState } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { Action } from '../buttons/quick-actions.tsx';
import { Icon } from '../icon.tsx';
import { Text } from '../text.tsx';
import { createStyles } from '../theme.ts';
import { Touchable } from '../touchable.tsx';

/** Reveals `actions` when its row is swiped left. The row must also offer them without a swipe. */
export function SwipeActions({ actions, children }: PropsWithChildren<{ actions: Action[] }>): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(progress, _translation, swipeable) => (
        <ActionPanel actions={actions} progress={progress} isOpen={isOpen} onClose={() => swipeable.close()} />
      )}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      childrenContainerStyle={styles.row}
    >
      {children}
    </Swipeable>
  );
}

interface ActionPanelProps {
  actions: Action[];
  progress: SharedValue<number>;
  isOpen: boolean;
  onClose: () => void;
}

function ActionPanel({ actions, progress, isOpen, onClose }: ActionPanelProps): ReactElement {
  const styles = useStyles();
  // A closed panel would show through the antialiased corner of its card.
  const visibility = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));

  return (
    <Animated.View aria-hidden={!isOpen} style={[styles.actions, visibility]}>
      {actions.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          onPress={() => {
            onClose();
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
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  actions: { flexDirection: 'row', backgroundColor: colors.brandSurface },
  action: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs, width: 78 },
}));
