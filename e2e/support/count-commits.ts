import type { Page } from '@playwright/test';

/** Returns a function that counts React's commits, from the next load of `page`. React reports each to its DevTools hook. */
export async function installCommitCounter(page: Page): Promise<() => Promise<number>> {
  await page.addInitScript(`
    globalThis.commitCount = 0;
    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => { globalThis.commitCount += 1; },
    };
  `);
  return () => page.evaluate<number>('globalThis.commitCount');
}
