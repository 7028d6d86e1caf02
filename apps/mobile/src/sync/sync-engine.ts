import { changePollResponseSchema, DomainError, getErrorCode, type ErrorCode } from '@trade-service/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiClient } from './api-client.ts';
import { uploadFiles } from './files.ts';
import { getSyncState } from './pull-changes.ts';
import { createRetryingTask } from './retrying-task.ts';
import type { StallDetector } from './stall-detector.ts';
import type { SyncDependencies } from './sync-dependencies.ts';
import { syncOnce } from './sync-once.ts';

export interface SyncStatus {
  /** Null until the device first reports. */
  isOnline: boolean | null;
  isInForeground: boolean;
  /** Why the last sync failed, or null if it succeeded. */
  errorCode: ErrorCode | null;
}

export interface SyncEngine {
  status: StoreApi<SyncStatus>;
  /** Reports a change of connectivity or app state. The engine is idle until it is told that it is online. */
  setConditions(conditions: Partial<Pick<SyncStatus, 'isOnline' | 'isInForeground'>>): void;
  /** Starts a sync and any uploads in the background. */
  requestSync(): void;
  /**
   * Resolves once the edits made so far are on the server, and the server's changes are on the phone.
   * Rejects with `server_unavailable` as soon as a request stalls; the sync then continues in the background.
   */
  flush(): Promise<void>;
}

interface SyncEngineOptions {
  stallDetector: StallDetector;
  /** The client for the uploads that no user waits for. */
  backgroundApi: ApiClient;
  signal: AbortSignal;
}

/** Decides when to sync: after an edit, on reconnecting or resuming, when the long poll reports a change, and on retry. */
export function createSyncEngine(
  dependencies: SyncDependencies,
  { stallDetector, backgroundApi, signal }: SyncEngineOptions,
): SyncEngine {
  const status = createStore<SyncStatus>(() => ({ isOnline: null, isInForeground: true, errorCode: null }));

  function assertOnline(): void {
    if (!status.getState().isOnline) throw new DomainError('offline', 'The device has no network connection');
  }

  const syncTask = createRetryingTask(async () => {
    assertOnline();
    try {
      await syncOnce(dependencies);
      status.setState({ errorCode: null });
    } catch (error) {
      status.setState({ errorCode: getErrorCode(error) });
      throw error;
    }
    // A push can queue files.
    uploadTask.request();
    pollTask.request();
  }, signal);

  const uploadTask = createRetryingTask(async () => {
    assertOnline();
    await uploadFiles({ ...dependencies, api: backgroundApi });
  }, signal);

  const pollTask = createRetryingTask(async () => {
    const { isOnline, isInForeground } = status.getState();
    const { cursor } = await getSyncState(dependencies.database.reader);
    if (!isOnline || !isInForeground || !cursor) return;
    const { hasChanges } = await dependencies.api
      .post('/api/sync/poll', { cursor }, changePollResponseSchema)
      .catch((error: unknown) => {
        // An idle app makes no other request that would tell it.
        if (getErrorCode(error) === 'update_required') status.setState({ errorCode: 'update_required' });
        throw error;
      });
    if (hasChanges) await syncTask.run();
    else pollTask.request();
  }, signal);

  function requestSync(): void {
    syncTask.request();
    uploadTask.request();
  }

  return {
    status,
    requestSync,
    setConditions(conditions) {
      status.setState(conditions);
      requestSync();
    },
    flush() {
      stallDetector.abortStalledRequest();
      return stallDetector.rejectOnStall(syncTask.run());
    },
  };
}
