import { noop } from 'es-toolkit/function';
import { serializeRuns } from './serialize-runs.ts';

const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

export interface RetryingTask {
  /** Runs the task, and rejects if this run fails. */
  run(): Promise<void>;
  /** Runs the task in the background. */
  request(): void;
}

/** Returns a serial task that repeats with exponential backoff after a failure, until `signal` aborts. */
export function createRetryingTask(work: () => Promise<void>, signal: AbortSignal): RetryingTask {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  const run = serializeRuns(async () => {
    clearTimeout(retryTimer);
    try {
      await work();
      failureCount = 0;
    } catch (error) {
      if (!signal.aborted) retryTimer = setTimeout(requestRun, getRetryDelayMs(failureCount++));
      throw error;
    }
  });

  // A background failure needs no handler here: the retry is already scheduled.
  function requestRun(): void {
    if (!signal.aborted) run().catch(noop);
  }

  return { run, request: requestRun };
}

// The jitter keeps phones from returning together after a server outage.
function getRetryDelayMs(failureCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS) * (0.75 + Math.random() / 4);
}
