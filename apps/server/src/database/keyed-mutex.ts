import { noop } from 'es-toolkit';

/**
 * Callers that will contend for one row lock queue here, within the process. Waiting in PostgreSQL instead would hold a
 * connection each, so one business could take the whole pool.
 */
export interface KeyedMutex {
  /** Runs `callback` once the earlier callbacks with the same `key` have settled. */
  runExclusive<Result>(key: string, callback: () => Promise<Result>): Promise<Result>;
}

export function createKeyedMutex(): KeyedMutex {
  const lastRunsByKey = new Map<string, Promise<unknown>>();
  return {
    async runExclusive(key, callback) {
      const previousRun = lastRunsByKey.get(key) ?? Promise.resolve();
      const run = previousRun.catch(noop).then(callback);
      lastRunsByKey.set(key, run);
      try {
        return await run;
      } finally {
        if (lastRunsByKey.get(key) === run) lastRunsByKey.delete(key);
      }
    },
  };
}
