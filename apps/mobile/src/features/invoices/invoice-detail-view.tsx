import {
  acceptsCardPayment,
  formatMoney,
  getBalanceCents,
  getDisplayTitle,
  getInvoiceDisplayStatus,
  getInvoiceHeading,
  getInvoicePricing,
  getOverpaidCents,
  getPaymentOrigin,
} from '@trade-service/domain';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Copy from 'lucide-react-native/icons/copy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useBusiness, useToday } from '../../sync/account-context.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { RecordHeader, RecordHeading } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { Notice } from '../../ui/notice.tsx';
import { ClientRow } from '../clients/client-row.tsx';
import { findUndeliveredBadge, FailedDeliveryNotice } from '../documents/delivery-status.tsx';
import { NotesSection } from '../documents/notes-section.tsx';
import { listInvoiceEvents } from '../documents/timeline-events.ts';
import { TimelineSection } from '../documents/timeline-section.tsx';
import { ItemsSection } from '../documents/totals.tsx';
import { UnsyncedNotice } from '../sync-status/unsynced-notice.tsx';
import { RecordXeroProblems } from '../xero/xero-problem-card.tsx';
import { AdjustmentSection } from './adjustment-section.tsx';
import { BalanceCard } from './balance-card.tsx';
import { InvoiceActions } from './invoice-actions.tsx';
import { InvoiceMenu } from './invoice-menu.tsx';
import type { InvoiceDetail } from './invoice-queries.ts';
import { invoiceBadges, InvoiceRow } from './invoice-row.tsx';
import { PaymentSection } from './payment-section.tsx';
import { RefundButton } from './refund-button.tsx';
import { useReissueInvoice } from './use-reissue-invoice.ts';

export function InvoiceDetailView(detail: InvoiceDetail): ReactElement {
  const { invoice, client, location, payments, adjustmentNotes, deliveries, unpaidDeductedInvoices } = detail;
  const business = useBusiness();
  const pricing = getInvoicePricing(invoice, business);
  const overpaidCents = getOverpaidCents(invoice);
  const status = getInvoiceDisplayStatus(invoice, useToday());
  const heading = getInvoiceHeading(pricing.gstRegistered);
  const reissueInvoice = useReissueInvoice(invoice.id);

  function renderFooter(): ReactElement | null {
    if (overpaidCents > 0) return <RefundButton invoiceId={invoice.id} amountCents={overpaidCents} />;
    if (status === 'void') return <Button label="Reissue invoice" icon={Copy} onPress={reissueInvoice} />;
    if (getBalanceCents(invoice) === 0) return null;
    return (
      <Button label="Record payment" icon={Banknote} onPress={() => router.push(`/invoices/${invoice.id}/payment`)} />
    );
  }

  return (
    <Screen
      header={<RecordHeader title={invoice.number ?? heading} trailing={<InvoiceMenu invoice={invoice} />} />}
      footer={renderFooter()}
    >
      <ScrollBody>
        <RecordHeading
          badge={findUndeliveredBadge(status, deliveries) ?? invoiceBadges[status]}
          note={invoice.number ? `${heading} ${invoice.number}` : `${heading} · numbered when it syncs`}
          title={getDisplayTitle(invoice)}
        />
        {status !== 'void' && <FailedDeliveryNotice deliveries={deliveries} />}
        <UnsyncedNotice recordId={invoice.id} />
        <RecordXeroProblems recordId={invoice.id} />
        {overpaidCents > 0 && (
          <Notice
            tone="warning"
            icon={TriangleAlert}
            title={
              status === 'void'
                ? `${formatMoney(overpaidCents)} was paid after this was voided`
                : `Overpaid by ${formatMoney(overpaidCents)}`
            }
            detail={
              payments.every((payment) => getPaymentOrigin(payment) === 'stripe')
                ? 'Refund it in Stripe, and it shows here by itself.'
                : 'Refund it, or reverse a payment entered by mistake.'
            }
          />
        )}
        {status === 'void' ? (
          <Notice
            tone="neutral"
            icon={Ban}
            title="Nothing is owing on this invoice"
            detail="Reissue it to send a corrected invoice."
          />
        ) : (
          <BalanceCard invoice={invoice} isCardAccepted={acceptsCardPayment(invoice, business)} />
        )}
        <InvoiceActions invoice={invoice} client={client} />
        <Card>
          <ClientRow summary={{ client, location }} onPress={() => router.push(`/clients/${client.id}`)} />
        </Card>
        {status !== 'void' && unpaidDeductedInvoices.length > 0 && (
          <Section title="Also owing for this job">
            <Card>
              {unpaidDeductedInvoices.map((unpaidInvoice) => (
                <InvoiceRow key={unpaidInvoice.id} invoice={unpaidInvoice} />
              ))}
            </Card>
          </Section>
        )}
        <PaymentSection payments={payments} />
        <AdjustmentSection notes={adjustmentNotes} />
        <ItemsSection pricing={pricing} />
        <NotesSection title="Notes for the client" notes={invoice.notes} />
        <TimelineSection events={listInvoiceEvents(invoice, detail)} />
      </ScrollBody>
    </Screen>
  );
}
