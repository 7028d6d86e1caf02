import { connectFakeAccount } from '../../../dev/fakes/stripe/connect-fake-account.ts';
import type { TestOwner } from '../../../dev/testing/test-owner.ts';
import { XeroDriver } from '../../../dev/testing/xero-driver.ts';
import type { PageStates } from './page-state.ts';

// The pages that a provider returns the owner's browser to.

export const stripeReturnStates: PageStates = {
  connected: {
    expectedText: 'Stripe is connected',
    openPage: async (page, owner) => page.goto(await submitOnboarding(owner, 'active')),
  },
  unfinished: {
    expectedText: 'Your progress is saved',
    openPage: async (page, owner) => page.goto(await submitOnboarding(owner, 'pending')),
  },
  // Every public route shows this page for a status of 500 or more.
  error: {
    expectedText: 'Something went wrong',
    async openPage(page, owner) {
      const url = await submitOnboarding(owner, 'active');
      const { stripe } = owner.server;
      stripe.isDown = true;
      await page.goto(url).finally(() => (stripe.isDown = false));
    },
  },
};

export const xeroReturnStates: PageStates = {
  connected: {
    expectedText: 'Xero is connected',
    openPage: async (page, owner) => page.goto(await new XeroDriver(owner).submitConsent()),
  },
  reconnected: {
    expectedText: 'Xero is connected again',
    async openPage(page, owner) {
      const xero = new XeroDriver(owner);
      await xero.connect();
      await page.goto(await xero.submitConsent());
    },
  },
  declined: {
    expectedText: "Xero wasn't connected",
    openPage: async (page, owner) => page.goto(await new XeroDriver(owner).submitConsent([])),
  },
  failed: {
    expectedText: "We couldn't reach Xero",
    async openPage(page, owner) {
      const url = new URL(await new XeroDriver(owner).submitConsent());
      url.searchParams.set('code', 'expired');
      await page.goto(url.href);
    },
  },
};

export const subscriptionReturnStates: PageStates = {
  returned: {
    expectedText: 'Back to the app',
    openPage: (page, { server }) => page.goto(`${server.url}/subscription/return`),
  },
};

/** Submits Stripe's onboarding form, and returns the URL of the return page. */
async function submitOnboarding({ server, businessId }: TestOwner, choice: 'active' | 'pending'): Promise<string> {
  await connectFakeAccount(server.dependencies, businessId, choice);
  const { onboardingToken } = await server.dependencies.database
    .selectFrom('stripeConnections')
    .select('onboardingToken')
    .where('businessId', '=', businessId)
    .executeTakeFirstOrThrow();
  return `${server.url}/stripe-setup/${onboardingToken}`;
}
