import { splitImportBatches, type ImportedClient } from '@trade-service/domain';
import { useRef, useState } from 'react';
import { useServices } from '../../services/services-context.ts';
import { formatCount } from '../../ui/format-count.ts';
import { useLeaveGuard } from '../../ui/forms/use-leave-guard.ts';
import { goBack } from '../../ui/layout/headers.tsx';
import { useAction } from '../../ui/use-action.ts';

export interface ClientImport {
  run: (clients: ImportedClient[]) => void;
  isRunning: boolean;
  /** Null until the first run. */
  progress: { doneCount: number; totalCount: number } | null;
}

interface ClientImportOptions {
  batchSize: number;
  saveBatch: (clients: ImportedClient[]) => Promise<unknown>;
}

/** Saves clients in batches, and then closes the screen. After a failure, the next run saves only the rest. */
export function useClientImport({ batchSize, saveBatch }: ClientImportOptions): ClientImport {
  const { feedback } = useServices();
  const [progress, setProgress] = useState<ClientImport['progress']>(null);
  const [savedIds] = useState(() => new Set<string>());
  const isStoppedRef = useRef(false);

  const navigateUnguarded = useLeaveGuard(progress !== null, async () => {
    isStoppedRef.current = await feedback.confirm({
      title: 'Stop importing?',
      message: 'The clients imported so far will stay. Import again later to add the rest.',
      confirmLabel: 'Stop',
      cancelLabel: 'Keep going',
      isDestructive: true,
    });
    return isStoppedRef.current;
  });

  const { run, isRunning } = useAction(async (clients: ImportedClient[]) => {
    const remainingClients = clients.filter(({ clientId }) => !savedIds.has(clientId));
    const totalCount = savedIds.size + remainingClients.length;
    setProgress({ doneCount: savedIds.size, totalCount });
    for (const batch of splitImportBatches(remainingClients, batchSize)) {
      await saveBatch(batch);
      if (isStoppedRef.current) return;
      for (const { clientId } of batch) savedIds.add(clientId);
      setProgress({ doneCount: savedIds.size, totalCount });
    }
    feedback.playSuccessHaptic();
    feedback.showToast(`${formatCount(totalCount, 'client')} imported`, 'success');
    navigateUnguarded(goBack);
  });

  return { run, isRunning, progress };
}
