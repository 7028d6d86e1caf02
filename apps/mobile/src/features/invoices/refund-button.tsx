import { formatMoney, type Payment } from '@trade-service/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../sync/account-context.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { ActionSheet } from '../../ui/overlays/action-sheet.tsx';
import { useAction } from '../../ui/use-action.ts';

/** Records that an invoice's overpayment was given back. */
export function RefundButton({ invoiceId, amountCents }: { invoiceId: string; amountCents: number }): ReactElement {
  const { mutate, createId } = useAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const recordRefund = useAction((method: Payment['method']) =>
    mutate('recordRefund', { paymentId: createId(), invoiceId, amountCents, method }),
  );
  return (
    <>
      <Button label="Record refund" icon={Undo2} variant="secondary" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ActionSheet
          title={`How did you refund ${formatMoney(amountCents)}?`}
          subtitle="A refund that you make in Stripe shows here by itself."
          actions={[
            { label: 'Bank transfer', icon: Landmark, onPress: () => recordRefund.run('transfer') },
            { label: 'Cash', icon: Banknote, onPress: () => recordRefund.run('cash') },
          ]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
