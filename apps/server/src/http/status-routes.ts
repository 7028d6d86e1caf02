import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import type { Dependencies } from '../dependencies.ts';
import type { App } from './create-app.ts';

/** `/health` shows that the process answers, and `/ready` that it can serve. Both answer 503 during shutdown. */
export function registerStatusRoutes(app: App, { database }: Dependencies): void {
  const options = { logLevel: 'warn' } as const;

  // The app probes its connection with this route, so no cache may answer for it.
  app.get('/health', options, (_request, reply) => reply.header('cache-control', 'no-store').send({ status: 'ok' }));

  app.get('/ready', options, async (request, reply) => {
    try {
      await sql`select 1`.execute(database);
      return { status: 'ok' };
    } catch (error) {
      request.log.warn({ err: error }, 'Readiness check failed');
      return reply.status(503).send({ status: 'database_unreachable' });
    }
  });
}

/** Serves a description of each route that is registered after this call. */
export async function registerOpenApi(app: App, { publicUrl }: Dependencies): Promise<void> {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Trade Service', version: '1' },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
