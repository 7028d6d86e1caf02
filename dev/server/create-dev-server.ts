import cors from '@fastify/cors';
import type { Logger } from 'pino';
import { createAppleTokenClient } from '../../apps/server/src/adapters/apple-token-client.ts';
import { createDiskFileStorage } from '../../apps/server/src/adapters/disk-file-storage.ts';
import { createProviderReportReader } from '../../apps/server/src/adapters/provider-report-reader.ts';
import { createSmtpEmailSender } from '../../apps/server/src/adapters/smtp-email-sender.ts';
import { createStripePaymentGateway } from '../../apps/server/src/adapters/stripe-payment-gateway.ts';
import { createStripeSubscriptionGateway } from '../../apps/server/src/adapters/stripe-subscription-gateway.ts';
import { createServer } from '../../apps/server/src/create-server.ts';
import type { Dependencies } from '../../apps/server/src/dependencies.ts';
import type { App } from '../../apps/server/src/http/create-app.ts';
import type { Clock } from '../../apps/server/src/services/services.ts';
import { startFakeApple, type FakeApple } from '../fakes/server/fake-apple-server.ts';
import { FAKE_REPORT_SECRETS } from '../fakes/server/fake-delivery-reports.ts';
import { createFakeDnsResolver, type FakeDns } from '../fakes/server/fake-dns.ts';
import { fakeIdentityVerifier } from '../fakes/server/fake-identity-verifier.ts';
import { getFakeMapTiles, registerFakeMapTiles } from '../fakes/server/fake-map-tiles.ts';
import { createFakePushSender } from '../fakes/server/fake-push-sender.ts';
import { createFakeSmsSender } from '../fakes/server/fake-sms-sender.ts';
import { startFakeSmtpServer } from '../fakes/server/fake-smtp-server.ts';
import type { Inbox } from '../fakes/server/inbox.ts';
import { FAKE_BILLING_SETTINGS } from '../fakes/stripe/fake-stripe-billing.ts';
import { FAKE_STRIPE_SECRETS, type FakeStripe } from '../fakes/stripe/fake-stripe.ts';
import { startFakeStripe } from '../fakes/stripe/start-fake-stripe.ts';
import type { FakeXero } from '../fakes/xero/fake-xero.ts';
import { startFakeXero } from '../fakes/xero/start-fake-xero.ts';
import { registerDnsPage } from './dns-page.ts';
import { registerInboxPage } from './inbox-page.ts';

export interface DevServerOptions {
  databaseUrl: string;
  storageDirectory: string;
  publicUrl: string;
  /** The origin of the preview, when the bundler serves it and not this server. */
  previewOrigin?: string;
  clock: Clock;
  logger: Logger;
}

export interface DevServer {
  app: App;
  dependencies: Dependencies;
  inbox: Inbox;
  stripe: FakeStripe;
  xero: FakeXero;
  apple: FakeApple;
  dns: FakeDns;
}

/** Returns the real server, not yet listening, with fake sign-in and SMS, and with local servers for email and Stripe. */
export async function createDevServer({
  storageDirectory,
  previewOrigin,
  clock,
  ...options
}: DevServerOptions): Promise<DevServer> {
  const inbox: Inbox = { messages: [], pushes: [], isDown: false };
  const dns: FakeDns = { records: [], isDown: false };
  const smtpServer = await startFakeSmtpServer(inbox);
  const apple = await startFakeApple();
  const { stripe, close: closeStripe } = await startFakeStripe(options.publicUrl, clock);
  const { xero, xeroGateway, close: closeXero } = await startFakeXero(options.publicUrl, clock);
  const { app, dependencies } = await createServer({
    ...options,
    mapTiles: getFakeMapTiles(options.publicUrl),
    trustedProxies: ['127.0.0.1'],
    // Tests sign in many times from one address, on a clock that stands still.
    signInRequestsPerMinute: 100_000,
    tokenEncryptionKey: Buffer.alloc(32, 'development'),
    services: {
      clock,
      fileStorage: createDiskFileStorage(storageDirectory),
      emailSender: createSmtpEmailSender({ url: smtpServer.url, fromAddress: 'documents@example.com' }),
      smsSender: createFakeSmsSender(inbox),
      pushSender: createFakePushSender(inbox),
      routePlanner: null,
      xeroGateway,
      dnsResolver: createFakeDnsResolver(dns),
      paymentGateway: createStripePaymentGateway({
        ...FAKE_STRIPE_SECRETS,
        baseUrl: stripe.url,
        checkoutOrigin: stripe.url,
      }),
      deliveryReportReader: createProviderReportReader(FAKE_REPORT_SECRETS),
      identityVerifier: fakeIdentityVerifier,
      appleTokenClient: createAppleTokenClient(apple.options),
      subscriptionGateway: createStripeSubscriptionGateway({
        ...FAKE_BILLING_SETTINGS,
        baseUrl: stripe.url,
        secretKey: FAKE_STRIPE_SECRETS.secretKey,
      }),
    },
  });

  if (previewOrigin) app.register(cors, { origin: previewOrigin, methods: ['GET', 'POST', 'PUT'], maxAge: 3600 });
  registerInboxPage(app, inbox, options.publicUrl);
  app.get('/dev/stripe', (_request, reply) => reply.redirect(stripe.url));
  app.get('/dev/xero', (_request, reply) => reply.redirect(xero.url));
  registerFakeMapTiles(app);
  registerDnsPage(app, dns);
  app.addHook('onClose', smtpServer.close);
  app.addHook('onClose', closeStripe);
  app.addHook('onClose', closeXero);
  app.addHook('onClose', apple.close);
  return { app, dependencies, xero, inbox, apple, dns, stripe };
}
