import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../../ui/theme.ts';
import { useSyncNow } from './use-sync-now.ts';

/** Returns the pull-to-refresh control of a list, which syncs. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const syncNow = useSyncNow();
  return (
    <RefreshControl
      refreshing={syncNow.isRunning}
      onRefresh={syncNow.run}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
