import type { Plan, Subscription } from '@trade-service/domain';

/** The owner's subscription to the app. Each method needs a connection, and throws a `DomainError` if it fails. */
export interface Billing {
  getSubscription(sessionToken: string): Promise<Subscription>;
  getPlan(sessionToken: string): Promise<Plan>;
  /** Opens the purchase. It can resolve before the owner has finished, so the outcome comes from `getSubscription`. */
  openCheckout(sessionToken: string): Promise<void>;
  /** Opens the page on which the owner can change their card, see their bills and cancel. */
  openPortal(sessionToken: string): Promise<void>;
}
