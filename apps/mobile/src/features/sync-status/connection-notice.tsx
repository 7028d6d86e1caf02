import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useSyncStatus } from '../../sync/account-context.ts';
import { Notice } from '../../ui/notice.tsx';

/** Replaces `OfflineBanner` on a screen whose main action needs a connection. */
export function ConnectionNotice(): ReactElement | null {
  const isOffline = useSyncStatus(({ isOnline }) => isOnline === false);
  return isOffline ? (
    <Notice tone="warning" icon={CloudOff} title="You're offline" detail="This needs reception" />
  ) : null;
}
