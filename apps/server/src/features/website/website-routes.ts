import {
  domainRequestSchema,
  emptyResponseSchema,
  previewResponseSchema,
  publishRequestSchema,
  slugRequestSchema,
} from '@trade-service/domain';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { consumeRateLimit } from '../../http/rate-limit.ts';
import { getBusinessId } from '../../http/request-session.ts';
import { checkDomain } from './domains/check-domain.ts';
import { claimDomain, removeDomain } from './domains/claim-domain.ts';
import { createPreviewUrl } from './preview.ts';
import { publishWebsite, unpublishWebsite } from './publish-website.ts';
import { changeSlug } from './slugs.ts';

const DOMAIN_CHECKS_PER_MINUTE = 10;

/** The owner's commands. Each sets a state, so a repeat is harmless and needs no idempotency key. */
export function registerWebsiteRoutes(app: App, dependencies: Dependencies): void {
  const response = { 200: emptyResponseSchema };

  app.post('/api/website/publish', { schema: { body: publishRequestSchema, response } }, async (request) => {
    await publishWebsite(dependencies, getBusinessId(request), request.body.contentHash);
    return {};
  });

  app.post('/api/website/unpublish', { schema: { response } }, async (request) => {
    await unpublishWebsite(dependencies, getBusinessId(request));
    return {};
  });

  app.post('/api/website/preview', { schema: { response: { 200: previewResponseSchema } } }, async (request) => ({
    url: await createPreviewUrl(dependencies, getBusinessId(request)),
  }));

  app.post('/api/website/slug', { schema: { body: slugRequestSchema, response } }, async (request) => {
    await changeSlug(dependencies, getBusinessId(request), request.body.requestedSlug);
    return {};
  });

  app.post('/api/website/domain', { schema: { body: domainRequestSchema, response } }, async (request) => {
    await claimDomain(dependencies, getBusinessId(request), request.body.domain);
    return {};
  });

  app.post('/api/website/domain/check', { schema: { response } }, async (request) => {
    const businessId = getBusinessId(request);
    const key = `domain check ${businessId}`;
    await consumeRateLimit(dependencies, { key, maxRequestCount: DOMAIN_CHECKS_PER_MINUTE, windowMinutes: 1 });
    await checkDomain(dependencies, businessId);
    return {};
  });

  app.post('/api/website/domain/remove', { schema: { response } }, async (request) => {
    await removeDomain(dependencies, getBusinessId(request));
    return {};
  });
}
