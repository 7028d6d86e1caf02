import { getBalanceCents, isInForce, type Invoice } from '@trade-service/domain';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileMinus from 'lucide-react-native/icons/file-minus';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { useServerFeatures } from '../../sync/server-features.ts';
import { MoreMenu } from '../../ui/overlays/action-sheet.tsx';
import { useAction } from '../../ui/use-action.ts';
import { addPaymentLink } from '../integrations/stripe-commands.ts';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { useReissueInvoice } from './use-reissue-invoice.ts';

/** The less used actions of an issued invoice. */
export function InvoiceMenu({ invoice }: { invoice: Invoice }): ReactElement {
  const { feedback } = useServices();
  const account = useAccount();
  const { cardPaymentStatus } = useBusiness();
  const { cardPayments } = useServerFeatures();
  const { openNewInvoice } = useCreateRecord();
  const { id: invoiceId, jobId, number, totalCents, paidCents, adjustedCents, paymentLinkUrl } = invoice;

  const addLink = useAction(async () => {
    if (cardPaymentStatus !== 'active') return router.push('/settings/integrations');
    await addPaymentLink(account, invoiceId);
    feedback.showToast('They can now pay by card from the link', 'success');
  });
  const reissueInvoice = useReissueInvoice(invoiceId);
  const voidInvoice = useAction(async () => {
    const isConfirmed = await feedback.confirm({
      title: `Void ${number ?? 'this invoice'}?`,
      message:
        "It keeps its number, and the client's link will show that there is nothing to pay. This can't be undone.",
      confirmLabel: 'Void invoice',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) await account.mutate('voidInvoice', { invoiceId });
  });

  return (
    <MoreMenu
      title={number ?? 'Invoice'}
      actions={[
        cardPayments &&
          getBalanceCents(invoice) > 0 &&
          paymentLinkUrl === null && {
            label: 'Add payment link',
            subtitle: cardPaymentStatus === 'active' ? 'Let them pay by card' : 'Connect Stripe first',
            icon: CreditCard,
            onPress: addLink.run,
          },
        isInForce(invoice) &&
          adjustedCents !== totalCents && {
            label: 'Adjustment note',
            subtitle: 'Take an amount off this invoice',
            icon: FileMinus,
            onPress: () => router.push(`/invoices/${invoiceId}/adjustment`),
          },
        // A copy has no job or visits, so a copy of a void invoice would leave them to be billed again.
        invoice.status === 'void'
          ? { label: 'Reissue', subtitle: 'Correct it and send it again', icon: Copy, onPress: reissueInvoice }
          : { label: 'Duplicate', icon: Copy, onPress: () => openNewInvoice({ sourceInvoiceId: invoiceId }) },
        jobId !== null && { label: 'View job', icon: Wrench, onPress: () => router.push(`/jobs/${jobId}`) },
        isInForce(invoice) &&
          paidCents === 0 &&
          adjustedCents === 0 && { label: 'Void invoice', icon: Ban, isDestructive: true, onPress: voidInvoice.run },
      ]}
    />
  );
}
