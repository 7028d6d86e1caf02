import { getErrorCode, type Business } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useEffect, useState, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { useServerFeatures } from '../../sync/server-features.ts';
import { Badge, type BadgeProps } from '../../ui/badge.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { describeFailure, useAction } from '../../ui/use-action.ts';
import { Benefit } from './benefit.tsx';
import { DisconnectStripeButton } from './disconnect-stripe-button.tsx';
import { refreshStripeStatus, startStripeOnboarding } from './stripe-commands.ts';
import { UnavailableCard } from './unavailable-card.tsx';

const DASHBOARD_URL = 'https://dashboard.stripe.com';

const cardPaymentStates: Record<Business['cardPaymentStatus'], { badge: BadgeProps; message: string }> = {
  disconnected: {
    badge: { label: 'Not connected', tone: 'neutral' },
    message: 'Let clients pay an invoice by card, straight from its link.',
  },
  onboarding: {
    badge: { label: 'Unfinished', tone: 'warning' },
    message: 'Stripe needs a few more details before clients can pay you by card.',
  },
  pending: {
    badge: { label: 'In review', tone: 'info' },
    message: "Stripe is checking your details. There's nothing more for you to do.",
  },
  active: {
    badge: { label: 'Connected', tone: 'success' },
    message: 'Invoices you send now come with a Pay by card button. Make refunds in Stripe, and they show here too.',
  },
  rejected: {
    badge: { label: 'Declined', tone: 'danger' },
    message: "Stripe can't take card payments for this account. Open Stripe to find out why.",
  },
};

const BENEFITS = [
  'The money goes to your own Stripe account.',
  'Invoices mark themselves paid, and the client gets a receipt.',
  "You pay Stripe's fees. We add none, and clients pay no surcharge.",
];

export function StripeCard(): ReactElement {
  if (useServerFeatures().cardPayments) return <StripeAccountCard />;
  return <UnavailableCard icon={CreditCard} title="Stripe" message="Card payments aren't available right now." />;
}

function StripeAccountCard(): ReactElement {
  const account = useAccount();
  const { cardPaymentStatus: status } = useBusiness();
  const refreshFailure = useStatusRefresh();
  const { badge, message } = cardPaymentStates[status];
  const isConnected = status !== 'disconnected';

  const connectAccount = useAction(async () => Linking.openURL(await startStripeOnboarding(account)));
  const openDashboard = useAction(() => Linking.openURL(DASHBOARD_URL));

  return (
    <Card>
      <Row
        leading={<IconTile icon={CreditCard} tone="info" />}
        title="Stripe"
        subtitle="Card payments"
        lineCount={2}
        trailing={<Badge {...badge} />}
      />
      <View style={styles.body}>
        <Text>{message}</Text>
        {!isConnected && BENEFITS.map((benefit) => <Benefit key={benefit} text={benefit} />)}
        {isConnected && refreshFailure !== null && (
          <Notice tone="warning" icon={CircleAlert} title="This may be out of date" detail={refreshFailure} />
        )}
        {status === 'disconnected' || status === 'onboarding' ? (
          <Button
            label={isConnected ? 'Continue setup' : 'Connect Stripe'}
            isBusy={connectAccount.isRunning}
            onPress={connectAccount.run}
          />
        ) : (
          <Button label="Open Stripe" variant="secondary" icon={ExternalLink} onPress={openDashboard.run} />
        )}
        {isConnected && <DisconnectStripeButton />}
      </View>
    </Card>
  );
}

/** Has the server read the account's state from Stripe when the screen opens. Returns why that failed, if it did. */
function useStatusRefresh(): string | null {
  const account = useAccount();
  const [failure, setFailure] = useState<string | null>(null);
  useEffect(() => {
    refreshStripeStatus(account).catch((error: unknown) => {
      // The screen's banner already reports that the phone is offline.
      if (getErrorCode(error) !== 'offline') setFailure(describeFailure(error));
    });
  }, [account]);
  return failure;
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg },
});
