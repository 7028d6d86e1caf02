import type { Generated } from 'kysely';

/** A cleanup's `reference` is the business's id, the Stripe customer's id or an encrypted refresh token. */
export type CleanupKind = 'files' | 'stripeCustomer' | 'xeroToken' | 'appleToken';

export interface AccountTables {
  /** The business as a customer of the platform's Stripe account. The numbers order concurrent reads from Stripe. */
  billingCustomers: {
    businessId: string;
    customerId: string;
    startedReadNumber: Generated<number>;
    appliedReadNumber: Generated<number>;
  };
  /** What a deleted account still has outside the database. A row is removed once that is gone. */
  accountCleanups: { id: Generated<string>; kind: CleanupKind; reference: string };
  /** The sessions of deleted accounts, so that each phone can be told to erase its copy. */
  deletedSessions: { tokenHash: string };
}
