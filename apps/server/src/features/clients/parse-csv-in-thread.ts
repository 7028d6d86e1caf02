import type { WorkerThread } from '../../worker/worker-thread.ts';
import { buildRefusal, type ParsedClientCsv } from './parsed-client-csv.ts';

export async function parseCsvInThread(
  workerThread: WorkerThread,
  businessId: string,
  { bytes, timeoutMs }: { bytes: Uint8Array; timeoutMs: number },
): Promise<ParsedClientCsv> {
  const moduleUrl = import.meta.resolve('./parse-client-csv.ts');
  const call = { moduleUrl, exportName: 'parseClientCsv', parameters: [bytes], timeoutMs };
  try {
    return await workerThread.run(businessId, call);
  } catch (error) {
    if (!(error instanceof Error) || error.name !== 'AbortError') throw error;
    return buildRefusal('This file took too long to read. Split it into smaller files, and import each one.');
  }
}
