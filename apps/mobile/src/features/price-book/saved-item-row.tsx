import { formatMoney, gstCodeLabels, joinDetails, type LineItem, type Pricing } from '@trade-service/domain';
import type { ReactElement, ReactNode } from 'react';
import { Row } from '../../ui/lists/row.tsx';
import { getTaxSuffix } from '../documents/item-fields.tsx';

interface SavedItemRowProps {
  item: LineItem;
  pricing: Omit<Pricing, 'items'>;
  trailing?: ReactNode;
  onPress: () => void;
}

export function SavedItemRow({ item, pricing, ...rowProps }: SavedItemRowProps): ReactElement {
  const hasGst = item.gstCode === 'GST';
  const subtitle = joinDetails(
    formatMoney(item.unitPriceCents) + (hasGst ? getTaxSuffix(pricing) : ''),
    item.kind === 'material' && 'Material',
    pricing.gstRegistered && !hasGst && gstCodeLabels[item.gstCode],
  );
  return <Row title={item.description} subtitle={subtitle} lineCount={2} {...rowProps} />;
}
