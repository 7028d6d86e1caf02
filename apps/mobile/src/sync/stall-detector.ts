import { DomainError } from '@trade-service/domain';
import { debounce } from 'es-toolkit/function';
import type { Fetch, Services } from '../services/services.ts';
import { createTimeoutError } from './api-client.ts';
import { createChildController } from './create-child-controller.ts';
import { monitorConnection } from './monitor-connection.ts';
import { createUploadScheduler } from './upload-scheduler.ts';

const BASE_STALL_TIMEOUT_MS = 10_000;
/** Below the request timeout, after which a flush would go on to wait for a second sync. */
const MAX_STALL_TIMEOUT_MS = 39_000;
/** `fetch` reports no upload progress, so bytes in flight count as progressing at 40 kbit/s. */
const MIN_UPLOAD_BYTES_PER_MS = 5;

/** Ends the user's wait for a sync or a command soon after the connection hangs. */
export interface StallDetector {
  /** The `fetch` for every request but a background upload. It aborts a command whose connection has stalled. */
  fetch: Fetch;
  /** The `fetch` for background uploads, which yield the uplink to a flush or a command. */
  backgroundFetch: Fetch;
  /** Settles as `work` does, or rejects with `server_unavailable` once a push or pull stalls. That request continues. */
  rejectOnStall(work: Promise<void>): Promise<void>;
  /** Aborts the push or pull that has stalled, if any, so that the next sync does not wait for its timeout. */
  abortStalledRequest(): void;
}

export function createStallDetector({ fetch, serverUrl }: Pick<Services, 'fetch' | 'serverUrl'>): StallDetector {
  const uploadScheduler = createUploadScheduler(fetch);
  const stallListeners = new Set<(error: DomainError) => void>();
  let uploadingByteCount = 0;
  // Pushes and pulls never overlap, so at most one is in flight.
  let restartSyncTimer: (() => void) | null = null;
  let stalledController: AbortController | null = null;

  const getStallTimeoutMs = (): number =>
    Math.min(BASE_STALL_TIMEOUT_MS + uploadingByteCount / MIN_UPLOAD_BYTES_PER_MS, MAX_STALL_TIMEOUT_MS);

  const fetchSyncRequest: Fetch = async (url, options) => {
    const controller = createChildController(options.signal);
    const timeoutMs = getStallTimeoutMs();
    const startTimer = debounce(() => {
      stalledController = controller;
      const error = new DomainError('server_unavailable', `${url} got no response in ${timeoutMs} ms`);
      for (const listener of stallListeners) listener(error);
    }, timeoutMs);
    startTimer();
    restartSyncTimer = startTimer;
    try {
      return await fetch(url, { ...options, signal: controller.signal });
    } finally {
      startTimer.cancel();
      restartSyncTimer = null;
      stalledController = null;
    }
  };

  // A command can wait on a mail server, Stripe or Xero, so a late response alone does not show a stall.
  const fetchCommand: Fetch = async (url, options) => {
    const controller = createChildController(options.signal);
    const onStall = (): void => controller.abort();
    const stopMonitoring = monitorConnection({ fetch, serverUrl, getTimeoutMs: getStallTimeoutMs, onStall });
    try {
      return await uploadScheduler.prioritize(fetch(url, { ...options, signal: controller.signal }));
    } catch (error) {
      const hasStalled = controller.signal.aborted && !options.signal.aborted;
      throw hasStalled ? createTimeoutError(`The connection stalled during ${options.method} ${url}`) : error;
    } finally {
      stopMonitoring();
    }
  };

  function selectFetch(url: string, method: string): Fetch {
    if (/\/api\/sync\/(push|pull)$/.test(url)) return fetchSyncRequest;
    const isImageDownload = method === 'GET' && url.includes('/api/files/');
    return isImageDownload || url.includes('/api/sync/') ? fetch : fetchCommand;
  }

  return {
    async fetch(url, options) {
      const byteCount = options.body?.length ?? 0;
      uploadingByteCount += byteCount;
      try {
        return await selectFetch(url, options.method)(url, options);
      } finally {
        uploadingByteCount -= byteCount;
      }
    },

    backgroundFetch: uploadScheduler.fetch,

    rejectOnStall(work) {
      // The time that the request in flight has spent behind a background upload does not show a stall.
      if (uploadScheduler.isUploading()) restartSyncTimer?.();
      return uploadScheduler.prioritize(
        new Promise((resolve, reject) => {
          stallListeners.add(reject);
          work.finally(() => stallListeners.delete(reject)).then(resolve, reject);
        }),
      );
    },

    abortStalledRequest: () => stalledController?.abort(),
  };
}
