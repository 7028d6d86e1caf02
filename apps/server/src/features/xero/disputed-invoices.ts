import type { XeroProblemCause } from '@trade-service/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, DatabaseSchema } from '../../database/database-schema.ts';

const BALANCE_CAUSES: XeroProblemCause['code'][] = ['possible_duplicate', 'voided_in_xero', 'balance_differs'];

/** Selects the ids of the invoices on which Xero suggests that less is owed, until the owner has dealt with that. */
export function selectInvoicesDisputedByXero(
  database: Database,
  businessId: string,
): SelectQueryBuilder<DatabaseSchema, 'xeroProblems', { recordId: string }> {
  return database
    .selectFrom('xeroProblems')
    .select('recordId')
    .where('businessId', '=', businessId)
    .where('isDismissed', '=', false)
    .where(sql`cause ->> 'code'`, 'in', BALANCE_CAUSES);
}
