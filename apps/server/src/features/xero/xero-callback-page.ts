import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { sendPage } from '../../pages/configure-public-pages.ts';
import { icons } from '../../pages/icons.ts';
import { renderMessagePage } from '../../pages/render-page.ts';
import { XeroError } from '../../services/xero-gateway.ts';
import { completeConsent, consumeState, XERO_CALLBACK_PATH } from './connect-xero.ts';

const SETTINGS_DEEP_LINK = 'tradeservice://settings';

const outcomes = {
  setup: { icon: icons.check, heading: 'Xero is connected', message: 'Go back to the app to check your accounts.' },
  active: { icon: icons.check, heading: 'Xero is connected again', message: 'Syncing carries on where it stopped.' },
  declined: { icon: icons.unlink, heading: "Xero wasn't connected", message: 'Nothing has been shared or changed.' },
  failed: { icon: icons.unlink, heading: "We couldn't reach Xero", message: 'Go back to the app and connect again.' },
};

/** The page that Xero's consent page sends the owner's browser to. It has no `code` if the owner cancelled. */
export function registerXeroCallbackPage(app: App, dependencies: Dependencies): void {
  const querystring = z.object({ state: z.string().max(100), code: z.string().max(2000).optional() });

  app.get(XERO_CALLBACK_PATH, { schema: { querystring }, exposeHeadRoute: false }, async ({ query }, reply) => {
    const outcome = await handleCallback(dependencies, query);
    const appLink = `${SETTINGS_DEEP_LINK}/${outcome === 'setup' ? 'xero-setup' : 'integrations'}`;
    return sendPage(reply, renderMessagePage({ ...outcomes[outcome], appLink }));
  });
}

async function handleCallback(
  dependencies: Dependencies,
  { state, code }: { state: string; code?: string },
): Promise<keyof typeof outcomes> {
  const businessId = await consumeState(dependencies, state);
  if (code === undefined) return 'declined';
  try {
    return await completeConsent(dependencies, businessId, code);
  } catch (error) {
    if (!(error instanceof XeroError)) throw error;
    dependencies.logger.warn({ err: error, businessId }, 'Xero consent failed');
    return 'failed';
  }
}
