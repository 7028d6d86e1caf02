import { DomainError } from '@trade-service/domain';
import { useServices } from '../../services/services-context.ts';
import { useSyncStatus } from '../../sync/account-context.ts';
import { useAction, type AsyncAction } from '../../ui/use-action.ts';
import { useSessionManager } from '../auth/session-context.ts';

/** Deletes the account after a confirmation whose text is `message`. */
export function useDeleteAccount(message: string): AsyncAction<[]> {
  const { feedback } = useServices();
  const sessionManager = useSessionManager();
  const isOnline = useSyncStatus((status) => status.isOnline);

  return useAction(async () => {
    if (isOnline === false) throw new DomainError('offline', 'The device has no network connection');
    const isConfirmed = await feedback.confirm({
      title: 'Delete your account?',
      message,
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep account',
      isDestructive: true,
    });
    if (isConfirmed) await sessionManager.deleteAccount();
  });
}
