import { join } from 'node:path';
import { pino } from 'pino';
import { z } from 'zod';
import { systemClock } from '../../apps/server/src/adapters/system-clock.ts';
import { seedDemoBusiness } from '../demo/seed-demo-business.ts';
import { DEMO_ACCOUNT } from '../fakes/fake-id-token.ts';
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
