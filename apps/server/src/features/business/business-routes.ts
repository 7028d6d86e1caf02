import { randomUUID } from 'node:crypto';
import { buildBusiness, businessSetupSchema, emptyResponseSchema } from '@trade-service/domain';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';

export function registerBusinessRoutes(app: App, { database, clock }: Dependencies): void {
  // An owner has one business, so the owner is the idempotency key: a repeat changes nothing and restarts no trial.
  app.post(
    '/api/business',
    { schema: { body: businessSetupSchema, response: { 200: emptyResponseSchema } } },
    async (request) => {
      await database
        .insertInto('businesses')
        .values({ ...buildBusiness(randomUUID(), request.body, clock.now()), ownerUid: request.session.userId })
        .onConflict((conflict) => conflict.column('ownerUid').doNothing())
        .execute();
      return {};
    },
  );
}
