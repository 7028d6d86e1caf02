import { randomUUID } from 'node:crypto';
import {
  buildBusiness,
  businessSetupSchema,
  emptyResponseSchema,
  insertStarterForms,
  updateBusiness,
  type BusinessSetup,
} from '@trade-service/domain';
import { createPostgresStore } from '../../database/postgres-store.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { writeBusiness } from '../../sync/write-business.ts';

export function registerBusinessRoutes(app: App, dependencies: Dependencies): void {
  // An owner has one business, so the owner is the idempotency key: a repeat saves its fields and restarts no trial.
  app.post(
    '/api/business',
    { schema: { body: businessSetupSchema, response: { 200: emptyResponseSchema } } },
    async (request) => {
      const { businessId, userId } = request.session;
      if (businessId !== null) {
        await writeBusiness(dependencies, businessId, (context) => updateBusiness(context, { changes: request.body }));
        return {};
      }
      await insertBusiness(dependencies, userId, request.body);
      return {};
    },
  );
}

/** Inserts a business with its starter templates. It needs no lock, since no other transaction can see the row yet. */
function insertBusiness({ database, clock }: Dependencies, ownerUid: string, setup: BusinessSetup): Promise<void> {
  const createdAt = clock.now();
  return database.transaction().execute(async (transaction) => {
    const business = await transaction
      .insertInto('businesses')
      .values({ ...buildBusiness(randomUUID(), setup, createdAt), ownerUid })
      .onConflict((conflict) => conflict.column('ownerUid').doNothing())
      .returning(['id', 'version'])
      .executeTakeFirst();
    if (!business) return;
    const store = createPostgresStore(transaction, business.id, business.version);
    await insertStarterForms({ store, createdAt }, business.id);
  });
}
