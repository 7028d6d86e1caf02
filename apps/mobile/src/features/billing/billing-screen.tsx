import { addDays, formatDate, formatMoney } from '@trade-service/domain';
import { xor } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness, useToday } from '../../sync/account-context.ts';
import { useServerFeatures } from '../../sync/server-features.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { formatCount } from '../../ui/format-count.ts';
import { Chips } from '../../ui/inputs/chips.tsx';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { CardList } from '../../ui/lists/card-list.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { useAction } from '../../ui/use-action.ts';
import { OfflineBanner } from '../sync-status/offline-banner.tsx';
import { listPlannedInvoices } from './billing-queries.ts';
import { BillingRunView, type BillingRun } from './billing-run-view.tsx';
import { PlannedInvoiceRow } from './planned-invoice-row.tsx';
import { sendPlannedInvoice } from './send-planned-invoice.ts';

export function BillingScreen(): ReactElement {
  const { feedback } = useServices();
  const account = useAccount();
  const { timezone, gstRegistered } = useBusiness();
  const lastMonthEnd = addDays(`${useToday().slice(0, 7)}-01`, -1);
  const [lastDate, setLastDate] = useState<string | null>(null);
  const [excludedKeys, setExcludedKeys] = useState<string[]>([]);
  const [run, setRun] = useState<BillingRun | null>(null);
  const options = { lastDate, timezone, gstRegistered, features: useServerFeatures() };
  // Each invoice of a run changes the visits, so planning again would take time quadratic in the client count.
  const query = useLiveQuery(listPlannedInvoices, options, { isSuspended: Boolean(run) });
  const invoices = query.status === 'success' ? query.data.filter(({ key }) => !excludedKeys.includes(key)) : [];
  const sendLabel = `Send ${formatCount(invoices.length, 'invoice')}`;

  const sendAll = useAction(async () => {
    // Checks the connection before any invoice is created.
    await account.sync.flush();
    const isConfirmed = await feedback.confirm({
      title: `${sendLabel}?`,
      message: `They come to ${formatMoney(sumBy(invoices, ({ totalCents }) => totalCents))}. Once sent, they can't be edited.`,
      confirmLabel: 'Send',
      cancelLabel: 'Cancel',
      isDestructive: false,
    });
    if (!isConfirmed) return;

    let results: BillingRun['results'] = {};
    setRun({ invoices, results });
    for (const invoice of invoices) {
      results = { ...results, [invoice.key]: await sendPlannedInvoice(account, invoice, gstRegistered) };
      setRun({ invoices, results });
    }
    account.sync.requestSync();
    feedback.playSuccessHaptic();
  });

  if (run) return <BillingRunView {...run} />;

  const periodOptions = [
    { value: null, label: 'All so far' },
    { value: lastMonthEnd, label: `To the end of ${formatDate(lastMonthEnd, 'month')}` },
  ];
  return (
    <Screen
      header={<BackHeader title="Monthly billing" />}
      footer={
        invoices.length > 0 && <Button label={sendLabel} icon={Send} isBusy={sendAll.isRunning} onPress={sendAll.run} />
      }
    >
      <CardList
        query={query}
        getKey={({ key }) => key}
        header={
          <>
            <OfflineBanner />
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
          />
        }
      />
    </Screen>
  );
}
