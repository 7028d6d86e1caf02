import type { Business } from '@trade-service/domain';
import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../services/services-context.ts';
import type { Account } from './account.ts';
import type { SyncStatus } from './sync-engine.ts';

export const AccountContext = createContext<Account | null>(null);
export const BusinessContext = createContext<Business | null>(null);

export const TodayContext = createContext<string | null>(null);

export const NowContext = createContext<string | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useBusiness(): Business {
  return useRequiredContext(BusinessContext, 'BusinessContext');
}

/** Returns the date in the business's time zone. */
export function useToday(): string {
  return useRequiredContext(TodayContext, 'TodayContext');
}

/** Returns the current instant, which advances every 30 seconds. */
export function useNow(): string {
  return useRequiredContext(NowContext, 'NowContext');
}

export function useSyncStatus<Value>(select: (status: SyncStatus) => Value): Value {
  return useStore(useAccount().sync.status, select);
}
