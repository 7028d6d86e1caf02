import {
  changePollRequestSchema,
  changePollResponseSchema,
  currentWorkSchema,
  pullRequestSchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@trade-service/domain';
import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/create-app.ts';
import { getBusinessId } from '../http/request-session.ts';
import { getServerFeatures } from '../services/optional-services.ts';
import { pullChanges } from './pull-changes.ts';
import { pushMutations } from './push-mutations.ts';
import { selectCurrentWork } from './select-current-work.ts';
import { waitForChanges } from './wait-for-changes.ts';

export function registerSyncRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    '/api/sync/push',
    { schema: { body: pushRequestSchema, response: { 200: pushResponseSchema } } },
    (request) => pushMutations(dependencies, getBusinessId(request), request.body.mutations),
  );

  app.post(
    '/api/sync/pull',
    { schema: { body: pullRequestSchema, response: { 200: pullResponseSchema } } },
    async (request) => ({
      ...(await pullChanges(dependencies.database, getBusinessId(request), request.body)),
      features: getServerFeatures(dependencies),
      serverTime: dependencies.clock.now(),
    }),
  );

  app.post('/api/sync/current-work', { schema: { response: { 200: currentWorkSchema } } }, (request) =>
    selectCurrentWork(dependencies, getBusinessId(request)),
  );

  app.post(
    '/api/sync/poll',
    { schema: { body: changePollRequestSchema, response: { 200: changePollResponseSchema } } },
    async (request) => ({
      hasChanges: await waitForChanges(dependencies, getBusinessId(request), request.body.cursor),
    }),
  );
}
