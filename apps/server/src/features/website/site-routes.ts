import { DomainError, idSchema } from '@trade-service/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { sendPage } from '../../pages/configure-public-pages.ts';
import { readLogo } from '../files/images.ts';
import { renderRobotsFile, renderSitemap } from './crawler-files.ts';
import { enquiryFormSchema, submitEnquiry } from './enquiry.ts';
import { renderThanksPage } from './page/thanks-page.ts';
import { renderWebsitePage } from './page/website-page.ts';
import { photoVariantSchema, readPhoto } from './photos.ts';
import { getHomePath, type Site } from './site.ts';

/** Where a site's routes are, and how a request there names its site. */
export interface SiteMount {
  /** A route pattern with no trailing slash. Empty on a custom domain. */
  route: string;
  loadSite: (request: FastifyRequest) => Promise<Site>;
}

const photoParamsSchema = z.looseObject({ fileId: idSchema, variant: photoVariantSchema });

/** The page and its images, which a preview has too. */
export function registerSitePageRoutes(app: App, { fileStorage }: Dependencies, { route, loadSite }: SiteMount): void {
  app.get(route || '/', async (request, reply) => {
    const site = await loadSite(request);
    const [path, query] = request.url.split('?');
    if (path === getHomePath(site)) return sendPage(reply, renderWebsitePage(site, null));
    // The path has capitals or an earlier slug. A stored redirect would loop if the owner returned to that slug.
    return reply.header('cache-control', 'no-store').redirect(getHomePath(site) + (query ? `?${query}` : ''), 301);
  });

  app.get(`${route}/logo`, async (request, reply) => {
    const site = await loadSite(request);
    const logo = await readLogo(fileStorage, site.businessId, site.seller.logoFileId);
    if (!logo) throw new DomainError('not_found', `Business ${site.businessId} has no logo`);
    return reply.type('image/png').header('cache-control', getImageCacheControl(site)).send(logo);
  });

  app.get(`${route}/photos/:fileId/:variant`, { schema: { params: photoParamsSchema } }, async (request, reply) => {
    const site = await loadSite(request);
    const { fileId, variant } = request.params;
    // The business's other files, such as receipts, are in the same storage.
    if (!site.content.photoFileIds.includes(fileId)) {
      throw new DomainError('not_found', `File ${fileId} is not in photoFileIds`);
    }
    const photo = await readPhoto(fileStorage, { businessId: site.businessId, fileId }, variant);
    const contentType = variant === 'social.jpg' ? 'image/jpeg' : 'image/webp';
    return reply.type(contentType).header('cache-control', getImageCacheControl(site)).send(photo);
  });
}

/** Every route of a published site. */
export function registerPublishedSiteRoutes(app: App, dependencies: Dependencies, mount: SiteMount): void {
  const { route, loadSite } = mount;
  registerSitePageRoutes(app, dependencies, mount);

  app.post(route || '/', { schema: { body: enquiryFormSchema } }, async (request, reply) => {
    const site = await loadSite(request);
    const refusal = await submitEnquiry(dependencies, site, request.body, request);
    if (!refusal) return reply.redirect(`${site.basePath}/thanks`, 303);
    reply.status(refusal.statusCode).header('cache-control', 'no-store');
    return sendPage(reply, renderWebsitePage(site, refusal));
  });

  app.get(`${route}/thanks`, async (request, reply) =>
    sendPage(reply.header('x-robots-tag', 'noindex'), renderThanksPage(await loadSite(request))),
  );

  app.get(`${route}/robots.txt`, async (request, reply) => {
    const { url } = await loadSite(request);
    return reply.type('text/plain; charset=utf-8').send(renderRobotsFile(`${url}/sitemap.xml`));
  });

  app.get(`${route}/sitemap.xml`, async (request, reply) => {
    const { url } = await loadSite(request);
    return reply.type('application/xml; charset=utf-8').send(renderSitemap(url === null ? [] : [url]));
  });
}

// An hour is how long a removed photo can stay in a cache.
function getImageCacheControl({ url }: Site): string {
  return url === null ? 'no-store' : 'public, max-age=3600';
}
