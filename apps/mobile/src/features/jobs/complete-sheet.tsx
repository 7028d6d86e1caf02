import { calculateTotals, formatMoney } from '@trade-service/domain';
import { noop } from 'es-toolkit/function';
import Clock from 'lucide-react-native/icons/clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { ActionSheet } from '../../ui/overlays/action-sheet.tsx';
import { findInvoicePrefill } from '../invoices/invoice-queries.ts';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { useCreationBlock } from '../subscription/subscription-context.ts';
import { getEarlierBalanceCents } from './billing-queries.ts';
import { isUnpriced } from './price-form.ts';
import { PriceModal } from './price-modal.tsx';
import type { BillingActions } from './use-billing-actions.ts';
import { useBillingOptions } from './use-billing-options.ts';
import { useVisitActions } from './visit-actions-context.ts';
import type { VisitSummary } from './visit-queries.ts';

interface CompleteSheetProps {
  summary: VisitSummary;
  billingActions: BillingActions;
  onClose: () => void;
}

/** Opens once a visit is complete, to get it paid before leaving. */
export function CompleteSheet(props: CompleteSheetProps): ReactElement {
  return isUnpriced(props.summary.job) ? <PriceModal {...props} /> : <BillingSheet {...props} />;
}

function BillingSheet({ summary, billingActions, onClose }: CompleteSheetProps): ReactElement | null {
  const { visit, job, client } = summary;
  const { timezone, gstRegistered } = useBusiness();
  const { openNewInvoice } = useCreateRecord();
  const isLapsed = useCreationBlock() === 'subscription_lapsed';
  const { prerequisite, send, cash, otherPayment } = useBillingOptions(client, billingActions);
  const { reopenVisit } = useVisitActions();
  const source = { jobId: job.id, visitId: job.scheduleType === 'recurring' ? visit.id : undefined };
  const query = useLiveQuery(findInvoicePrefill, { ...source, timezone });
  const balanceQuery = useLiveQuery(getEarlierBalanceCents, { jobId: job.id });
  if (query.status !== 'success' || !query.data || balanceQuery.status !== 'success') return null;

  const prefill = query.data;
  const { totalCents } = calculateTotals({ ...prefill.fields, deductions: prefill.deductions, gstRegistered });
  const hasPrice = totalCents > 0;
  const balanceNote =
    balanceQuery.data > 0 ? `\n${formatMoney(balanceQuery.data)} invoiced earlier is also owing.` : '';
  const billingOptions = hasPrice ? [prerequisite, send, cash, otherPayment] : [];

  return (
    <ActionSheet
      title={hasPrice ? `Done. ${formatMoney(totalCents)} to bill` : 'Visit completed'}
      subtitle={`${job.title} for ${client.name}${balanceNote}`}
      onClose={onClose}
      actions={[
        ...billingOptions.map((option) => option && { ...option, onPress: () => option.onPress(prefill) }),
        !isLapsed && {
          label: hasPrice ? 'Edit invoice first' : 'Create invoice',
          icon: FilePen,
          onPress: () => openNewInvoice(source),
        },
        { label: 'Later', icon: Clock, onPress: noop },
        { label: 'Undo, not done yet', icon: Undo2, onPress: () => reopenVisit(summary) },
      ]}
    />
  );
}
