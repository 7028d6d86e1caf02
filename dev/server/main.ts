import { join } from 'node:path';
import { pino } from 'pino';
import { z } from 'zod';
import { systemClock } from '../../apps/server/src/adapters/system-clock.ts';
import { disconnectAccount } from '../../apps/server/src/features/card-payments/stripe-connection.ts';
import { seedDemoBusiness } from '../demo/seed-demo-business.ts';
import { DEMO_ACCOUNT } from '../fakes/fake-id-token.ts';
import { connectFakeAccount } from '../fakes/stripe/connect-fake-account.ts';
import { subscribeFakeCustomer } from '../fakes/stripe/subscribe-fake-customer.ts';
import { createDevServer } from './create-dev-server.ts';
import { databaseUrl } from './databases.ts';

const { PUBLIC_URL, PREVIEW_ORIGIN } = z.object({ PUBLIC_URL: z.url(), PREVIEW_ORIGIN: z.url() }).parse(process.env);

const { app, dependencies } = await createDevServer({
  databaseUrl,
  storageDirectory: join(import.meta.dirname, '../../.cache/storage'),
  publicUrl: PUBLIC_URL,
  previewOrigin: PREVIEW_ORIGIN,
  clock: systemClock,
  logger: pino({ level: 'warn' }),
});
await seedDemoBusiness(dependencies, DEMO_ACCOUNT);

const { hostname, port } = new URL(PUBLIC_URL);
await app.listen({ host: hostname, port: Number(port) });

// The fake Stripe forgot its accounts and customers when the process ended.
await dependencies.database.deleteFrom('billingCustomers').execute();
const owners = await dependencies.database
  .selectFrom('businesses')
  .innerJoin('users', 'users.id', 'businesses.ownerUid')
  .select(['businessId', 'subject', 'subscriptionState'])
  .execute();
for (const { businessId, subject, subscriptionState } of owners) {
  await disconnectAccount(dependencies, businessId);
  if (subject === DEMO_ACCOUNT) await connectFakeAccount(dependencies, businessId);
  if (subject === DEMO_ACCOUNT || subscriptionState === 'active') await subscribeFakeCustomer(dependencies, businessId);
}
