import { createAppleTokenClient } from './adapters/apple-token-client.ts';
import { createDiskFileStorage } from './adapters/disk-file-storage.ts';
import { createExpoPushSender } from './adapters/expo-push-sender.ts';
import { createNodeDnsResolver } from './adapters/node-dns-resolver.ts';
import { createOidcIdentityVerifier } from './adapters/oidc-identity-verifier.ts';
import { createOsrmRoutePlanner } from './adapters/osrm-route-planner.ts';
import { createProviderReportReader } from './adapters/provider-report-reader.ts';
import { createSmtpEmailSender } from './adapters/smtp-email-sender.ts';
import { createStripePaymentGateway } from './adapters/stripe-payment-gateway.ts';
import { createStripeSubscriptionGateway } from './adapters/stripe-subscription-gateway.ts';
import { systemClock } from './adapters/system-clock.ts';
import { createTwilioSmsSender } from './adapters/twilio-sms-sender.ts';
import { createXeroGateway } from './adapters/xero/xero-gateway.ts';
import type { Configuration } from './configuration.ts';
import type { Services } from './services/services.ts';

/** Constructs the real adapters. That of an unconfigured provider is null. */
export function createServices(configuration: Configuration): Services {
  const { stripe, subscription, appleKey, twilio, xero } = configuration;
  return {
    clock: systemClock,
    xeroGateway:
      xero &&
      createXeroGateway({
        clientId: xero.XERO_CLIENT_ID,
        clientSecret: xero.XERO_CLIENT_SECRET,
        loginUrl: xero.XERO_LOGIN_URL,
        identityUrl: xero.XERO_IDENTITY_URL,
        apiUrl: xero.XERO_API_URL,
      }),
    dnsResolver: createNodeDnsResolver(),
    fileStorage: createDiskFileStorage(configuration.STORAGE_DIRECTORY),
    identityVerifier: createOidcIdentityVerifier({
      apple: { jwksUrl: configuration.APPLE_JWKS_URL, clientIds: [configuration.APPLE_BUNDLE_ID] },
      google: { jwksUrl: configuration.GOOGLE_JWKS_URL, clientIds: configuration.GOOGLE_CLIENT_IDS },
    }),
    emailSender: createSmtpEmailSender({ url: configuration.SMTP_URL, fromAddress: configuration.EMAIL_FROM_ADDRESS }),
    pushSender: createExpoPushSender({
      baseUrl: configuration.EXPO_PUSH_BASE_URL,
      accessToken: configuration.EXPO_ACCESS_TOKEN,
    }),
    routePlanner: configuration.OSRM_URL ? createOsrmRoutePlanner(configuration.OSRM_URL) : null,
    deliveryReportReader: createProviderReportReader({
      emailWebhookPassword: configuration.EMAIL_WEBHOOK_PASSWORD,
      twilioAuthToken: twilio?.TWILIO_AUTH_TOKEN,
    }),
    smsSender:
      twilio &&
      createTwilioSmsSender({
        baseUrl: twilio.TWILIO_BASE_URL,
        accountSid: twilio.TWILIO_ACCOUNT_SID,
        authToken: twilio.TWILIO_AUTH_TOKEN,
        fromNumber: twilio.TWILIO_FROM_NUMBER,
        publicUrl: configuration.PUBLIC_URL,
      }),
    appleTokenClient:
      appleKey &&
      createAppleTokenClient({
        baseUrl: appleKey.APPLE_BASE_URL,
        clientId: configuration.APPLE_BUNDLE_ID,
        teamId: appleKey.APPLE_TEAM_ID,
        keyId: appleKey.APPLE_KEY_ID,
        privateKey: appleKey.APPLE_PRIVATE_KEY,
      }),
    subscriptionGateway:
      stripe &&
      subscription &&
      createStripeSubscriptionGateway({
        baseUrl: stripe.STRIPE_BASE_URL,
        secretKey: stripe.STRIPE_SECRET_KEY,
        webhookSecret: subscription.STRIPE_BILLING_WEBHOOK_SECRET,
        priceId: subscription.STRIPE_PRICE_ID,
      }),
    paymentGateway:
      stripe &&
      createStripePaymentGateway({
        baseUrl: stripe.STRIPE_BASE_URL,
        checkoutOrigin: stripe.STRIPE_CHECKOUT_ORIGIN,
        secretKey: stripe.STRIPE_SECRET_KEY,
        webhookSecret: stripe.STRIPE_CONNECT_WEBHOOK_SECRET,
      }),
  };
}
