import type { Notification } from '@trade-service/domain';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { usePagedQuery } from '../../sync/use-live-query.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { CardList } from '../../ui/lists/card-list.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { useAction } from '../../ui/use-action.ts';
import { usePermission } from '../../ui/use-permission.ts';
import { NotificationListRow } from './notification-list-row.tsx';
import { listNotifications } from './notification-queries.ts';
import { useUnreadIds } from './notifications-row.tsx';
import { openNotification, registerPushToken } from './push.ts';

export function NotificationsScreen(): ReactElement {
  const account = useAccount();
  const query = usePagedQuery(listNotifications, {});
  const unreadIds = useUnreadIds();
  const openRecord = useAction((notification: Notification) => openNotification(account, notification));
  const markAllRead = useAction(() => account.mutate('markNotificationsRead', { notificationIds: unreadIds }));

  return (
    <Screen
      header={
        <BackHeader
          title="Notifications"
          trailing={unreadIds.length > 0 && <TextButton label="Mark read" onPress={markAllRead.run} />}
        />
      }
    >
      <CardList
        query={query}
        getKey={({ id }) => id}
        header={<PushPermissionCard />}
        renderRow={(notification) => (
          <NotificationListRow notification={notification} onPress={() => openRecord.run(notification)} />
        )}
        emptyState={
          <EmptyState
            icon={Bell}
            title="Nothing yet"
            message="New leads, card payments and clients' answers to quotes and bookings show up here."
          />
        }
      />
    </Screen>
  );
}

function PushPermissionCard(): ReactElement | null {
  const { push } = useServices();
  const account = useAccount();
  const { status, requestPermission } = usePermission(push);
  const enablePush = useAction(async () => {
    if (status === 'denied') return Linking.openSettings();
    await requestPermission();
    await registerPushToken(account, push);
  });
  if (status === null || status === 'granted') return null;

  return (
    <Card>
      <Row
        leading={<IconTile icon={BellOff} tone="warning" />}
        title="Alerts are off"
        subtitle="Hear straight away when a client answers."
        lineCount={0}
        trailing={<TextButton label={status === 'denied' ? 'Settings' : 'Turn on'} onPress={enablePush.run} />}
      />
    </Card>
  );
}
