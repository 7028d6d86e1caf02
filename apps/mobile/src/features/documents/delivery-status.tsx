import { errorWording, type Delivery } from '@trade-service/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import type { BadgeProps } from '../../ui/badge.tsx';
import { Notice } from '../../ui/notice.tsx';
import { getDeliveryLabel } from './delivery-wording.ts';

export const undeliveredBadge: BadgeProps = { label: 'Not sent', tone: 'danger' };

// Both functions take a document's deliveries newest first.

/** Returns the badge that replaces Sent on a document that has deliveries but no successful one, and otherwise null. */
export function findUndeliveredBadge(documentStatus: string, deliveries: Delivery[]): BadgeProps | null {
  const [latest] = deliveries;
  if (!latest || documentStatus !== 'sent' || deliveries.some(({ status }) => status === 'sent')) return null;
  return { label: getDeliveryLabel(latest), tone: latest.status === 'failed' ? 'danger' : 'neutral' };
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
