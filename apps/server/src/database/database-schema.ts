import type { Coordinates, IdentityProvider, Rows, TableName } from '@trade-service/domain';
import type { Generated, GeneratedAlways, Kysely } from 'kysely';
import type { AccountTables } from './account-tables.ts';
import type { XeroTables } from './xero-tables.ts';

type SyncedTables = {
  [Table in Exclude<TableName, 'businesses'>]: Rows[Table] & { businessId: string; version: number };
};

export interface DatabaseSchema extends SyncedTables, AccountTables, XeroTables {
  businesses: Rows['businesses'] & {
    businessId: GeneratedAlways<string>;
    version: Generated<number>;
    ownerUid: string;
    changeCounter: Generated<number>;
    epoch: Generated<string>;
  };
  tombstones: { businessId: string; tableName: TableName; id: string; version: number };
  mutationResults: { businessId: string; id: string; rejection: { code: string; message: string } | null };
  users: {
    id: Generated<string>;
    provider: IdentityProvider;
    subject: string;
    email: string | null;
    appleTokenCiphertext: string | null;
  };
  sessions: { tokenHash: string; userId: string; expiresAt: string };
  stripeConnections: {
    businessId: string;
    idempotencyKey: Generated<string>;
    /** Null until Stripe has created the account. */
    accountId: string | null;
    onboardingToken: string;
    onboardingExpiresAt: string;
  };
  /** One attempt to pay an invoice by card. `sessionId` is null until Stripe has created the Checkout Session. */
  checkouts: {
    id: Generated<string>;
    businessId: string;
    invoiceId: string;
    accountId: string;
    amountCents: number;
    sessionId: string | null;
    isOpen: Generated<boolean>;
  };
  rateLimits: { key: string; requestCount: number; expiresAt: string };
  unusedFiles: { businessId: string; fileId: string; unusedSince: string };
  signInNonces: { nonce: string; expiresAt: string };
  /** Every slug that a business has had. */
  websiteSlugs: { slug: string; businessId: string };
  websitePreviews: { businessId: string; token: string; expiresAt: string };
  pushTokens: { token: string; sessionTokenHash: string };
  trackingSessions: {
    businessId: string;
    id: string;
    visitId: string;
    token: string;
    expiresAt: string;
    isEnded: Generated<boolean>;
    position: TrackedPosition | null;
  };
}

export interface TrackedPosition extends Coordinates {
  updatedAt: string;
  /** Null if the address has no coordinates. `isEstimate` marks one from straight-line distance. */
  arrival: { arrivesAt: string; isEstimate: boolean } | null;
}

/** A connection pool or a transaction. */
export type Database = Kysely<DatabaseSchema>;
