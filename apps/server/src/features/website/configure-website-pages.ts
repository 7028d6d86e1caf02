import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import type { FastifyReply } from 'fastify';
import type { App } from '../../http/create-app.ts';
import { contentSecurityDirectives, sendPage, setErrorPages } from '../../pages/configure-public-pages.ts';
import { getHashSource } from '../../pages/hash-source.ts';
import { icons } from '../../pages/icons.ts';
import { renderMessagePage } from '../../pages/render-page.ts';
import { websiteStylesheet } from './page/stylesheet.ts';

/** Gives a scope the headers and error pages of websites, which unlike private links can be indexed. */
export async function configureWebsitePages(app: App): Promise<void> {
  const styleSrc = [...contentSecurityDirectives.styleSrc, getHashSource(websiteStylesheet)];
  await app.register(formBody);
  await app.register(helmet, {
    strictTransportSecurity: false,
    // Link previews on other sites embed the cover photo.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: { useDefaults: false, directives: { ...contentSecurityDirectives, styleSrc } },
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-cache');
    done();
  });
  setErrorPages(app, sendUnknownSitePage);
}

export function sendUnknownSitePage(reply: FastifyReply): FastifyReply {
  const message = "There's nothing at this address. Check it for typos, or try again later.";
  return sendPage(reply.status(404), renderMessagePage({ icon: icons.unlink, heading: 'Page not found', message }));
}
