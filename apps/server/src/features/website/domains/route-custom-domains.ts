import type { Dependencies } from '../../../dependencies.ts';
import type { App } from '../../../http/create-app.ts';
import { registerFontRoutes } from '../../../pages/font-routes.ts';
import { configureWebsitePages, sendUnknownSitePage } from '../configure-website-pages.ts';
import { registerPublishedSiteRoutes } from '../site-routes.ts';
import { loadSiteByDomain } from '../site.ts';
import { isVerifiedDomain } from './verified-domain.ts';

/** These give their own answer, under any Host, while the database is unreachable. */
const STATUS_ROUTES = ['/health', '/ready'];

/**
 * Passes each request for a verified domain from `app` to `domainApp`, which is given one website's routes and no others.
 * Call it before `app` has routes or scopes, so that its hook runs first.
 */
export async function routeCustomDomains(app: App, domainApp: App, dependencies: Dependencies): Promise<void> {
  domainApp.register(async (scope: App) => {
    await configureWebsitePages(scope);
    await registerFontRoutes(scope);
    registerPublishedSiteRoutes(scope, dependencies, {
      route: '',
      loadSite: ({ hostname }) => loadSiteByDomain(dependencies, hostname),
    });
    scope.setNotFoundHandler((_request, reply) => sendUnknownSitePage(reply));
  });
  await domainApp.ready();

  app.addHook('onClose', () => domainApp.close());
  app.addHook('onRequest', async (request, reply) => {
    const isCustomDomain = await isVerifiedDomain(dependencies, request.hostname).catch((error: unknown) => {
      if (STATUS_ROUTES.includes(request.routeOptions.url ?? '')) return false;
      throw error;
    });
    if (!isCustomDomain) return;
    reply.hijack();
    domainApp.routing(request.raw, reply.raw);
  });
}
