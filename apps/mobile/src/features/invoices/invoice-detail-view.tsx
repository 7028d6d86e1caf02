import {
  formatDate,
  formatMoney,
  getBalanceCents,
  getDisplayTitle,
  getInvoiceDisplayStatus,
  getInvoiceHeading,
  getInvoicePricing,
  hashContent,
  joinDetails,
  type Invoice,
} from '@trade-service/domain';
import { radii, spacing } from '@trade-service/theme';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness, useToday } from '../../sync/account-context.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { BackHeader, RecordHeading } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { MoreMenu } from '../../ui/overlays/action-sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { useAction } from '../../ui/use-action.ts';
import { ClientRow } from '../clients/client-row.tsx';
import { findUndeliveredBadge, DeliverySection, FailedDeliveryNotice } from '../documents/delivery-section.tsx';
import { IssuedActions } from '../documents/issued-actions.tsx';
import { NotesSection } from '../documents/notes-section.tsx';
import { ItemsSection } from '../documents/totals.tsx';
import { UnsyncedNotice } from '../sync-status/unsynced-notice.tsx';
import type { InvoiceDetail } from './invoice-queries.ts';
import { invoiceBadges } from './invoice-row.tsx';
import { PaymentSection } from './payment-section.tsx';

export function InvoiceDetailView({ invoice, client, location, payments, deliveries }: InvoiceDetail): ReactElement {
  const pricing = getInvoicePricing(invoice, useBusiness());
  const status = getInvoiceDisplayStatus(invoice, useToday());
  const heading = getInvoiceHeading(pricing.gstRegistered);
  const footer = getBalanceCents(invoice) > 0 && (
    <Button label="Record payment" icon={Banknote} onPress={() => router.push(`/invoices/${invoice.id}/payment`)} />
  );

  return (
    <Screen header={<BackHeader trailing={<InvoiceMenu invoice={invoice} />} />} footer={footer}>
      <ScrollBody>
        <RecordHeading
          badge={findUndeliveredBadge(status, deliveries) ?? invoiceBadges[status]}
          note={invoice.number ? `${heading} ${invoice.number}` : `${heading} · numbered when it syncs`}
          title={getDisplayTitle(invoice)}
        />
        {status !== 'void' && <FailedDeliveryNotice deliveries={deliveries} />}
        <UnsyncedNotice recordId={invoice.id} />
        {status !== 'void' && <BalanceCard invoice={invoice} />}
        <IssuedActions
          reference={{ table: 'invoices', documentId: invoice.id }}
          contentHash={hashContent(invoice, pricing.gstRegistered)}
          client={client}
          canSend={status !== 'void'}
        />
        <Card>
          <ClientRow summary={{ client, location }} onPress={() => router.push(`/clients/${client.id}`)} />
        </Card>
        <PaymentSection payments={payments} />
        <ItemsSection pricing={pricing} />
        <NotesSection title="Notes for the client" notes={invoice.notes} />
        <DeliverySection deliveries={deliveries} />
      </ScrollBody>
    </Screen>
  );
}

function BalanceCard({ invoice }: { invoice: Invoice }): ReactElement {
  const styles = useStyles();
  const { issueDate, dueDate, paidCents } = invoice;
  const balanceCents = getBalanceCents(invoice);
  const isOwing = balanceCents > 0;
  return (
    <View style={styles.card}>
      <Text variant="secondary" color="onBrandSecondary">
        {isOwing ? 'Amount due' : 'Paid in full'}
      </Text>
      <Text variant="largeTitle" color="onBrand" isNumeric>
        {formatMoney(isOwing ? balanceCents : paidCents)}
      </Text>
      {balanceCents < 0 && (
        <Text variant="secondaryStrong" color="accent">
          Overpaid by {formatMoney(-balanceCents)}
        </Text>
      )}
      <Text variant="secondary" color="onBrandSecondary">
        {joinDetails(
          issueDate && `Issued ${formatDate(issueDate, 'full')}`,
          isOwing && dueDate && `Due ${formatDate(dueDate, 'day')}`,
        )}
      </Text>
    </View>
  );
}

function InvoiceMenu({ invoice }: { invoice: Invoice }): ReactElement {
  const { feedback } = useServices();
  const { mutate } = useAccount();
  const { id: invoiceId, jobId, number, status, paidCents } = invoice;
  const voidInvoice = useAction(async () => {
    const isConfirmed = await feedback.confirm({
      title: `Void ${number ?? 'this invoice'}?`,
      message:
        "It keeps its number, and the client's link will show that there is nothing to pay. This can't be undone.",
      confirmLabel: 'Void invoice',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) await mutate('voidInvoice', { invoiceId });
  });

  return (
    <MoreMenu
      title={number ?? 'Invoice'}
      actions={[
        jobId !== null && { label: 'View job', icon: Wrench, onPress: () => router.push(`/jobs/${jobId}`) },
        status !== 'void' &&
          paidCents === 0 && { label: 'Void invoice', icon: Ban, isDestructive: true, onPress: voidInvoice.run },
      ]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 2, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.brandSurface },
}));
