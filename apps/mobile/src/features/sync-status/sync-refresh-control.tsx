import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAccount } from '../../sync/account-context.ts';
import { useColors } from '../../ui/theme.ts';
import { useAction } from '../../ui/use-action.ts';

/** Returns the pull-to-refresh control of a list, which syncs. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const { sync } = useAccount();
  const refreshData = useAction(() => sync.flush());
  return (
    <RefreshControl refreshing={refreshData.isRunning} onRefresh={refreshData.run} tintColor={colors.textSecondary} />
  );
}
