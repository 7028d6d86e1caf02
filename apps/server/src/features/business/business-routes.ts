import { randomUUID } from 'node:crypto';
import { buildBusiness, businessSetupSchema, emptyResponseSchema, updateBusiness } from '@trade-service/domain';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { writeBusiness } from '../../sync/write-business.ts';

export function registerBusinessRoutes(app: App, dependencies: Dependencies): void {
  const { database, clock } = dependencies;
  // An owner has one business, so the owner is the idempotency key: a repeat saves its fields and restarts no trial.
  app.post(
    '/api/business',
    { schema: { body: businessSetupSchema, response: { 200: emptyResponseSchema } } },
    async (request) => {
      const { businessId } = request.session;
      if (businessId !== null) {
        await writeBusiness(dependencies, businessId, (context) => updateBusiness(context, { changes: request.body }));
        return {};
      }
      await database
        .insertInto('businesses')
        .values({ ...buildBusiness(randomUUID(), request.body, clock.now()), ownerUid: request.session.userId })
        .onConflict((conflict) => conflict.column('ownerUid').doNothing())
        .execute();
      return {};
    },
  );
}
