import { radii, spacing } from '@trade-service/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../buttons/button.tsx';
import type { Action } from '../buttons/quick-actions.tsx';
import { Icon, type IconGlyph } from '../icon.tsx';
import { Text } from '../text.tsx';
import { createStyles } from '../theme.ts';

// On a shorter phone the full-size illustration would push the action below the tab bar.
const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View style={[styles.halo, isCompact && styles.compactHalo]}>
        <View style={[styles.disc, isCompact && styles.compactDisc]}>
          <Icon glyph={icon} color="onAccent" size={isCompact ? 28 : 36} />
        </View>
      </View>
      <Text variant="title" role="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button label={action.label} icon={action.icon} onPress={action.onPress} />}
    </View>
  );
}

export function ErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      icon={CircleAlert}
      title="This didn't load"
      message="Nothing has been lost. Please try again."
      action={{ label: 'Try again', icon: RotateCw, onPress: onRetry }}
    />
  );
}

export function NoResultsState({ search }: { search: string }): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      title="No matches"
      message={`Nothing matches “${search.trim()}”. Check the spelling, or try fewer words.`}
    />
  );
}

const useStyles = createStyles((colors) => ({
  container: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  halo: { marginBottom: spacing.md, padding: 20, borderRadius: radii.round, backgroundColor: colors.warningSurface },
  disc: { padding: 24, borderRadius: radii.round, backgroundColor: colors.accent },
  compactContainer: { paddingVertical: spacing.lg },
  compactHalo: { marginBottom: spacing.xs, padding: spacing.md },
  compactDisc: { padding: spacing.lg },
  message: { maxWidth: 300, marginBottom: spacing.md },
}));
