import { archiveEstimateSchema, archiveRequestSchema, type ArchiveRequest } from '@trade-service/domain';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { consumeRateLimit } from '../../http/rate-limit.ts';
import { getBusinessId } from '../../http/request-session.ts';
import { listAccountantContents } from './accountant-archive.ts';
import type { ArchiveContents } from './archive-contents.ts';
import { listBusinessContents } from './business-archive.ts';
import { estimateArchiveBytes } from './estimate-archive.ts';
import { streamArchive } from './stream-archive.ts';

const RATE_LIMIT = { maxRequestCount: 5, windowMinutes: 1 };

export function registerExportRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    '/api/exports/estimate',
    { schema: { body: archiveRequestSchema, response: { 200: archiveEstimateSchema } } },
    async (request) => {
      const businessId = getBusinessId(request);
      await consumeRateLimit(dependencies, { ...RATE_LIMIT, key: `export-estimate ${businessId}` });
      const contents = await listContents(dependencies, businessId, request.body);
      return { estimatedByteCount: await estimateArchiveBytes(contents) };
    },
  );

  app.get(
    '/api/exports/archive',
    { schema: { querystring: archiveRequestSchema }, exposeHeadRoute: false },
    async (request, reply) => {
      const businessId = getBusinessId(request);
      await consumeRateLimit(dependencies, { ...RATE_LIMIT, key: `export-archive ${businessId}` });
      const contents = await listContents(dependencies, businessId, request.query);
      return reply.type('application/zip').header('cache-control', 'no-store').send(streamArchive(contents));
    },
  );
}

function listContents(
  dependencies: Dependencies,
  businessId: string,
  request: ArchiveRequest,
): Promise<ArchiveContents> {
  return request.scope === 'accountant'
    ? listAccountantContents(dependencies, businessId, request)
    : listBusinessContents(dependencies, businessId);
}
