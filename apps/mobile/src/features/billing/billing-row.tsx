import { formatMoney } from '@trade-service/domain';
import { uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { formatCount } from '../../ui/format-count.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { useFocusedQuery } from '../reports/use-focused-query.ts';
import { listPlannedInvoices } from './billing-queries.ts';

/** The way into monthly billing, shown while recurring visits are waiting to be invoiced. */
export function BillingRow(): ReactElement | null {
  const { timezone, gstRegistered } = useBusiness();
  const query = useFocusedQuery(listPlannedInvoices, { lastDate: null, timezone, gstRegistered });
  if (query.status !== 'success' || query.data.length === 0) return null;

  const clientCount = uniqBy(query.data, ({ client }) => client.id).length;
  return (
    <Card>
      <Row
        leading={<IconTile icon={Repeat} tone="success" />}
        title="Monthly billing"
        subtitle={`${formatMoney(sumBy(query.data, ({ totalCents }) => totalCents))} ready for ${formatCount(clientCount, 'client')}`}
        onPress={() => router.push('/billing')}
      />
    </Card>
  );
}
