import { router } from 'expo-router';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useSyncStatus } from '../../sync/account-context.ts';
import { getSyncSummary } from '../../sync/sync-summary.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { formatCount } from '../../ui/format-count.ts';
import { Notice } from '../../ui/notice.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { useIsUpdateRequired } from './update-prompt.tsx';

export function OfflineBanner(): ReactElement | null {
  const problem = useConnectionProblem();
  return problem === null ? null : <Banner title={problem} />;
}

/** Returns why the phone is not syncing, in the user's words, or null if it is. */
export function useConnectionProblem(): string | null {
  return useSyncStatus(({ isOnline, errorCode }) => {
    if (errorCode === 'update_required') return 'Update the app to sync';
    if (isOnline === false) return "You're offline";
    return errorCode === null ? null : "Can't sync right now";
  });
}

function Banner({ title }: { title: string }): ReactElement {
  const icon = useIsUpdateRequired() ? CircleArrowUp : CloudOff;
  const query = useLiveQuery(getSyncSummary, null);
  const pendingCount = query.status === 'success' ? query.data.pendingCount : 0;
  const detail = pendingCount > 0 ? `${formatCount(pendingCount, 'change')} will sync` : 'You can keep working';
  return (
    <Touchable onPress={() => router.push('/settings/sync')}>
      <Notice tone="warning" icon={icon} title={title} detail={detail} />
    </Touchable>
  );
}
