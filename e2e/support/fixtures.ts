import { randomBytes } from 'node:crypto';
import fastifyStatic from '@fastify/static';
import { test as baseTest } from '@playwright/test';
import { startTemporaryServer, type TemporaryServer } from '../../dev/server/temporary-server.ts';
import { previewDirectory } from './global-setup.ts';
import { PhoneDriver } from './phone-driver.ts';

/** Tuesday 12 January 2027, 9:41 am in Sydney. In each test, the server's and the browser's clocks run on from here. */
const START_TIME_MS = Date.parse('2027-01-11T22:41:00Z');

class ResettableClock {
  private resetAtMs = Date.now();

  now(): string {
    return new Date(START_TIME_MS + Date.now() - this.resetAtMs).toISOString();
  }

  reset(): void {
    this.resetAtMs = Date.now();
  }
}

export const test = baseTest.extend<{ phone: PhoneDriver }, { serverClock: ResettableClock; server: TemporaryServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  serverClock: [({}, provide) => provide(new ResettableClock()), { scope: 'worker' }],

  server: [
    async ({ serverClock }, provide) => {
      const server = await startTemporaryServer({
        clock: serverClock,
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

  phone: async ({ page, server, serverClock }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    server.inbox.messages.length = 0;
    server.inbox.pushes.length = 0;
    server.inbox.isDown = false;
    server.stripe.isDown = false;
    // Otherwise a worker that has run for 19 minutes would pass 10 am, the expected start of a new job.
    serverClock.reset();
    // The reset would keep each earlier rate limit's window open.
    await server.dependencies.database.deleteFrom('rateLimits').execute();
    await page.clock.setSystemTime(serverClock.now());

    await provide(new PhoneDriver(page, server, `owner${randomBytes(3).toString('hex')}`));
    if (pageErrors.length > 0) throw new AggregateError(pageErrors, `The app threw: ${pageErrors.join('\n')}`);
  },
});

export { expect } from '@playwright/test';
