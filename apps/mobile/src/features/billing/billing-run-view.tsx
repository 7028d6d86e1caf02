import { countBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import type { BadgeProps } from '../../ui/badge.tsx';
import { ButtonRow } from '../../ui/buttons/button-row.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { BackHeader, goBack } from '../../ui/layout/headers.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { CardList } from '../../ui/lists/card-list.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { AmountBadge } from '../documents/amount-badge.tsx';
import type { BillingResult } from './send-planned-invoice.ts';
import type { BillingRun } from './use-billing-run.ts';

interface BillingRunViewProps extends BillingRun {
  isRetrying: boolean;
  onRetry: () => void;
}

const outcomeBadges: Record<BillingResult['outcome'] | 'waiting', BadgeProps> = {
  waiting: { label: 'Waiting', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'success' },
  draft: { label: 'Draft', tone: 'warning' },
  failed: { label: 'Not sent', tone: 'danger' },
};

/** The progress of monthly billing, and the result of each invoice. */
export function BillingRunView({ invoices, results, isRetrying, onRetry }: BillingRunViewProps): ReactElement {
  const finishedCount = Object.keys(results).length;
  const isFinished = finishedCount === invoices.length;
  const { sent: sentCount = 0, failed: failedCount = 0 } = countBy(Object.values(results), ({ outcome }) => outcome);

  function renderProgress(): ReactElement {
    if (!isFinished)
      return (
        <Notice
          tone="info"
          icon={Send}
          title={`Sending ${finishedCount + 1} of ${invoices.length}`}
          detail="Keep the app open"
        />
      );
    const title = `${sentCount} of ${invoices.length} sent`;
    if (sentCount === invoices.length) return <Notice tone="success" icon={CircleCheck} title={title} />;
    return <Notice tone="warning" icon={CircleAlert} title={title} detail="Unsent invoices are under Needs you." />;
  }

  function renderFooter(): ReactElement {
    if (!isFinished || failedCount === 0) {
      return <Button label={isFinished ? 'Done' : 'Sending'} isBusy={!isFinished} onPress={goBack} />;
    }
    return (
      <ButtonRow>
        <Button label="Done" variant="secondary" onPress={goBack} />
        <Button label={`Try ${failedCount} again`} icon={Send} isBusy={isRetrying} shouldGrow onPress={onRetry} />
      </ButtonRow>
    );
  }

  return (
    <Screen header={<BackHeader title="Monthly billing" />} footer={renderFooter()}>
      <CardList
        query={{ status: 'success', data: invoices.map((invoice) => ({ invoice, result: results[invoice.key] })) }}
        getKey={({ invoice }) => invoice.key}
        header={renderProgress()}
        renderRow={({ invoice, result }) => (
          <Row
            title={invoice.client.name}
            subtitle={result?.detail ?? invoice.content.title}
            lineCount={3}
            trailing={
              <AmountBadge amountCents={invoice.totalCents} badge={outcomeBadges[result?.outcome ?? 'waiting']} />
            }
            onPress={result?.invoiceId ? () => router.push(`/invoices/${result.invoiceId}`) : undefined}
          />
        )}
      />
    </Screen>
  );
}
