import { formatMoney, joinDetails } from '@trade-service/domain';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useServerFeatures } from '../../sync/server-features.ts';
import { formatCount } from '../../ui/format-count.ts';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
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
    <Touchable role="checkbox" aria-checked={isIncluded} onPress={onToggle}>
      <Row
        leading={
          isIncluded ? (
            <Icon glyph={CircleCheck} color="primary" size={26} />
          ) : (
            <Icon glyph={Circle} color="textSecondary" size={26} />
          )
        }
        title={client.name}
        subtitle={`${content.title}\n${details}`}
        lineCount={3}
        trailing={
          <Text variant="bodyStrong" color={isIncluded ? 'text' : 'textSecondary'} isNumeric>
            {formatMoney(totalCents)}
          </Text>
        }
      />
    </Touchable>
  );
}
