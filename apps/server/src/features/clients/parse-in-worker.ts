import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { buildRefusal, type ParsedClientCsv } from './parse-client-csv.ts';

/** Runs `parseClientCsv` on its own thread, because a large file would block every other request for seconds. */
export async function parseInWorker(bytes: Uint8Array, timeoutMs: number): Promise<ParsedClientCsv> {
  const worker = new Worker(new URL('./parse-worker.ts', import.meta.url), { workerData: bytes });
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const [result] = (await once(worker, 'message', { signal })) as [ParsedClientCsv];
    return result;
  } catch (error) {
    if (!signal.aborted) throw error;
    return buildRefusal('This file took too long to read. Split it into smaller files, and import each one.');
  } finally {
    await worker.terminate();
  }
}
