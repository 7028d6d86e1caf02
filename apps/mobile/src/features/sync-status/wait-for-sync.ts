import { TimeoutError } from 'es-toolkit/error';
import { withTimeout } from 'es-toolkit/promise';
import type { SyncEngine } from '../../sync/sync-engine.ts';

/** Syncs, and resolves false if that takes longer than `timeoutMs`. The sync then continues in the background. */
export async function waitForSync(sync: Pick<SyncEngine, 'flush'>, timeoutMs: number): Promise<boolean> {
  try {
    await withTimeout(() => sync.flush(), timeoutMs);
    return true;
  } catch (error) {
    if (error instanceof TimeoutError) return false;
    throw error;
  }
}
