import { noop } from 'es-toolkit/function';

/**
 * Returns a function that runs `run` with no overlap. Each call resolves with a run that began after the call,
 * and the calls made during one run share the next.
 */
export function serializeRuns(run: () => Promise<void>): () => Promise<void> {
  let currentRun = Promise.resolve();
  let nextRun: Promise<void> | null = null;

  return () => {
    nextRun ??= currentRun.catch(noop).then(() => {
      nextRun = null;
      currentRun = run();
      return currentRun;
    });
    return nextRun;
  };
}
