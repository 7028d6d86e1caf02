import { radii } from '@trade-service/theme';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { createStyles } from '../../ui/theme.ts';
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
  const styles = useStyles();
  return useUnreadIds().length > 0 ? <View style={styles.dot} /> : null;
}

export function useUnreadIds(): string[] {
  const query = useLiveQuery(listUnreadIds, null);
  return query.status === 'success' ? query.data : [];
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
