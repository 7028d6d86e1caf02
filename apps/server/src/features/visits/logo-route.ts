import { DomainError } from '@trade-service/domain';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { tokenParamsSchema } from '../../pages/configure-public-pages.ts';
import { readLogo } from '../files/images.ts';
import { loadVisitView, type VisitKey } from './visit-view.ts';

/** Serves the business's logo under a visit's public page, whose `route` ends in `:token`. */
export function registerLogoRoute(
  app: App,
  dependencies: Dependencies,
  { route, findVisit }: { route: string; findVisit: (token: string) => Promise<VisitKey> },
): void {
  app.get(`${route}/logo`, { schema: { params: tokenParamsSchema } }, async (request, reply) => {
    const key = await findVisit(request.params.token);
    const { seller } = await loadVisitView(dependencies, key);
    const logo = await readLogo(dependencies.fileStorage, key.businessId, seller.logoFileId);
    if (!logo) throw new DomainError('not_found', `Business ${key.businessId} has no logo`);
    return reply.type('image/png').send(logo);
  });
}
