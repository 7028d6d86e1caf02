import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { useServerFeatures } from '../../sync/server-features.ts';
import { SwitchRow } from '../../ui/inputs/switch-row.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';

interface PaymentLinkCardProps {
  value: boolean;
  onChange: (shouldAddPaymentLink: boolean) => void;
}

/** A draft invoice's payment link switch, or a link to Integrations while Stripe is not connected. */
export function PaymentLinkCard({ value, onChange }: PaymentLinkCardProps): ReactElement | null {
  const { cardPaymentStatus } = useBusiness();
  if (!useServerFeatures().cardPayments) return null;
  return (
    <Card>
      {cardPaymentStatus === 'active' ? (
        <SwitchRow label="Add payment link" hint="They can pay by card" value={value} onChange={onChange} />
      ) : (
        <Row
          title="Add payment link"
          subtitle="Connect Stripe to take cards"
          onPress={() => router.push('/settings/integrations')}
        />
      )}
    </Card>
  );
}
