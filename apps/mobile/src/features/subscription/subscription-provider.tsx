import { subscriptionFieldsSchema } from '@trade-service/domain';
import { useCallback, useEffect, useMemo, useReducer, type PropsWithChildren, type ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness, useSyncStatus, useToday } from '../../sync/account-context.ts';
import { createRetryingTask } from '../../sync/retrying-task.ts';
import { cacheSubscription, findCachedSubscription } from '../../sync/subscription-cache.ts';
import { useLiveQuery } from '../../sync/use-live-query.ts';
import { useCloseOverlays } from '../../ui/overlays/overlay-stack.tsx';
import { LapseHandlerContext } from '../../ui/use-action.ts';
import { useSessionToken } from '../auth/session-context.ts';
import { openSubscription } from './open-subscription.ts';
import { SubscriptionContext } from './subscription-context.ts';

/** Provides the cached subscription, and keeps it current without ever making a screen wait for the network. */
export function SubscriptionProvider({ children }: PropsWithChildren): ReactElement | null {
  const requestRefresh = useSubscriptionRefresh();
  const query = useLiveQuery(findCachedSubscription, null);
  const cache = query.status === 'success' ? query.data : null;
  const state = useMemo(() => ({ cache, requestRefresh }), [cache, requestRefresh]);
  const closeOverlays = useCloseOverlays('Discard your changes and subscribe?');
  const handleLapse = useCallback(
    () => void closeOverlays().then((areClosed) => areClosed && openSubscription()),
    [closeOverlays],
  );
  if (query.status === 'loading') return null;
  return (
    <SubscriptionContext value={state}>
      <LapseHandlerContext value={handleLapse}>{children}</LapseHandlerContext>
    </SubscriptionContext>
  );
}

/** Reads at launch, on resuming or reconnecting, each day, and when a sync shows that the subscription has changed. */
function useSubscriptionRefresh(): () => void {
  const { billing, clock } = useServices();
  const { database } = useAccount();
  const token = useSessionToken();
  const today = useToday();
  const syncedFieldsText = JSON.stringify(subscriptionFieldsSchema.safeParse(useBusiness()).data);
  const canRead = useSyncStatus(({ isOnline, isInForeground }) => isOnline === true && isInForeground);
  const isSyncFailing = useSyncStatus(({ errorCode }) => errorCode !== null);
  const [requestCount, requestRefresh] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!canRead || token === null) return;
    const controller = new AbortController();
    const readTask = createRetryingTask(async () => {
      const cache = { subscription: await billing.getSubscription(token), readAt: clock.now() };
      // A later read has started, or the owner has signed out.
      if (!controller.signal.aborted) await database.write((transaction) => cacheSubscription(transaction, cache));
    }, controller.signal);
    readTask.request();
    return () => controller.abort();
  }, [billing, clock, database, token, canRead, isSyncFailing, today, syncedFieldsText, requestCount]);

  return requestRefresh;
}
