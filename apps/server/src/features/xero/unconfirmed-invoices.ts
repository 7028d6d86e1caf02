import { addMinutes, type XeroProblemCause } from '@trade-service/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';

const BALANCE_CAUSES: XeroProblemCause['code'][] = ['possible_duplicate', 'voided_in_xero', 'balance_differs'];

/** Four poll intervals. */
const MAX_SYNC_AGE_MINUTES = 60;

/**
 * Selects the ids of the invoices on which less may be owed in Xero than here: those with a problem that suggests it,
 * and those in Xero whose latest payments have not been imported, because the sync is stopped or has a backlog.
 */
export function selectInvoicesUnconfirmedByXero(
  { clock, xeroGateway }: Dependencies,
  businessId: string,
): RawBuilder<string> {
  const isSyncStopped = sql`connection.status <> 'active' or connection.delay is not null
    or connection.last_synced_at is null or connection.last_synced_at < ${addMinutes(clock.now(), -MAX_SYNC_AGE_MINUTES)}`;
  // Without a gateway the owner can neither sync nor disconnect, so the links are ignored.
  const isXeroConfigured = xeroGateway !== null;
  return sql`(
    select record_id from xero_problems
    where business_id = ${businessId} and not is_dismissed and cause ->> 'code' = any(${BALANCE_CAUSES})
    union all
    select link.record_id from xero_links as link
    join xero_connections as connection
      on connection.business_id = link.business_id and connection.organisation ->> 'id' = link.organisation_id
    where link.business_id = ${businessId} and link.kind = 'invoice' and ${isXeroConfigured} and (
      ${isSyncStopped} or link.record_id in (
        select record_id from xero_pending_records
        where business_id = ${businessId} and organisation_id = link.organisation_id and record_kind = 'invoice'
      )
    )
  )`;
}
