import {
  formatDate,
  formatMoney,
  getLocalDate,
  getPaymentOrigin,
  isManagedInXero,
  joinDetails,
  type Payment,
} from '@trade-service/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useXeroConnection } from '../xero/use-xero-connection.ts';

export const paymentMethodLabels: Record<Payment['method'], string> = {
  cash: 'Cash',
  transfer: 'Transfer',
  card: 'Card',
};

export function PaymentSection({ payments }: { payments: Payment[] }): ReactElement | null {
  const { feedback } = useServices();
  const { mutate } = useAccount();
  const { timezone } = useBusiness();
  const xeroConnection = useXeroConnection();
  const reversePayment = useAction(async ({ id, amountCents }: Payment) => {
    const noun = amountCents < 0 ? 'refund' : 'payment';
    const isConfirmed = await feedback.confirm({
      title: `Reverse this ${formatMoney(Math.abs(amountCents))} ${noun}?`,
      message: `The ${noun} and its reversal both stay on record. No money is moved.`,
      confirmLabel: `Reverse ${noun}`,
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) await mutate('reversePayment', { paymentId: id });
  });
  if (payments.length === 0) return null;

  return (
    <Section title="Payments">
      <Card>
        {payments.map((payment) => {
          const isReversal = payment.reversedPaymentId !== null;
          const canReverse =
            !isReversal &&
            getPaymentOrigin(payment) !== 'stripe' &&
            !isManagedInXero(payment, xeroConnection) &&
            !payments.some(({ reversedPaymentId }) => reversedPaymentId === payment.id);
          return (
            <Row
              key={payment.id}
              leading={
                payment.amountCents < 0 ? (
                  <IconTile icon={Undo2} />
                ) : (
                  <IconTile icon={payment.method === 'card' ? CreditCard : Banknote} tone="success" />
                )
              }
              title={formatMoney(payment.amountCents)}
              subtitle={joinDetails(
                describePaymentKind(payment),
                formatDate(getLocalDate(payment.receivedAt, timezone), 'day'),
              )}
              lineCount={2}
              trailing={canReverse && <TextButton label="Reverse" onPress={() => reversePayment.run(payment)} />}
            />
          );
        })}
      </Card>
    </Section>
  );
}

function describePaymentKind({ method, amountCents, reversedPaymentId, externalRef }: Payment): string {
  const origin = getPaymentOrigin({ externalRef });
  if (origin === 'stripe') return amountCents < 0 ? 'Stripe refund' : 'Card via Stripe';
  if (reversedPaymentId !== null) return 'Reversal';
  if (origin === 'xero') return 'Recorded in Xero';
  return amountCents < 0 ? 'Refund' : paymentMethodLabels[method];
}
