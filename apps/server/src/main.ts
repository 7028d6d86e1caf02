import { pino } from 'pino';
import { createDiskFileStorage } from './adapters/disk-file-storage.ts';
import { createExpoPushSender } from './adapters/expo-push-sender.ts';
import { createOidcIdentityVerifier } from './adapters/oidc-identity-verifier.ts';
import { createOsrmRoutePlanner } from './adapters/osrm-route-planner.ts';
import { createProviderReportReader } from './adapters/provider-report-reader.ts';
import { createSmtpEmailSender } from './adapters/smtp-email-sender.ts';
import { createStripePaymentGateway } from './adapters/stripe-payment-gateway.ts';
import { systemClock } from './adapters/system-clock.ts';
import { createTwilioSmsSender } from './adapters/twilio-sms-sender.ts';
import { parseConfiguration } from './configuration.ts';
import { createServer } from './create-server.ts';

const configuration = parseConfiguration(process.env);

const { app } = await createServer({
  databaseUrl: configuration.DATABASE_URL,
  publicUrl: configuration.PUBLIC_URL,
  mapTiles: { urlTemplate: configuration.MAP_TILE_URL, attribution: configuration.MAP_ATTRIBUTION },
  tokenEncryptionKey: configuration.TOKEN_ENCRYPTION_KEY,
  logger: pino(),
  services: {
    clock: systemClock,
    pushSender: createExpoPushSender({
      baseUrl: configuration.EXPO_PUSH_BASE_URL,
      accessToken: configuration.EXPO_ACCESS_TOKEN,
    }),
    routePlanner: configuration.OSRM_URL ? createOsrmRoutePlanner(configuration.OSRM_URL) : null,
    fileStorage: createDiskFileStorage(configuration.STORAGE_DIRECTORY),
    emailSender: createSmtpEmailSender({ url: configuration.SMTP_URL, fromAddress: configuration.EMAIL_FROM_ADDRESS }),
    smsSender: createTwilioSmsSender({
      baseUrl: configuration.TWILIO_BASE_URL,
      accountSid: configuration.TWILIO_ACCOUNT_SID,
      authToken: configuration.TWILIO_AUTH_TOKEN,
      fromNumber: configuration.TWILIO_FROM_NUMBER,
      publicUrl: configuration.PUBLIC_URL,
    }),
    deliveryReportReader: createProviderReportReader({
      emailWebhookPassword: configuration.EMAIL_WEBHOOK_PASSWORD,
      twilioAuthToken: configuration.TWILIO_AUTH_TOKEN,
    }),
    paymentGateway: createStripePaymentGateway({
      baseUrl: configuration.STRIPE_BASE_URL,
      checkoutOrigin: configuration.STRIPE_CHECKOUT_ORIGIN,
      secretKey: configuration.STRIPE_SECRET_KEY,
      webhookSecret: configuration.STRIPE_CONNECT_WEBHOOK_SECRET,
    }),
    identityVerifier: createOidcIdentityVerifier({
      apple: { jwksUrl: configuration.APPLE_JWKS_URL, clientIds: [configuration.APPLE_BUNDLE_ID] },
      google: { jwksUrl: configuration.GOOGLE_JWKS_URL, clientIds: configuration.GOOGLE_CLIENT_IDS },
    }),
  },
});

await app.listen({ host: configuration.HOST, port: configuration.PORT });

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
