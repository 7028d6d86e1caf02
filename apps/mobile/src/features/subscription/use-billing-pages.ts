import { DomainError } from '@trade-service/domain';
import { useServices } from '../../services/services-context.ts';
import { useSyncStatus } from '../../sync/account-context.ts';
import { useAction, type AsyncAction } from '../../ui/use-action.ts';
import { useSessionToken } from '../auth/session-context.ts';
import { useSubscription } from './subscription-context.ts';

export function useBillingPages(): { openCheckout: AsyncAction<[]>; openPortal: AsyncAction<[]> } {
  const { billing } = useServices();
  const token = useSessionToken();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const { requestRefresh } = useSubscription();

  async function openPage(open: (sessionToken: string) => Promise<void>): Promise<void> {
    if (!isOnline) throw new DomainError('offline', 'The device has no network connection');
    try {
      if (token !== null) await open(token);
    } finally {
      requestRefresh();
    }
  }

  return {
    openCheckout: useAction(() => openPage(billing.openCheckout)),
    openPortal: useAction(() => openPage(billing.openPortal)),
  };
}
