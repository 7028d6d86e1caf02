import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useAction, type AsyncAction } from '../../ui/use-action.ts';
import { waitForSync } from './wait-for-sync.ts';

/** Without it, a spinner can last for two request timeouts: that of the sync in flight, and that of the next. */
const SPINNER_TIMEOUT_MS = 10_000;

/** The action behind Sync now, Try again and pull to refresh. */
export function useSyncNow(): AsyncAction<[]> {
  const { feedback } = useServices();
  const { sync } = useAccount();
  return useAction(async () => {
    const hasFinished = await waitForSync(sync, SPINNER_TIMEOUT_MS);
    if (!hasFinished) feedback.showToast('Still trying to sync', 'progress');
  });
}
