import { pino } from 'pino';
import { test as baseTest } from 'vitest';
import { startTemporaryServer, type TemporaryServer } from '../server/temporary-server.ts';
import { TestOwner } from './test-owner.ts';
import { TestPhone } from './test-phone.ts';
import { TEST_NOW } from '@trade-service/domain/testing';

export interface TestServer extends TemporaryServer {
  /** The server's clock stands still at this instant until a test assigns another. */
  time: { now: string };
  routes: string[];
  logLines: string[];
}

interface Fixtures {
  fileServer: TestServer;
  /** One real server and database for the file, with its clock and inbox reset for each test. */
  server: TestServer;
  /** A new owner with a business. */
  owner: TestOwner;
  otherOwner: TestOwner;
  /** Two of the owner's phones, which have synced once and sync again only when told to. */
  phone: TestPhone;
  otherPhone: TestPhone;
}

export const test = baseTest.extend<Fixtures>({
  fileServer: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const time = { now: TEST_NOW };
      const routes: string[] = [];
      const logLines: string[] = [];
      const server = await startTemporaryServer({
        clock: { now: () => time.now },
        logger: pino({}, { write: (line) => logLines.push(line) }),
        configure: (app) =>
          void app.addHook('onRoute', ({ method, url }) => void routes.push(`${String(method)} ${url}`)),
      });
      await provide({ ...server, time, routes, logLines });
      await server.close();
    },
    { scope: 'file' },
  ],

  server: async ({ fileServer }, provide) => {
    fileServer.time.now = TEST_NOW;
    fileServer.inbox.isDown = false;
    fileServer.stripe.isDown = false;
    fileServer.apple.isDown = false;
    fileServer.dns.isDown = false;
    fileServer.inbox.messages.length = 0;
    fileServer.inbox.pushes.length = 0;
    await provide(fileServer);
  },

  owner: async ({ server }, provide) => provide(await TestOwner.create(server)),
  otherOwner: async ({ server }, provide) => provide(await TestOwner.create(server)),

  phone: async ({ owner }, provide) => {
    const phone = await TestPhone.create(owner);
    await provide(phone);
    phone.stop();
  },
  otherPhone: async ({ owner }, provide) => {
    const phone = await TestPhone.create(owner);
    await provide(phone);
    phone.stop();
  },
});
