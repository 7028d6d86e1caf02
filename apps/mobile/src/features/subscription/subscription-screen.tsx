import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, type ReactElement } from 'react';
import { ButtonRow } from '../../ui/buttons/button-row.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { EmptyState, ErrorState } from '../../ui/states/empty-state.tsx';
import type { SubscriptionSummary } from './describe-subscription.ts';
import { LapsedAccessSection } from './lapsed-access-section.tsx';
import { PlanCard } from './plan-card.tsx';
import { StatusCard } from './status-card.tsx';
import { useSubscription } from './subscription-context.ts';
import { useBillingPages } from './use-billing-pages.ts';
import { useSubscriptionSummary } from './use-subscription-summary.ts';

export function SubscriptionScreen(): ReactElement {
  const { cache, requestRefresh } = useSubscription();
  const summary = useSubscriptionSummary();
  useEffect(requestRefresh, [requestRefresh]);

  return (
    <Screen header={<BackHeader title="Subscription" />} footer={summary && <BillingButtons summary={summary} />}>
      <ScrollBody>
        {cache === null && <ErrorState onRetry={requestRefresh} />}
        {cache?.subscription.isBillingEnabled === false && (
          <EmptyState
            icon={Sparkles}
            title="Subscribing is unavailable"
            message="There's nothing to pay for now, and everything in the app keeps working."
          />
        )}
        {summary && <StatusCard summary={summary} />}
        {summary && <PlanCard hasFeatures />}
        {(summary?.phase === 'expired' || summary?.phase === 'cancelling') && <LapsedAccessSection />}
      </ScrollBody>
    </Screen>
  );
}

function BillingButtons({ summary: { phase, hasEverSubscribed } }: { summary: SubscriptionSummary }): ReactElement {
  const { openCheckout, openPortal } = useBillingPages();
  const portalProps = { isBusy: openPortal.isRunning, onPress: openPortal.run };
  if (phase === 'pastDue') return <Button label="Update card" {...portalProps} />;
  if (phase === 'active' || phase === 'cancelling') return <Button label="Manage" {...portalProps} />;
  return (
    <ButtonRow>
      {hasEverSubscribed && <Button label="Manage" variant="secondary" {...portalProps} />}
      <Button label="Subscribe" shouldGrow isBusy={openCheckout.isRunning} onPress={openCheckout.run} />
    </ButtonRow>
  );
}
