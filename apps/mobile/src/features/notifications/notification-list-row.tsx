import { joinDetails, type Notification } from '@trade-service/domain';
import { spacing, type Tone } from '@trade-service/theme';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileX from 'lucide-react-native/icons/file-x';
import Inbox from 'lucide-react-native/icons/inbox';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import { CornerDot } from '../../ui/corner-dot.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import type { IconGlyph } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { formatReceivedTime } from './format-received-time.ts';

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

interface NotificationListRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationListRow({ notification, onPress }: NotificationListRowProps): ReactElement {
  const { kind, title, body, isRead, createdAt } = notification;
  const receivedTime = formatReceivedTime(createdAt, useToday(), useBusiness().timezone);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View>
        <IconTile {...kindTiles[kind]} />
        {!isRead && <CornerDot />}
      </View>
      <View style={styles.texts}>
        <Text variant={isRead ? 'body' : 'bodyStrong'}>{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {body}
        </Text>
        <Text variant="caption" color={isRead ? 'textSecondary' : 'primary'} style={styles.time}>
          {joinDetails(!isRead && 'New', receivedTime)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  time: { marginTop: spacing.xs },
});
