import { deserialize, serialize } from 'node:v8';
import { Mutex } from 'es-toolkit';
import { Piscina } from 'piscina';
import { createKeyedMutex } from '../database/keyed-mutex.ts';

const IDLE_TIMEOUT_MS = 60 * 60_000;

/** A call of an exported function. A function cannot be passed to a thread, so it is named. */
export interface ThreadCall {
  moduleUrl: string;
  exportName: string;
  parameters: unknown[];
  /** Excludes the wait for earlier calls. A call that exceeds it rejects with an `AbortError`. */
  timeoutMs?: number;
}

/**
 * Renders PDFs and parses CSV files off the event loop, where they would block every request.
 * They share one thread, because each thread loads its own copy of the domain.
 */
export interface WorkerThread {
  /** Businesses take turns, so a call waits for at most one call of each other business. */
  run<Result>(businessId: string, call: ThreadCall): Promise<Result>;
  stop(): Promise<void>;
}

/** The thread starts with the first call, and again after a crash or a timeout. */
export function createWorkerThread(): WorkerThread {
  const businessMutex = createKeyedMutex();
  const threadMutex = new Mutex();
  const pool = new Piscina<Uint8Array, Uint8Array>({
    filename: import.meta.resolve('./worker-entry.ts'),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    // V8 lets a heap hold garbage in proportion to its limits, whose defaults follow the machine's memory.
    // Decoding a 10 MB CSV file takes about 430 MB.
    resourceLimits: { maxYoungGenerationSizeMb: 48, maxOldGenerationSizeMb: 768 },
  });

  async function runCall<Result>(call: ThreadCall): Promise<Result> {
    await threadMutex.acquire();
    try {
      const signal = call.timeoutMs === undefined ? null : AbortSignal.timeout(call.timeoutMs);
      // `serialize` keeps a Buffer a Buffer, which a structured clone would turn into a Uint8Array.
      return deserialize(await pool.run(serialize(call), { signal })) as Result;
    } finally {
      threadMutex.release();
    }
  }

  return {
    run: (businessId, call) => businessMutex.runExclusive(businessId, () => runCall(call)),
    stop: () => pool.destroy(),
  };
}
