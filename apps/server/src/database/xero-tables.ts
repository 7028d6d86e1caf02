import type { XeroRecordKind, XeroSettings } from '@trade-service/domain';
import type { Generated, GeneratedAlways } from 'kysely';

export interface OrganisationKey {
  businessId: string;
  organisationId: string;
}

/**
 * `matchedPayment` links our payment to one recorded in Xero that the owner says is the same money.
 * `separatePayments` marks a pair that they say is not, under an id derived from both.
 */
export type XeroLinkKind =
  XeroRecordKind | 'supplier' | 'adjustmentNote' | 'payment' | 'matchedPayment' | 'separatePayments';

/** The Xero tables that only the server reads. Those keyed by organisation are kept after a disconnect. */
export interface XeroTables {
  /** The OAuth2 `state` of a consent that is under way. */
  xeroAuthorizations: { businessId: string; stateHash: string; expiresAt: string };
  xeroTokens: {
    businessId: string;
    encryptedAccessToken: string;
    encryptedRefreshToken: string;
    accessExpiresAt: string;
    refreshedAt: string;
  };
  xeroSyncStates: OrganisationKey & {
    /** The settings last saved, which setup offers again after a disconnect. */
    settings: XeroSettings;
    /** Rows up to this `version` have been added to `xeroPendingRecords`. */
    scannedVersion: Generated<number>;
    /** Changes made in Xero before this instant have been added to `xeroPendingRecords`. */
    polledAt: string | null;
    /** When the latest sync started. */
    startedAt: string;
    nextSyncAt: string;
    failureCount: Generated<number>;
    idempotencySeed: Generated<string>;
    leaseId: string | null;
    leaseExpiresAt: string | null;
  };
  xeroPendingRecords: OrganisationKey & {
    recordKind: XeroRecordKind;
    recordId: string;
    /** Changes when the record is queued again, so that a sync under way leaves it in the queue. */
    sequence: GeneratedAlways<number>;
  };
  xeroLinks: OrganisationKey & {
    kind: XeroLinkKind;
    recordId: string;
    xeroId: string;
    /** The record's fields as last sent. Null on a record that can't be edited, or if they are unknown. */
    snapshot: object | null;
  };
}
