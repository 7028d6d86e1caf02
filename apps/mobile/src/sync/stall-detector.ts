import { DomainError } from '@trade-service/domain';
import type { Fetch } from '../services/services.ts';

const BASE_STALL_TIMEOUT_MS = 10_000;
/** Below the request timeout, after which a flush would go on to wait for a second sync. */
const MAX_STALL_TIMEOUT_MS = 39_000;
/** `fetch` reports no upload progress, so bytes in flight count as progressing at 40 kbit/s. */
const MIN_UPLOAD_BYTES_PER_MS = 5;
const SYNC_URL_PATTERN = /\/api\/sync\/(push|pull)$/;

/** Detects a push or pull whose response is overdue for the number of bytes being uploaded. */
export interface StallDetector {
  /** The `fetch` for all of the account's requests, which share one uplink. */
  fetch: Fetch;
  /** Settles as `work` does, or rejects with `server_unavailable` once a request stalls. That request continues. */
  rejectOnStall(work: Promise<void>): Promise<void>;
  /** Aborts the request that has stalled, if any, so that the next sync does not wait for its timeout. */
  abortStalledRequest(): void;
}

export function createStallDetector(fetch: Fetch): StallDetector {
  const stallListeners = new Set<(error: DomainError) => void>();
  let uploadingByteCount = 0;
  // Pushes and pulls never overlap, so at most one has stalled.
  let stalledController: AbortController | null = null;

  const fetchWithStallTimer: Fetch = async (url, options) => {
    const controller = new AbortController();
    options.signal.addEventListener('abort', () => controller.abort());
    if (options.signal.aborted) controller.abort();

    const uploadMs = uploadingByteCount / MIN_UPLOAD_BYTES_PER_MS;
    const timeoutMs = Math.min(BASE_STALL_TIMEOUT_MS + uploadMs, MAX_STALL_TIMEOUT_MS);
    const timer = setTimeout(() => {
      stalledController = controller;
      const error = new DomainError('server_unavailable', `${url} got no response in ${timeoutMs} ms`);
      for (const listener of stallListeners) listener(error);
    }, timeoutMs);
    try {
      return await fetch(url, { ...options, signal: controller.signal });
    } finally {
      clearTimeout(timer);
      stalledController = null;
    }
  };

  return {
    async fetch(url, options) {
      const byteCount = options.body?.length ?? 0;
      uploadingByteCount += byteCount;
      try {
        return await (SYNC_URL_PATTERN.test(url) ? fetchWithStallTimer(url, options) : fetch(url, options));
      } finally {
        uploadingByteCount -= byteCount;
      }
    },

    rejectOnStall: (work) =>
      new Promise((resolve, reject) => {
        stallListeners.add(reject);
        work.finally(() => stallListeners.delete(reject)).then(resolve, reject);
      }),

    abortStalledRequest: () => stalledController?.abort(),
  };
}
