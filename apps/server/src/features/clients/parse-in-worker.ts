import { Piscina } from 'piscina';
import { buildRefusal, type ParsedClientCsv } from './parse-client-csv.ts';

const IDLE_TIMEOUT_MS = 2000;

/** `timeoutMs` includes the wait for the files that came earlier. */
export type WorkerParser = (bytes: Uint8Array, timeoutMs: number) => Promise<ParsedClientCsv>;

/**
 * Runs `parseClientCsv` on a thread, because a large file would block every other request for seconds.
 * The thread parses one file at a time, and exits soon after the last.
 */
export function createWorkerParser(): WorkerParser {
  const pool = new Piscina<Uint8Array, ParsedClientCsv>({
    filename: import.meta.resolve('./parse-worker.ts'),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    // Decoding a file of the largest size takes about 430 MB. With V8's default limits, garbage takes more again.
    resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 768 },
  });

  return async (bytes, timeoutMs) => {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await pool.run(bytes, { signal });
    } catch (error) {
      if (!signal.aborted) throw error;
      return buildRefusal('This file took too long to read. Split it into smaller files, and import each one.');
    }
  };
}
