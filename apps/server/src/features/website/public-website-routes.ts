import { DomainError, WEBSITE_PATH } from '@trade-service/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { sendPage, setErrorPages, tokenParamsSchema } from '../../pages/configure-public-pages.ts';
import { icons } from '../../pages/icons.ts';
import { renderMessagePage } from '../../pages/render-page.ts';
import { configureWebsitePages } from './configure-website-pages.ts';
import { renderRobotsFile, renderSitemap } from './crawler-files.ts';
import { isVerifiedDomain } from './domains/verified-domain.ts';
import { PREVIEW_PATH } from './preview.ts';
import { registerPublishedSiteRoutes, registerSitePageRoutes } from './site-routes.ts';
import { loadPreviewSite, loadSiteBySlug } from './site.ts';

/** The most URLs that the sitemap protocol allows in one file. */
const SITEMAP_URL_LIMIT = 50_000;

const slugParamsSchema = z.object({
  slug: z
    .string()
    .toLowerCase()
    .regex(/^[a-z\d-]+$/),
});

/** Registers the websites' routes on the server's own host: default addresses, previews and the TLS proxy's check. */
export async function registerPublicWebsiteRoutes(app: App, dependencies: Dependencies): Promise<void> {
  const { database, publicUrl } = dependencies;
  const route = `${WEBSITE_PATH}/:slug`;
  await configureWebsitePages(app);

  registerPublishedSiteRoutes(app, dependencies, {
    route,
    loadSite: ({ params }) => loadSiteBySlug(dependencies, parseParams(slugParamsSchema, params).slug),
  });
  app.get(`${route}/`, { schema: { params: slugParamsSchema } }, ({ params }, reply) =>
    reply.redirect(`${WEBSITE_PATH}/${params.slug}`, 301),
  );

  app.get('/robots.txt', (_request, reply) =>
    reply.type('text/plain; charset=utf-8').send(renderRobotsFile(`${publicUrl}/sitemap.xml`)),
  );
  app.get('/sitemap.xml', async (_request, reply) => {
    const websites = await database
      .selectFrom('websites')
      .select('slug')
      .where('publishedAt', 'is not', null)
      .where('domainVerified', '=', false)
      .limit(SITEMAP_URL_LIMIT)
      .execute();
    const urls = websites.map(({ slug }) => `${publicUrl}${WEBSITE_PATH}/${slug}`);
    return reply.type('application/xml; charset=utf-8').send(renderSitemap(urls));
  });

  // Caddy's `ask` endpoint: any status but 2xx refuses the certificate.
  app.get('/tls/permission', { schema: { querystring: z.object({ domain: z.string() }) } }, async ({ query }, reply) =>
    reply.status((await isVerifiedDomain(dependencies, query.domain)) ? 200 : 404).send(),
  );

  await app.register((previewScope: App, _options, done) => {
    registerPreviewRoutes(previewScope, dependencies);
    done();
  });
}

function registerPreviewRoutes(app: App, dependencies: Dependencies): void {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers({ 'x-robots-tag': 'noindex, nofollow', 'cache-control': 'no-store' });
    done();
  });
  setErrorPages(app, sendExpiredPreviewPage);
  registerSitePageRoutes(app, dependencies, {
    route: `${PREVIEW_PATH}/:token`,
    loadSite: ({ params }) => loadPreviewSite(dependencies, parseParams(tokenParamsSchema, params).token),
  });
}

function sendExpiredPreviewPage(reply: FastifyReply): FastifyReply {
  const message = 'Tap Preview in the app for a new one.';
  return sendPage(
    reply.status(404),
    renderMessagePage({ icon: icons.clock, heading: 'This preview has expired', message }),
  );
}

function parseParams<Params>(schema: z.ZodType<Params>, params: unknown): Params {
  const { data, error } = schema.safeParse(params);
  if (error) throw new DomainError('not_found', z.prettifyError(error));
  return data;
}
