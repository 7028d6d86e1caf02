import { randomBytes } from 'node:crypto';
import fastifyStatic from '@fastify/static';
import { test as baseTest } from '@playwright/test';
import { startTemporaryServer, type TemporaryServer } from '../../dev/server/temporary-server.ts';
import { previewDirectory } from './global-setup.ts';
import { PhoneDriver } from './phone-driver.ts';
import { installSynchronousHistory } from './synchronous-history.ts';

/** Tuesday 12 January 2027, 9:41 am in Sydney. In each test, the server's and the browser's clocks run on from here. */
const START_TIME = '2027-01-11T22:41:00Z';

class SettableClock {
  private offsetMs = Date.parse(START_TIME) - Date.now();

  now(): string {
    return new Date(Date.now() + this.offsetMs).toISOString();
  }

  setTime(instant: string): void {
    this.offsetMs = Date.parse(instant) - Date.now();
  }
}

interface TestFixtures {
  phone: PhoneDriver;
  /** Sets the server's and the browser's clocks to `instant`, and restarts the app on Today. It needs a connection. */
  restartAppAt: (instant: string) => Promise<void>;
}

export const test = baseTest.extend<TestFixtures, { serverClock: SettableClock; server: TemporaryServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  serverClock: [({}, provide) => provide(new SettableClock()), { scope: 'worker' }],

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
    serverClock.setTime(START_TIME);
    // The reset would keep each earlier rate limit's window open.
    await server.dependencies.database.deleteFrom('rateLimits').execute();
    await page.clock.setSystemTime(serverClock.now());
    await installSynchronousHistory(page);

    await provide(new PhoneDriver(page, server, `owner${randomBytes(3).toString('hex')}`));
    if (pageErrors.length > 0) throw new AggregateError(pageErrors, `The app threw: ${pageErrors.join('\n')}`);
  },

  restartAppAt: ({ phone, serverClock }, provide) =>
    provide(async (instant) => {
      await phone.closeApp();
      serverClock.setTime(instant);
      await phone.page.clock.setSystemTime(serverClock.now());
      await phone.openApp();
    }),
});

export { expect } from '@playwright/test';
