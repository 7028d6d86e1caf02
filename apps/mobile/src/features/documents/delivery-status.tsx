import { errorWording, type Delivery } from '@trade-service/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import type { BadgeProps } from '../../ui/badge.tsx';
import { Notice } from '../../ui/notice.tsx';
import { getDeliveryLabel } from './delivery-wording.ts';

// Both take a document's deliveries newest first.

/** Returns the badge that replaces Sent on a document whose every delivery failed, and otherwise null. */
export function findUndeliveredBadge(documentStatus: string, deliveries: Delivery[]): BadgeProps | null {
  const [latest] = deliveries;
  const isUndelivered = latest && deliveries.every(({ status }) => status === 'failed');
  return isUndelivered && documentStatus === 'sent' ? { label: getDeliveryLabel(latest), tone: 'danger' } : null;
}

export function FailedDeliveryNotice({ deliveries: [latest] }: { deliveries: Delivery[] }): ReactElement | null {
  if (!latest?.failureCode) return null;
  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      title={getDeliveryLabel(latest)}
      detail={errorWording[latest.failureCode]}
    />
  );
}
