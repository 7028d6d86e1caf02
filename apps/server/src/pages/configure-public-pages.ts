import helmet from '@fastify/helmet';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { App } from '../http/create-app.ts';
import { describeError } from '../http/describe-error.ts';
import { registerFontRoutes } from './font-routes.ts';
import { getHashSource } from './hash-source.ts';
import { icons } from './icons.ts';
import { renderMessagePage, stylesheet } from './render-page.ts';

export const tokenParamsSchema = z.object({ token: z.string().regex(/^[\w-]{22}$/) });

/** The policy of every public page. A route that needs more extends it in its `helmet` option. */
export const contentSecurityDirectives = {
  defaultSrc: ["'none'"],
  styleSrc: [getHashSource(stylesheet)],
  imgSrc: ["'self'", 'data:'],
  fontSrc: ["'self'"],
  formAction: ["'self'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

/** Gives a scope the headers, fonts and error pages that every page behind a private link needs. */
export async function configurePublicPages(app: App): Promise<void> {
  await app.register(helmet, {
    // The TLS proxy decides on HSTS, since it knows which domains it covers.
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: contentSecurityDirectives,
    },
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers({ 'x-robots-tag': 'noindex, nofollow', 'cache-control': 'no-store' });
    done();
  });

  app.setNotFoundHandler((_request, reply) => sendUnknownLinkPage(reply));
  setErrorPages(app, sendUnknownLinkPage);
  await registerFontRoutes(app);
}

/** Answers a refused request with `sendNotFoundPage`, and an unexpected failure with a page that asks to try again. */
export function setErrorPages(app: App, sendNotFoundPage: (reply: FastifyReply) => FastifyReply): void {
  app.setErrorHandler((error, request, reply) => {
    const { statusCode } = describeError(error, request);
    if (statusCode < 500) return sendNotFoundPage(reply);
    const message = 'Please try again in a moment.';
    return sendPage(
      reply.status(500),
      renderMessagePage({ icon: icons.circleAlert, heading: 'Something went wrong', message }),
    );
  });
}

export function sendPage(reply: FastifyReply, pageHtml: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(pageHtml);
}

function sendUnknownLinkPage(reply: FastifyReply): FastifyReply {
  const message = 'Check that you opened the whole link, or ask the sender for a new one.';
  return sendPage(
    reply.status(404),
    renderMessagePage({ icon: icons.unlink, heading: "This link doesn't work", message }),
  );
}
