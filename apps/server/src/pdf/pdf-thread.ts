import { serialize } from 'node:v8';
import { Piscina } from 'piscina';
import { createKeyedMutex } from '../database/keyed-mutex.ts';

const IDLE_TIMEOUT_MS = 60 * 60_000;

/** A call of an exported function that returns a PDF. A function cannot be passed to a thread, so it is named. */
export interface RenderCall {
  moduleUrl: string;
  exportName: string;
  parameters: unknown[];
}

/** Renders PDFs off the event loop, where a long one would hold up every request. */
export interface PdfThread {
  /** Businesses take turns, so a call waits for at most one PDF of each other business. */
  render(businessId: string, call: RenderCall): Promise<Buffer>;
  stop(): Promise<void>;
}

/** The thread starts with the first PDF, and again after a crash. */
export function createPdfThread(): PdfThread {
  const businessMutex = createKeyedMutex();
  const pool = new Piscina<Uint8Array, Uint8Array>({
    filename: import.meta.resolve('./pdf-worker.ts'),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    // V8 lets a heap hold garbage in proportion to its limits, whose defaults follow the machine's memory.
    // With a young generation of 12 MB, a long invoice takes 40% longer.
    resourceLimits: { maxYoungGenerationSizeMb: 48, maxOldGenerationSizeMb: 512 },
  });

  return {
    // `serialize` keeps an image a Buffer, which a structured clone would turn into a Uint8Array.
    render: (businessId, call) =>
      businessMutex.runExclusive(businessId, async () => Buffer.from(await pool.run(serialize(call)))),
    stop: () => pool.destroy(),
  };
}
