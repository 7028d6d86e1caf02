import { calculateTotals, formatMoney } from '@trade-service/domain';
import { compact } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';
import Clock from 'lucide-react-native/icons/clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { ActionSheet } from '../../ui/overlays/action-sheet.tsx';
import { useExtraItemsAction } from '../extra-items/use-extra-items-action.ts';
import { findInvoicePrefill } from '../invoices/invoice-queries.ts';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { useCreationBlock } from '../subscription/subscription-context.ts';
import { getStageBilling } from './billing-queries.ts';
import { listStageBillingNotes } from './stage-billing-wording.ts';
import type { BillingActions } from './use-billing-actions.ts';
import { useBillingOptions } from './use-billing-options.ts';
import { useVisitActions } from './visit-actions-context.ts';
import type { VisitSummary } from './visit-queries.ts';

interface CompleteSheetProps {
  summary: VisitSummary;
  billingActions: BillingActions;
  /** Called once the sheet has closed. */
  onAddBankDetails: () => void;
  onClose: () => void;
}

/** Opens once a visit is complete, to get it paid before leaving. */
export function CompleteSheet({
  summary,
  billingActions,
  onAddBankDetails,
  onClose,
}: CompleteSheetProps): ReactElement | null {
  const { visit, job, client } = summary;
  const { timezone, gstRegistered } = useBusiness();
  const { openNewInvoice } = useCreateRecord();
  const isLapsed = useCreationBlock() === 'subscription_lapsed';
  const { subscribe, addBankDetails, send, cash, otherPayment } = useBillingOptions(
    client,
    billingActions,
    onAddBankDetails,
  );
  const { openPriceModal, reopenVisit } = useVisitActions();
  const extraItemsAction = useExtraItemsAction(summary, { shouldBillAfter: true });
  const source = { jobId: job.id, visitId: job.scheduleType === 'recurring' ? visit.id : undefined };
  const query = useLiveQuery(findInvoicePrefill, { ...source, timezone });
  const stageQuery = useLiveQuery(getStageBilling, { jobId: job.id, gstRegistered });
  if (query.status !== 'success' || !query.data || stageQuery.status !== 'success') return null;

  const prefill = query.data;
  const { fields, deductions, visitIds, extraItemIds } = prefill;
  const { totalCents } = calculateTotals({ ...fields, deductions, gstRegistered });
  const hasPrice = totalCents > 0;
  const canAddToJob = job.scheduleType !== 'recurring';
  const billingOptions = hasPrice ? [subscribe, addBankDetails, send, cash, otherPayment] : [];
  const isExtrasOnly =
    hasPrice && visitIds.includes(visit.id) && fields.items.every(({ id }) => extraItemIds.includes(id));
  const subtitleLines = compact([
    `${job.title} for ${client.name}`,
    isExtrasOnly && "That's the extras only: this job has no usual price.",
    ...listStageBillingNotes(stageQuery.data),
  ]);

  return (
    <ActionSheet
      title={hasPrice ? `Done. ${formatMoney(totalCents)} to bill` : 'Visit completed'}
      subtitle={subtitleLines.join('\n')}
      onClose={onClose}
      actions={[
        ...billingOptions.map((option) => option && { ...option, onPress: () => option.onPress(prefill) }),
        extraItemsAction,
        canAddToJob && { label: 'Add extras', icon: PackagePlus, onPress: () => openPriceModal(summary) },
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
