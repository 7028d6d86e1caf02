import { formatMoney } from '@trade-service/domain';
import type { Tone } from '@trade-service/theme';
import { uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { useFocusedQuery } from '../../sync/use-focused-query.ts';
import { formatCount } from '../../ui/format-count.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { listPlannedInvoices, listUnpricedJobs } from './billing-queries.ts';

/** The way into monthly billing, shown while recurring visits are waiting to be invoiced. */
export function BillingRow(): ReactElement | null {
  const { timezone, gstRegistered } = useBusiness();
  const query = useFocusedQuery(listPlannedInvoices, { lastDate: null, timezone, gstRegistered });
  if (query.status !== 'success') return null;
  if (query.data.length === 0) return <UnpricedRow />;

  const totalText = formatMoney(sumBy(query.data, ({ totalCents }) => totalCents));
  const clientCount = uniqBy(query.data, ({ client }) => client.id).length;
  return <BillingCard tone="success" subtitle={`${totalText} ready for ${formatCount(clientCount, 'client')}`} />;
}

function UnpricedRow(): ReactElement | null {
  const query = useFocusedQuery(listUnpricedJobs, { timezone: useBusiness().timezone });
  if (query.status !== 'success' || query.data.length === 0) return null;
  return <BillingCard tone="warning" subtitle={`Add a price to ${formatCount(query.data.length, 'job')}`} />;
}

function BillingCard({ tone, subtitle }: { tone: Tone; subtitle: string }): ReactElement {
  return (
    <Card>
      <Row
        leading={<IconTile icon={Repeat} tone={tone} />}
        title="Monthly billing"
        subtitle={subtitle}
        lineCount={2}
        onPress={() => router.push('/billing')}
      />
    </Card>
  );
}
