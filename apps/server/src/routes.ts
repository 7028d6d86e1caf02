import formBody from '@fastify/formbody';
import type { Dependencies } from './dependencies.ts';
import { registerAccountRoutes } from './features/account/account-routes.ts';
import { registerDeletionPage } from './features/account/deletion-page.ts';
import { registerSignInRoutes, registerSignOutRoute } from './features/auth/auth-routes.ts';
import { authenticateRequest } from './features/auth/sessions.ts';
import { registerBusinessRoutes } from './features/business/business-routes.ts';
import { registerOnboardingPages, registerStripeRoutes } from './features/card-payments/stripe-routes.ts';
import { registerStripeWebhookRoute } from './features/card-payments/stripe-webhook-route.ts';
import { registerClientImportRoutes } from './features/clients/client-import-routes.ts';
import { registerDeliveryReportRoutes } from './features/documents/delivery-report-routes.ts';
import { registerDocumentRoutes, registerPublicDocumentRoutes } from './features/documents/document-routes.ts';
import { registerExportRoutes } from './features/exports/export-routes.ts';
import { registerFileRoutes } from './features/files/file-routes.ts';
import { registerFormReportRoutes } from './features/forms/form-report-routes.ts';
import {
  registerAdjustmentNoteRoute,
  registerPublicAdjustmentNoteRoute,
} from './features/invoices/adjustment-note-routes.ts';
import { registerFollowUpRoute } from './features/invoices/follow-up-route.ts';
import { invoiceKind } from './features/invoices/invoice-kind.ts';
import { registerPublicInvoiceRoutes } from './features/invoices/public-invoice-routes.ts';
import { registerPushTokenRoute } from './features/notifications/push-notifications.ts';
import { registerPublicQuoteRoutes } from './features/quotes/public-quote-routes.ts';
import { quoteKind } from './features/quotes/quote-kind.ts';
import {
  registerSubscriptionReturnPage,
  registerSubscriptionRoutes,
} from './features/subscription/subscription-routes.ts';
import { registerSubscriptionWebhookRoute } from './features/subscription/subscription-webhook-route.ts';
import { registerPublicBookingRoutes } from './features/visits/public-booking-routes.ts';
import { registerPublicTrackingRoutes } from './features/visits/public-tracking-routes.ts';
import { registerVisitRoutes } from './features/visits/visit-routes.ts';
import { registerPublicWebsiteRoutes } from './features/website/public-website-routes.ts';
import { registerWebsiteRoutes } from './features/website/website-routes.ts';
import { registerXeroCallbackPage } from './features/xero/xero-callback-page.ts';
import { registerXeroRoutes } from './features/xero/xero-routes.ts';
import type { App } from './http/create-app.ts';
import { consumeRateLimit } from './http/rate-limit.ts';
import { registerStatusRoutes } from './http/status-routes.ts';
import { configureStripeWebhooks } from './http/stripe-webhooks.ts';
import { configurePublicPages } from './pages/configure-public-pages.ts';
import { assertProtocolSupported } from './sync/assert-protocol-supported.ts';
import { assertRouteAllowed } from './sync/enforce-subscription.ts';
import { registerSyncRoutes } from './sync/sync-routes.ts';

/** Registers every route in one of four kinds of scope: sign-in, the owner's, the providers' webhooks, and the public pages. */
export function registerRoutes(app: App, dependencies: Dependencies): void {
  app.addHook('onRequest', (request, _reply, done) => {
    assertProtocolSupported(request);
    done();
  });
  registerStatusRoutes(app, dependencies);

  app.register((signInScope: App, _options, done) => {
    const limit = { maxRequestCount: dependencies.signInRequestsPerMinute, windowMinutes: 1 };
    signInScope.addHook('onRequest', ({ ip }) => consumeRateLimit(dependencies, { ...limit, key: `sign-in ${ip}` }));
    registerSignInRoutes(signInScope, dependencies);
    done();
  });

  app.register(async (ownerScope: App) => {
    ownerScope.decorateRequest('session');
    ownerScope.addHook('onRoute', (route) => void (route.schema = { ...route.schema, security: [{ session: [] }] }));
    ownerScope.addHook('onRequest', (request) => authenticateRequest(dependencies, request));
    ownerScope.addHook('onRequest', (request) => assertRouteAllowed(dependencies, request));
    registerSignOutRoute(ownerScope, dependencies);
    registerAccountRoutes(ownerScope, dependencies);
    registerSubscriptionRoutes(ownerScope, dependencies);
    registerBusinessRoutes(ownerScope, dependencies);
    registerSyncRoutes(ownerScope, dependencies);
    registerDocumentRoutes(ownerScope, dependencies, quoteKind);
    registerDocumentRoutes(ownerScope, dependencies, invoiceKind);
    registerAdjustmentNoteRoute(ownerScope, dependencies);
    registerFollowUpRoute(ownerScope, dependencies);
    registerFormReportRoutes(ownerScope, dependencies);
    registerStripeRoutes(ownerScope, dependencies);
    registerXeroRoutes(ownerScope, dependencies);
    registerVisitRoutes(ownerScope, dependencies);
    registerWebsiteRoutes(ownerScope, dependencies);
    registerPushTokenRoute(ownerScope, dependencies);
    registerExportRoutes(ownerScope, dependencies);
    await registerClientImportRoutes(ownerScope, dependencies);
    await registerFileRoutes(ownerScope, dependencies);
  });

  app.register((stripeScope: App, _options, done) => {
    configureStripeWebhooks(stripeScope);
    registerStripeWebhookRoute(stripeScope, dependencies);
    registerSubscriptionWebhookRoute(stripeScope, dependencies);
    done();
  });

  app.register(async (reportScope: App) => {
    await reportScope.register(formBody);
    registerDeliveryReportRoutes(reportScope, dependencies);
  });

  app.register((websiteScope: App) => registerPublicWebsiteRoutes(websiteScope, dependencies));

  app.register(async (publicScope: App) => {
    await publicScope.register(formBody);
    await configurePublicPages(publicScope);
    registerPublicQuoteRoutes(publicScope, dependencies);
    registerPublicInvoiceRoutes(publicScope, dependencies);
    registerPublicDocumentRoutes(publicScope, dependencies, quoteKind);
    registerPublicDocumentRoutes(publicScope, dependencies, invoiceKind);
    registerPublicAdjustmentNoteRoute(publicScope, dependencies);
    registerOnboardingPages(publicScope, dependencies);
    registerXeroCallbackPage(publicScope, dependencies);
    registerSubscriptionReturnPage(publicScope);
    registerDeletionPage(publicScope);
    registerPublicBookingRoutes(publicScope, dependencies);
    await registerPublicTrackingRoutes(publicScope, dependencies);
  });
}
