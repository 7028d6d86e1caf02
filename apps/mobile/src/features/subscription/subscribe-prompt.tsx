import type { CreationBlock } from '@trade-service/domain';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../../ui/buttons/button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { EditorHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Sheet, useCloseSheet } from '../../ui/overlays/sheet.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { LapsedAccessSection } from './lapsed-access-section.tsx';
import { PlanCard } from './plan-card.tsx';
import { StatusCard } from './status-card.tsx';
import { useSubscription } from './subscription-context.ts';
import { useBillingPages } from './use-billing-pages.ts';
import { useSubscriptionSummary } from './use-subscription-summary.ts';

const UNVERIFIED_TITLE = 'Connect to keep creating';
const UNVERIFIED_MESSAGE =
  "We haven't been able to check your subscription for 3 days. Until you have reception, you can still finish visits, edit and record payments.";

/** Takes the place of a creation screen, which appears as soon as the block lifts. */
export function SubscribePromptScreen({ block }: { block: CreationBlock }): ReactElement {
  const { requestRefresh } = useSubscription();
  const summary = useSubscriptionSummary();
  const { openCheckout } = useBillingPages();
  useEffect(requestRefresh, [requestRefresh]);
  const header = <EditorHeader title="" closeLabel="Not now" />;

  if (block === 'subscription_unverified') {
    const action = { label: 'Try again', icon: RotateCw, onPress: requestRefresh };
    return (
      <Screen header={header}>
        <ScrollBody>
          <EmptyState icon={WifiOff} title={UNVERIFIED_TITLE} message={UNVERIFIED_MESSAGE} action={action} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button label="Subscribe" isBusy={openCheckout.isRunning} onPress={openCheckout.run} />}
    >
      <ScrollBody>
        {summary && <StatusCard summary={summary} />}
        <PlanCard hasFeatures />
        <LapsedAccessSection />
      </ScrollBody>
    </Screen>
  );
}

export function SubscribePromptSheet({ block, onClose }: { block: CreationBlock; onClose: () => void }): ReactElement {
  const summary = useSubscriptionSummary();
  const { openCheckout } = useBillingPages();

  if (block === 'subscription_unverified' || !summary) {
    return (
      <Sheet title={UNVERIFIED_TITLE} subtitle={UNVERIFIED_MESSAGE} onClose={onClose}>
        <DismissButton />
      </Sheet>
    );
  }
  return (
    <Sheet title={summary.headline} subtitle={summary.detail} onClose={onClose}>
      <PlanCard />
      <SheetButtons onSubscribe={openCheckout.run} />
    </Sheet>
  );
}

function DismissButton(): ReactElement {
  const closeSheet = useCloseSheet();
  return <Button label="Got it" onPress={() => closeSheet()} />;
}

function SheetButtons({ onSubscribe }: { onSubscribe: () => void }): ReactElement {
  const closeSheet = useCloseSheet();
  return (
    <>
      <Button label="Subscribe" onPress={() => closeSheet(onSubscribe)} />
      <TextButton label="Not now" onPress={() => closeSheet()} />
    </>
  );
}
