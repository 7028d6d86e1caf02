import { invoiceStates, quoteStates } from './document-states.ts';
import type { PageStates } from './page-state.ts';
import { stripeReturnStates, subscriptionReturnStates, xeroReturnStates } from './return-states.ts';
import { bookingStates, trackingStates } from './visit-states.ts';
import { previewStates, thanksStates, websiteStates } from './website-states.ts';

const linkStates: PageStates = {
  unknown: {
    expectedText: "This link doesn't work",
    openPage: (page, { server }) => page.goto(`${server.url}/q/unknown`),
  },
};

const deletionStates: PageStates = {
  instructions: {
    expectedText: 'Delete your Trade Service account',
    openPage: (page, { server }) => page.goto(`${server.url}/delete-account`),
  },
};

/** Every public page. A test fails if a route that serves HTML is missing. */
export const publicPages: { name: string; route: string; states: PageStates }[] = [
  { name: 'quote', route: '/q/:token', states: quoteStates },
  { name: 'link', route: '/q/:token', states: linkStates },
  { name: 'invoice', route: '/i/:token', states: invoiceStates },
  { name: 'booking', route: '/b/:token', states: bookingStates },
  { name: 'tracking', route: '/t/:token', states: trackingStates },
  { name: 'website', route: '/s/:slug', states: websiteStates },
  { name: 'thanks', route: '/s/:slug/thanks', states: thanksStates },
  { name: 'preview', route: '/site-preview/:token', states: previewStates },
  { name: 'stripe', route: '/stripe-setup/:token', states: stripeReturnStates },
  { name: 'xero', route: '/xero/callback', states: xeroReturnStates },
  { name: 'deletion', route: '/delete-account', states: deletionStates },
  { name: 'subscription', route: '/subscription/return', states: subscriptionReturnStates },
];
