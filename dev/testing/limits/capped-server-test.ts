import formBody from '@fastify/formbody';
import { fastify } from 'fastify';
import { test as baseTest } from 'vitest';
import { createDeployment, type Deployment } from '../production/deployment.ts';
import { RawRequestOwner } from './raw-request-owner.ts';

interface Fixtures {
  /** One `npm start` for the file, with its heap capped at 512 MB. */
  cappedServer: { deployment: Deployment; url: string };
  /** A new owner with a business. */
  owner: RawRequestOwner;
}

export const test = baseTest.extend<Fixtures>({
  cappedServer: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const twilio = fastify().register(formBody);
      twilio.post('/*', (_request, reply) => reply.status(201).send({ status: 'queued' }));
      const deployment = await createDeployment();
      const { url } = await deployment.startProcess({
        environment: {
          NODE_OPTIONS: '--max-old-space-size=512',
          TRUSTED_PROXIES: '127.0.0.1',
          SIGN_IN_REQUESTS_PER_MINUTE: '1000',
          TWILIO_BASE_URL: await twilio.listen({ host: '127.0.0.1', port: 0 }),
          TWILIO_ACCOUNT_SID: 'AC1',
          TWILIO_AUTH_TOKEN: 'secret',
          TWILIO_FROM_NUMBER: '+61491570006',
        },
      });
      await provide({ deployment, url });
      await deployment.close();
      await twilio.close();
    },
    { scope: 'file' },
  ],
  owner: async ({ cappedServer }, provide) => {
    const owner = await RawRequestOwner.create(cappedServer.deployment.issuer, cappedServer.url);
    await provide(owner);
    owner.remote.phone.stop();
  },
});
