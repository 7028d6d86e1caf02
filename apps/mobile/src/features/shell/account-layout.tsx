import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { findBusiness } from '../../database/find-business.ts';
import { useServices } from '../../services/services-context.ts';
import { AccountContext, useAccount } from '../../sync/account-context.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { ErrorState } from '../../ui/states/empty-state.tsx';
import { useSessionState } from '../auth/session-context.ts';
import { SetupScreen } from '../business/setup-screen.tsx';
import { VisitActionsProvider } from '../jobs/visit-actions-provider.tsx';
import { PushListener } from '../notifications/push-listener.tsx';
import { PhotoRecovery } from '../photos/photo-recovery.tsx';
import { renderGatedScreen } from '../subscription/subscription-gates.tsx';
import { SubscriptionProvider } from '../subscription/subscription-provider.tsx';
import { FirstSyncScreen } from '../sync-status/first-sync-screen.tsx';
import { BusinessProvider } from './business-provider.tsx';
import { CenteredScreen } from './centered-screen.tsx';

/** Everything behind sign-in: setup for a new owner, and otherwise the app. */
export function AccountLayout(): ReactElement | null {
  const state = useSessionState();
  if (state.status !== 'signedIn') return null;
  return (
    <AccountContext value={state.account}>
      {state.session.hasBusiness ? <BusinessStack /> : <SetupScreen />}
    </AccountContext>
  );
}

function BusinessStack(): ReactElement | null {
  useSyncConditions();
  const query = useLiveQuery(findBusiness, null);
  if (query.status === 'loading') return null;
  if (query.status === 'error') {
    return (
      <CenteredScreen>
        <ErrorState onRetry={query.retry} />
      </CenteredScreen>
    );
  }
  if (!query.data) return <FirstSyncScreen />;

  return (
    <BusinessProvider business={query.data}>
      <SubscriptionProvider>
        <VisitActionsProvider>
          <Stack screenOptions={{ headerShown: false }} screenLayout={renderGatedScreen}>
            <Stack.Screen name="(tabs)" />
          </Stack>
        </VisitActionsProvider>
        <PushListener />
        <PhotoRecovery />
      </SubscriptionProvider>
    </BusinessProvider>
  );
}

function useSyncConditions(): void {
  const { network } = useServices();
  const { sync } = useAccount();
  useEffect(() => {
    const unsubscribeFromNetwork = network.subscribe((isOnline) => sync.setConditions({ isOnline }));
    const appStateSubscription = AppState.addEventListener('change', (appState) =>
      sync.setConditions({ isInForeground: appState !== 'background' }),
    );
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [network, sync]);
}
