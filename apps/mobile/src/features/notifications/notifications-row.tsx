import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { CornerDot } from '../../ui/corner-dot.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { listUnreadIds } from './notification-queries.ts';

export function NotificationsRow(): ReactElement {
  const unreadCount = useUnreadIds().length;
  return (
    <Row
      leading={<IconTile icon={Bell} tone={unreadCount > 0 ? 'warning' : 'neutral'} />}
      title="Notifications"
      subtitle={unreadCount > 0 ? `${unreadCount} new` : 'Nothing new'}
      onPress={() => router.push('/notifications')}
    />
  );
}

/** Marks the corner of its parent while there are unread notifications. */
export function UnreadDot(): ReactElement | null {
  return useUnreadIds().length > 0 ? <CornerDot /> : null;
}

export function useUnreadIds(): string[] {
  const query = useLiveQuery(listUnreadIds, null);
  return query.status === 'success' ? query.data : [];
}
