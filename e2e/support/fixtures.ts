import { randomBytes } from 'node:crypto';
import fastifyStatic from '@fastify/static';
import { test as baseTest } from '@playwright/test';
import { startTemporaryServer, type TemporaryServer } from '../../dev/server/temporary-server.ts';
import { previewDirectory } from './global-setup.ts';
import { PhoneDriver } from './phone-driver.ts';

/** Tuesday 12 January 2027, 9:41 am in Sydney. The server's and the browser's clocks run on from here. */
const START_TIME_MS = Date.parse('2027-01-11T22:41:00Z');

export const test = baseTest.extend<{ phone: PhoneDriver }, { server: TemporaryServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const offsetMs = START_TIME_MS - Date.now();
      const server = await startTemporaryServer({
        clock: { now: () => new Date(Date.now() + offsetMs).toISOString() },
        configure(app) {
          app.register(fastifyStatic, { root: previewDirectory, wildcard: false });
          app.get('/*', (_request, reply) => reply.sendFile('index.html'));
        },
      });
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  phone: async ({ page, server }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    server.inbox.messages.length = 0;
    server.inbox.pushes.length = 0;
    server.inbox.isDown = false;
    server.stripe.isDown = false;
    await page.clock.setSystemTime(server.dependencies.clock.now());

    await provide(new PhoneDriver(page, server, `owner${randomBytes(3).toString('hex')}`));
    if (pageErrors.length > 0) throw new AggregateError(pageErrors, `The app threw: ${pageErrors.join('\n')}`);
  },
});

export { expect } from '@playwright/test';
