import {
  deliveryOutcomeSchema,
  errorWording,
  findDocumentDestination,
  formatPhone,
  getInvoiceDisplayStatus,
  getInvoicePricing,
  hashContent,
  type FollowUpRequest,
  type MessageDestination,
} from '@trade-service/domain';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness, useToday } from '../../sync/account-context.ts';
import { useServerFeatures } from '../../sync/server-features.ts';
import { useAction } from '../../ui/use-action.ts';
import { postDelivery } from '../documents/document-commands.ts';
import { IssuedActions } from '../documents/issued-actions.tsx';
import { RecipientModal } from '../documents/recipient-modal.tsx';
import { useDeliveryRequest } from '../documents/use-delivery-request.ts';
import type { InvoiceDetail } from './invoice-queries.ts';

type Purpose = FollowUpRequest['purpose'];

/** The action tiles of an issued invoice, with the one-tap Remind and Receipt. */
export function InvoiceActions({ invoice, client }: Pick<InvoiceDetail, 'invoice' | 'client'>): ReactElement {
  const { feedback } = useServices();
  const { api, sync } = useAccount();
  const requestDelivery = useDeliveryRequest();
  const defaultDestination = findDocumentDestination(client, useServerFeatures());
  const status = getInvoiceDisplayStatus(invoice, useToday());
  const { gstRegistered } = getInvoicePricing(invoice, useBusiness());
  const [promptedPurpose, setPromptedPurpose] = useState<Purpose | null>(null);

  const sendFollowUp = useAction(async (purpose: Purpose, destination: MessageDestination) => {
    feedback.showToast('Sending…', 'progress');
    await sync.flush();
    const path = `/api/invoices/${invoice.id}/follow-up`;
    const { outcome } = await requestDelivery([purpose, destination], (deliveryId) =>
      postDelivery(api, path, { deliveryId, purpose, destination }, deliveryOutcomeSchema),
    );
    const { failureCode } = outcome;
    if (failureCode !== null) return feedback.showToast(`Not sent. ${errorWording[failureCode]}`, 'error');
    const recipient = destination.channel === 'sms' ? formatPhone(destination.recipient) : destination.recipient;
    feedback.showToast(`${outcome.status === 'sent' ? 'Sent' : 'Sending'} a ${purpose} to ${recipient}`, 'success');
  });

  function startFollowUp(purpose: Purpose): void {
    if (defaultDestination) sendFollowUp.run(purpose, defaultDestination);
    else setPromptedPurpose(purpose);
  }

  return (
    <>
      <IssuedActions
        reference={{ table: 'invoices', documentId: invoice.id }}
        contentHash={hashContent(invoice, gstRegistered)}
        client={client}
        canSend={status !== 'void'}
        extraActions={[
          status === 'overdue' && { label: 'Remind', icon: BellRing, onPress: () => startFollowUp('reminder') },
          invoice.paidCents > 0 && { label: 'Receipt', icon: ReceiptText, onPress: () => startFollowUp('receipt') },
        ]}
      />
      {promptedPurpose !== null && (
        <RecipientModal
          client={client}
          channel="email"
          onSend={(destination) => sendFollowUp.run(promptedPurpose, destination)}
          onClose={() => setPromptedPurpose(null)}
        />
      )}
    </>
  );
}
