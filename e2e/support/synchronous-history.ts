import type { Page } from '@playwright/test';

/**
 * Makes `history.go` synchronous in `page`. A phone has no browser history. In the preview the URL would change after the
 * screen does, and the router would take a traversal that lasts over 100 ms for the user's, and undo any later navigation.
 */
export async function installSynchronousHistory(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const entries: { state: unknown; url: string }[] = [];
    let index = 0;

    function saveCurrentEntry(): void {
      entries[index] = { state: history.state, url: location.href };
    }

    history.pushState = (state, _title, url) => {
      saveCurrentEntry();
      index += 1;
      entries.length = index;
      history.replaceState(state, '', url);
    };

    history.go = (delta = 0) => {
      saveCurrentEntry();
      const entry = entries[index + delta];
      if (!entry) return;
      index += delta;
      history.replaceState(entry.state, '', entry.url);
      dispatchEvent(new PopStateEvent('popstate', { state: entry.state }));
    };
  });
}
