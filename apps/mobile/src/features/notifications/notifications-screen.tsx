import { formatDayAndTime, joinDetails, type Notification } from '@trade-service/domain';
import type { Tone } from '@trade-service/theme';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileX from 'lucide-react-native/icons/file-x';
import Inbox from 'lucide-react-native/icons/inbox';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { usePagedQuery } from '../../sync/use-live-query.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { CornerDot } from '../../ui/corner-dot.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import type { IconGlyph } from '../../ui/icon.tsx';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { CardList } from '../../ui/lists/card-list.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { preventTimeWrap } from '../../ui/prevent-time-wrap.ts';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { useAction } from '../../ui/use-action.ts';
import { usePermission } from '../../ui/use-permission.ts';
import { listNotifications } from './notification-queries.ts';
import { useUnreadIds } from './notifications-row.tsx';
import { openNotification, registerPushToken } from './push.ts';

const kindTiles: Record<Notification['kind'], { icon: IconGlyph; tone: Tone }> = {
  new_lead: { icon: Inbox, tone: 'info' },
  quote_accepted: { icon: FileCheck, tone: 'success' },
  quote_declined: { icon: FileX, tone: 'danger' },
  booking_accepted: { icon: CalendarCheck, tone: 'info' },
  reschedule_requested: { icon: CalendarClock, tone: 'warning' },
  card_payment: { icon: CreditCard, tone: 'success' },
  payment_link_missing: { icon: CreditCard, tone: 'warning' },
  message_not_delivered: { icon: MailX, tone: 'danger' },
};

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
          trailing={unreadIds.length > 0 && <TextButton label="Read all" onPress={markAllRead.run} />}
        />
      }
    >
      <CardList
        query={query}
        getKey={({ id }) => id}
        header={<PushPermissionCard />}
        renderRow={(notification) => (
          <NotificationRow notification={notification} onPress={() => openRecord.run(notification)} />
        )}
        emptyState={
          <EmptyState
            icon={Bell}
            title="Nothing yet"
            message="When a client answers a quote or a booking, you'll see it here."
          />
        }
      />
    </Screen>
  );
}

function NotificationRow({ notification, onPress }: { notification: Notification; onPress: () => void }): ReactElement {
  const { timezone } = useBusiness();
  const { kind, title, body, isRead, createdAt } = notification;
  const status = joinDetails(!isRead && 'New', formatDayAndTime(createdAt, timezone));
  return (
    <Row
      leading={
        <View>
          <IconTile {...kindTiles[kind]} />
          {!isRead && <CornerDot />}
        </View>
      }
      title={title}
      subtitle={preventTimeWrap(`${body}\n${status}`)}
      lineCount={0}
      trailing={null}
      onPress={onPress}
    />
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
