import { calculateTotals, findDocumentDestination, formatMoney, formatPhone } from '@trade-service/domain';
import { noop } from 'es-toolkit/function';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FilePen from 'lucide-react-native/icons/file-pen';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { useServerFeatures } from '../../sync/server-features.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { ActionSheet } from '../../ui/overlays/action-sheet.tsx';
import { getBankDetailsAction } from '../business/bank-details-action.ts';
import { findInvoicePrefill } from '../invoices/invoice-queries.ts';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { openSubscription } from '../subscription/open-subscription.ts';
import { useCreationBlock } from '../subscription/subscription-context.ts';
import type { BillingActions } from './use-billing-actions.ts';
import { useVisitActions } from './visit-actions-context.ts';
import type { VisitSummary } from './visit-queries.ts';

interface CompleteSheetProps {
  summary: VisitSummary;
  billingActions: BillingActions;
  onClose: () => void;
}

/** Opens once a visit is complete, to get it paid before leaving. */
export function CompleteSheet({ summary, billingActions, onClose }: CompleteSheetProps): ReactElement | null {
  const { visit, job, client } = summary;
  const business = useBusiness();
  const { timezone, gstRegistered } = business;
  const bankDetailsAction = getBankDetailsAction(business);
  const { openNewInvoice } = useCreateRecord();
  const isLapsed = useCreationBlock() === 'subscription_lapsed';
  const features = useServerFeatures();
  const { reopenVisit } = useVisitActions();
  const source = { jobId: job.id, visitId: job.scheduleType === 'recurring' ? visit.id : undefined };
  const query = useLiveQuery(findInvoicePrefill, { ...source, timezone });
  if (query.status !== 'success' || !query.data) return null;

  const prefill = query.data;
  const { totalCents } = calculateTotals({ ...prefill.fields, deductions: prefill.deductions, gstRegistered });
  const hasPrice = totalCents > 0;
  const destination = findDocumentDestination(client, features);
  const canSend = hasPrice && destination !== null && !isLapsed;

  return (
    <ActionSheet
      title={hasPrice ? `Done. ${formatMoney(totalCents)} to bill` : 'Visit completed'}
      subtitle={`${job.title} for ${client.name}`}
      onClose={onClose}
      actions={[
        hasPrice && isLapsed && { label: 'Subscribe to send invoices', icon: Lock, onPress: openSubscription },
        canSend && bankDetailsAction,
        canSend && {
          label: 'Send invoice',
          subtitle:
            destination.channel === 'email'
              ? `Email ${destination.recipient}`
              : `Text ${formatPhone(destination.recipient)}`,
          icon: Send,
          onPress: () => billingActions.sendInvoice(prefill, destination),
        },
        hasPrice && {
          label: 'Paid in cash',
          subtitle: 'The full amount',
          icon: Banknote,
          onPress: () => billingActions.recordCash(prefill),
        },
        hasPrice && {
          label: 'Another payment',
          subtitle: 'Transfer, card or part of it',
          icon: CreditCard,
          onPress: () => billingActions.openPayment(prefill),
        },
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
