import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { systemClock } from '../../../apps/server/src/adapters/system-clock.ts';
import type { Inbox } from '../../fakes/server/inbox.ts';
import { FAKE_STRIPE_SECRETS, type FakeStripe } from '../../fakes/stripe/fake-stripe.ts';
import { startFakeStripe } from '../../fakes/stripe/start-fake-stripe.ts';
import { createDeployment, type ServerProcess } from '../production/deployment.ts';
import { RemoteOwner } from '../production/remote-owner.ts';
import { CrashingPhone } from './crashing-phone.ts';
import { TruncatingProxy } from './truncating-proxy.ts';
import { onboardingResponseSchema } from '@trade-service/domain';

/** A production process behind a proxy, and an owner who has a phone and takes cards through the fake Stripe. */
export interface FaultySystem {
  proxy: TruncatingProxy;
  owner: RemoteOwner;
  phone: CrashingPhone;
  stripe: FakeStripe;
  inbox: Inbox;
  /** The test's own connection to the deployment's database. */
  database: pg.Client;
  killAndRestartServer: () => Promise<void>;
  dropServerConnections: () => Promise<void>;
  close: () => Promise<void>;
}

export async function startFaultySystem(): Promise<FaultySystem> {
  const deployment = await createDeployment();
  const proxy = await TruncatingProxy.start();
  const { stripe, close: closeStripe } = await startFakeStripe(proxy.url, systemClock);
  const environment = {
    PUBLIC_URL: proxy.url,
    STRIPE_BASE_URL: stripe.url,
    STRIPE_CHECKOUT_ORIGIN: stripe.url,
    STRIPE_SECRET_KEY: FAKE_STRIPE_SECRETS.secretKey,
    STRIPE_CONNECT_WEBHOOK_SECRET: FAKE_STRIPE_SECRETS.webhookSecret,
  };

  async function startServer(): Promise<ServerProcess> {
    const serverProcess = await deployment.startProcess({ environment });
    proxy.targetPort = Number(new URL(serverProcess.url).port);
    return serverProcess;
  }
  let server = await startServer();

  const owner = await RemoteOwner.create(deployment.issuer, [proxy.url]);
  const { url } = onboardingResponseSchema.parse(await (await owner.post('/api/stripe/connect')).json());
  await fetch(url, { method: 'POST', body: new URLSearchParams({ choice: 'active' }), redirect: 'manual' });

  const phoneDirectory = await mkdtemp(join(tmpdir(), 'trade-service-phone-'));
  const phone = new CrashingPhone(owner.session, proxy.url, join(phoneDirectory, 'phone.db'));
  await phone.launch();
  await phone.account.sync.flush();

  const database = new pg.Client(deployment.environment.DATABASE_URL);
  await database.connect();

  return {
    proxy,
    owner,
    phone,
    stripe,
    database,
    inbox: deployment.inbox,
    async killAndRestartServer() {
      await server.kill();
      server = await startServer();
    },
    async dropServerConnections() {
      await database.query(`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()
      `);
    },
    async close() {
      phone.stop();
      proxy.close();
      await database.end();
      await Promise.all([deployment.close(), closeStripe(), rm(phoneDirectory, { recursive: true })]);
    },
  };
}
