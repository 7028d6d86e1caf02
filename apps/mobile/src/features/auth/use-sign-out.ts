import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { getSyncSummary } from '../../sync/sync-summary.ts';
import { formatCount } from '../../ui/format-count.ts';
import { useAction, type AsyncAction } from '../../ui/use-action.ts';
import { useSessionManager } from './session-context.ts';

/** Signs out, after a warning if the phone holds work that the server lacks. */
export function useSignOut(): AsyncAction<[]> {
  const { feedback } = useServices();
  const { database } = useAccount();
  const sessionManager = useSessionManager();

  return useAction(async () => {
    const { pendingCount, issueCount } = await getSyncSummary(database.reader);
    const unsyncedCount = pendingCount + issueCount;
    const isConfirmed =
      unsyncedCount === 0 ||
      (await feedback.confirm({
        title: `${formatCount(unsyncedCount, 'change')} not synced yet`,
        message: "Unsynced work is only on this phone. It won't be backed up until you sign in here again.",
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (isConfirmed) await sessionManager.signOut();
  });
}
