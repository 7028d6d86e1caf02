import { formatDate, formatMoney, getLocalDate, joinDetails, type Payment } from '@trade-service/domain';
import Banknote from 'lucide-react-native/icons/banknote';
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

export const paymentMethodLabels: Record<Payment['method'], string> = {
  cash: 'Cash',
  transfer: 'Transfer',
  card: 'Card',
};

export function PaymentSection({ payments }: { payments: Payment[] }): ReactElement | null {
  const { feedback } = useServices();
  const { mutate } = useAccount();
  const { timezone } = useBusiness();
  const reverse = useAction(async ({ id, amountCents }: Payment) => {
    const isConfirmed = await feedback.confirm({
      title: `Reverse this ${formatMoney(amountCents)} payment?`,
      message: 'The payment and its reversal both stay on record. No money is moved.',
      confirmLabel: 'Reverse payment',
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
          const canReverse = !isReversal && !payments.some(({ reversedPaymentId }) => reversedPaymentId === payment.id);
          return (
            <Row
              key={payment.id}
              leading={isReversal ? <IconTile icon={Undo2} /> : <IconTile icon={Banknote} tone="success" />}
              title={formatMoney(payment.amountCents)}
              subtitle={joinDetails(
                isReversal ? 'Reversal' : paymentMethodLabels[payment.method],
                formatDate(getLocalDate(payment.receivedAt, timezone), 'day'),
              )}
              trailing={canReverse && <TextButton label="Reverse" onPress={() => reverse.run(payment)} />}
            />
          );
        })}
      </Card>
    </Section>
  );
}
