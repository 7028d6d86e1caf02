import type { Page } from '@playwright/test';
import { MIN_PROTOCOL_VERSION, PROTOCOL_VERSION_HEADER } from '@trade-service/domain';

/** Gives the matching requests a protocol version that the server no longer answers. */
export async function actAsOldApp(page: Page, pattern = '**/api/**'): Promise<void> {
  await page.route(pattern, (route) =>
    route.continue({
      headers: { ...route.request().headers(), [PROTOCOL_VERSION_HEADER]: String(MIN_PROTOCOL_VERSION - 1) },
    }),
  );
}
