import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { FileDownload } from '../../services/file-transfer.ts';
import { abortOnStall, STALL_TIMEOUT_MS } from './abort-on-stall.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Starts a download that never finishes, and returns what the underlying downloader was given. */
function startDownload(signal = new AbortController().signal): Promise<FileDownload> {
  return new Promise((resolve) => {
    const downloader = abortOnStall({ download: (download) => new Promise(() => resolve(download)) });
    void downloader.download({ url: '', headers: {}, path: '', signal, onProgress: vi.fn() });
  });
}

test('a download that receives nothing is aborted', async () => {
  const { signal } = await startDownload();

  vi.advanceTimersByTime(STALL_TIMEOUT_MS);

  expect(signal.aborted).toBe(true);
});

test('a slow download continues while bytes arrive', async () => {
  const { signal, onProgress } = await startDownload();

  for (let byteCount = 1; byteCount <= 10; byteCount += 1) {
    vi.advanceTimersByTime(STALL_TIMEOUT_MS / 2);
    onProgress(byteCount);
  }

  expect(signal.aborted).toBe(false);
});

test("the caller's signal aborts the download", async () => {
  const controller = new AbortController();
  const { signal } = await startDownload(controller.signal);

  controller.abort();

  expect(signal.aborted).toBe(true);
});
