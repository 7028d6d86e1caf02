import type { FileDownloader } from '../../services/file-transfer.ts';

export const STALL_TIMEOUT_MS = 60_000;
const TICK_MS = 5000;

/** Returns a downloader that aborts once no bytes have arrived for `STALL_TIMEOUT_MS`. */
export function abortOnStall(fileDownloader: FileDownloader): FileDownloader {
  return {
    async download({ signal, onProgress, ...download }) {
      const controller = new AbortController();
      const abortDownload = (): void => controller.abort();
      signal.addEventListener('abort', abortDownload);
      if (signal.aborted) abortDownload();

      // Ticks are counted, because one timeout would fire on resuming an app whose download went on in the background.
      let idleMs = 0;
      const timer = setInterval(() => {
        idleMs += TICK_MS;
        if (idleMs >= STALL_TIMEOUT_MS) abortDownload();
      }, TICK_MS);

      try {
        return await fileDownloader.download({
          ...download,
          signal: controller.signal,
          onProgress(byteCount) {
            idleMs = 0;
            onProgress(byteCount);
          },
        });
      } finally {
        clearInterval(timer);
        signal.removeEventListener('abort', abortDownload);
      }
    },
  };
}
