import { addDays, formatDate, formatMoney } from '@trade-service/domain';
import { xor } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import { useServerFeatures } from '../../sync/server-features.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { formatCount } from '../../ui/format-count.ts';
import { Chips } from '../../ui/inputs/chips.tsx';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { CardList } from '../../ui/lists/card-list.tsx';
import { Notice } from '../../ui/notice.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { Text } from '../../ui/text.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { useConnectionProblem } from '../sync-status/offline-banner.tsx';
import { listPlannedInvoices, type PlannedInvoice } from './billing-queries.ts';
import { BillingRunView } from './billing-run-view.tsx';
import { BillingWarnings } from './billing-warnings.tsx';
import { PlannedInvoiceRow } from './planned-invoice-row.tsx';
import { useBillingRun } from './use-billing-run.ts';

export function BillingScreen(): ReactElement {
  const { timezone, gstRegistered } = useBusiness();
  const lastMonthEnd = addDays(`${useToday().slice(0, 7)}-01`, -1);
  const { period } = useLocalSearchParams<{ period?: string }>();
  const [lastDate, setLastDate] = useState(period === 'lastMonth' ? lastMonthEnd : null);
  const [excludedKeys, setExcludedKeys] = useState<string[]>([]);
  const { run, startRun, retryFailures } = useBillingRun();
  const connectionProblem = useConnectionProblem();
  const { openNewJob } = useCreateRecord();
  const options = { lastDate, timezone, gstRegistered, features: useServerFeatures() };
  // Each invoice of a run changes the visits, so planning again would take time quadratic in the client count.
  const query = useLiveQuery(listPlannedInvoices, options, { isSuspended: Boolean(run) });
  if (run) {
    return <BillingRunView {...run} isRetrying={retryFailures.isRunning} onRetry={() => retryFailures.run(run)} />;
  }

  const invoices = query.status === 'success' ? query.data.filter(({ key }) => !excludedKeys.includes(key)) : [];
  const periodOptions = [
    { value: null, label: 'All so far' },
    { value: lastMonthEnd, label: `To the end of ${formatDate(lastMonthEnd, 'month')}` },
  ];
  return (
    <Screen
      header={<BackHeader title="Monthly billing" />}
      footer={
        invoices.length > 0 && (
          <SendFooter invoices={invoices} isBusy={startRun.isRunning} onSend={() => startRun.run(invoices)} />
        )
      }
    >
      <CardList
        query={query}
        getKey={({ key }) => key}
        header={
          <>
            {connectionProblem !== null && (
              <Notice tone="warning" icon={CloudOff} title={connectionProblem} detail="Sending needs reception" />
            )}
            <BillingWarnings />
            <Chips label="Visits to bill" options={periodOptions} value={lastDate} onChange={setLastDate} />
          </>
        }
        renderRow={(invoice) => (
          <PlannedInvoiceRow
            invoice={invoice}
            isIncluded={!excludedKeys.includes(invoice.key)}
            onToggle={() => setExcludedKeys(xor(excludedKeys, [invoice.key]))}
          />
        )}
        emptyState={
          <EmptyState
            icon={CircleCheck}
            title="Nothing to bill"
            message="Completed visits of recurring jobs wait here until you invoice them."
            action={{ label: 'Add a job', icon: Plus, onPress: () => openNewJob() }}
          />
        }
      />
    </Screen>
  );
}

interface SendFooterProps {
  invoices: PlannedInvoice[];
  isBusy: boolean;
  onSend: () => void;
}

function SendFooter({ invoices, isBusy, onSend }: SendFooterProps): ReactElement {
  const visitCount = sumBy(invoices, ({ visitIds }) => visitIds.length);
  return (
    <>
      <View style={styles.total}>
        <Text variant="bodyStrong">Total for {visitCount > 0 ? formatCount(visitCount, 'visit') : 'extras'}</Text>
        <Text variant="title" isNumeric>
          {formatMoney(sumBy(invoices, ({ totalCents }) => totalCents))}
        </Text>
      </View>
      <Button label={`Send ${formatCount(invoices.length, 'invoice')}`} icon={Send} isBusy={isBusy} onPress={onSend} />
    </>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
