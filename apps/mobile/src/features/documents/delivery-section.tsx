import { errorWording, formatDayAndTime, formatPhone, type Delivery } from '@trade-service/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { Badge, type BadgeProps } from '../../ui/badge.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { Notice } from '../../ui/notice.tsx';

const channelIcons = { email: Mail, sms: MessageSquare, share: Share };

const statusBadges: Record<Delivery['status'], BadgeProps> = {
  sending: { label: 'Sending', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'info' },
  failed: { label: 'Not sent', tone: 'danger' },
};

/** Returns the badge that replaces Sent on a document whose every delivery failed, and otherwise null. */
export function findUndeliveredBadge(documentStatus: string, deliveries: Delivery[]): BadgeProps | null {
  const isUndelivered = deliveries.length > 0 && deliveries.every(({ status }) => status === 'failed');
  return isUndelivered && documentStatus === 'sent' ? statusBadges.failed : null;
}

// Both components take the deliveries newest first.

export function FailedDeliveryNotice({ deliveries }: { deliveries: Delivery[] }): ReactElement | null {
  const failureCode = deliveries[0]?.failureCode;
  return failureCode ? (
    <Notice tone="danger" icon={CircleAlert} title="Not sent" detail={errorWording[failureCode]} />
  ) : null;
}

export function DeliverySection({ deliveries }: { deliveries: Delivery[] }): ReactElement | null {
  const { timezone } = useBusiness();
  if (deliveries.length === 0) return null;
  return (
    <Section title="Messages">
      <Card>
        {deliveries.map((delivery) => (
          <Row
            key={delivery.id}
            leading={<IconTile icon={channelIcons[delivery.channel]} />}
            title={describeRecipient(delivery)}
            subtitle={formatDayAndTime(delivery.createdAt, timezone)}
            trailing={delivery.channel === 'share' ? null : <Badge {...statusBadges[delivery.status]} />}
          />
        ))}
      </Card>
    </Section>
  );
}

function describeRecipient({ channel, recipient }: Delivery): string {
  if (channel === 'share') return 'Shared as a PDF';
  return channel === 'sms' ? formatPhone(recipient) : recipient;
}
