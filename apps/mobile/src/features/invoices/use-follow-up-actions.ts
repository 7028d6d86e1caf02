import {
  deliveryOutcomeSchema,
  errorWording,
  formatPhone,
  listDestinations,
  type FollowUpRequest,
} from '@trade-service/domain';
import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useServerFeatures } from '../../sync/server-features.ts';
import type { Action } from '../../ui/buttons/quick-actions.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useDeliveryRequest } from '../documents/use-delivery-request.ts';
import type { InvoiceDetail } from './invoice-queries.ts';

/** Returns the one-tap Remind and Receipt actions, each of which is false while it does not apply. */
export function useFollowUpActions({ invoice, client }: InvoiceDetail, isOverdue: boolean): (Action | false)[] {
  const { feedback } = useServices();
  const { api, sync } = useAccount();
  const requestDelivery = useDeliveryRequest();
  const features = useServerFeatures();

  const sendMessage = useAction(async (purpose: FollowUpRequest['purpose']) => {
    // An email carries the PDF, so it comes before SMS here.
    const destination = listDestinations(client, features).at(-1);
    if (!destination) {
      feedback.showToast(`Add a working email address ${features.sms ? 'or mobile number ' : ''}first.`, 'error');
      return router.push(`/clients/${client.id}/edit`);
    }
    await sync.flush();
    const { outcome } = await requestDelivery([purpose, destination], (deliveryId) =>
      api.post(`/api/invoices/${invoice.id}/follow-up`, { deliveryId, purpose, destination }, deliveryOutcomeSchema),
    );
    if (outcome.failureCode !== null)
      return feedback.showToast(`Not sent. ${errorWording[outcome.failureCode]}`, 'error');
    const { channel, recipient } = destination;
    feedback.showToast(`Sent a ${purpose} to ${channel === 'sms' ? formatPhone(recipient) : recipient}`, 'success');
  });

  return [
    isOverdue && { label: 'Remind', icon: BellRing, onPress: () => sendMessage.run('reminder') },
    invoice.paidCents > 0 && { label: 'Receipt', icon: ReceiptText, onPress: () => sendMessage.run('receipt') },
  ];
}
