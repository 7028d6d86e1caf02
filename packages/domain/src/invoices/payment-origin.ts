import type { XeroConnection } from '../xero/xero-connection.ts';
import type { Payment } from './invoice.ts';

const XERO_PREFIX = 'xero:';

export function getPaymentOrigin({ externalRef }: Pick<Payment, 'externalRef'>): 'owner' | 'stripe' | 'xero' {
  if (externalRef === null) return 'owner';
  return externalRef.startsWith(XERO_PREFIX) ? 'xero' : 'stripe';
}

/** Returns the `externalRef` of a payment that was recorded in Xero, and of its reversal. */
export function buildXeroPaymentRef(organisationId: string, xeroPaymentId: string): string {
  return `${XERO_PREFIX}${organisationId}:${xeroPaymentId}`;
}

/** Returns true if the payment mirrors one in the connected organisation, and so can be removed only in Xero. */
export function isManagedInXero(payment: Payment, connection: XeroConnection | null): boolean {
  return connection?.organisation ? isFromXeroOrganisation(payment, connection.organisation.id) : false;
}

export function isFromXeroOrganisation({ externalRef }: Payment, organisationId: string): boolean {
  return externalRef?.startsWith(buildXeroPaymentRef(organisationId, '')) ?? false;
}
