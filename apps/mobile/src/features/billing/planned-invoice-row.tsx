import { formatMoney, joinDetails } from '@trade-service/domain';
import type { ReactElement } from 'react';
import { useServerFeatures } from '../../sync/server-features.ts';
import { formatCount } from '../../ui/format-count.ts';
import { CheckboxRow } from '../../ui/lists/checkbox-row.tsx';
import { Text } from '../../ui/text.tsx';
import { describeMissingDestination } from '../documents/describe-missing-destination.ts';
import type { PlannedInvoice } from './billing-queries.ts';

const channelLabels = { email: 'By email', sms: 'By text' };

interface PlannedInvoiceRowProps {
  invoice: PlannedInvoice;
  isIncluded: boolean;
  onToggle: () => void;
}

export function PlannedInvoiceRow({
  invoice: { client, content, visitIds, extraItemIds, destination, totalCents },
  isIncluded,
  onToggle,
}: PlannedInvoiceRowProps): ReactElement {
  const features = useServerFeatures();
  const details = joinDetails(
    visitIds.length > 0 && formatCount(visitIds.length, 'visit'),
    extraItemIds.length > 0 && formatCount(extraItemIds.length, 'extra'),
    destination ? channelLabels[destination.channel] : describeMissingDestination(features),
  );
  return (
    <CheckboxRow
      isChecked={isIncluded}
      onToggle={onToggle}
      title={client.name}
      subtitle={`${content.title}\n${details}`}
      lineCount={3}
      trailing={
        <Text variant="bodyStrong" color={isIncluded ? 'text' : 'textSecondary'} isNumeric>
          {formatMoney(totalCents)}
        </Text>
      }
    />
  );
}
