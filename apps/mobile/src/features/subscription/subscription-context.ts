import { findCreationBlock, type CachedSubscription, type CreationBlock } from '@trade-service/domain';
import { createContext } from 'react';
import { useRequiredContext } from '../../services/services-context.ts';
import { useNow } from '../../sync/account-context.ts';

export interface SubscriptionState {
  /** Null until the first read on this phone. */
  cache: CachedSubscription | null;
  /** Reads the subscription again, in the background. */
  requestRefresh: () => void;
}

export const SubscriptionContext = createContext<SubscriptionState | null>(null);

export function useSubscription(): SubscriptionState {
  return useRequiredContext(SubscriptionContext, 'SubscriptionContext');
}

export function useCreationBlock(): CreationBlock | null {
  return findCreationBlock(useSubscription().cache, useNow());
}
