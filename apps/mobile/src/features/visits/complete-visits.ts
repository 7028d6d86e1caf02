import { toVisitReference } from '@trade-service/domain';
import type { Account } from '../../sync/account.ts';
import type { VisitSummary } from '../jobs/visit-queries.ts';

/** Completes each visit with its own mutation, so that the server's refusal of one does not revert the others. */
export async function completeVisits({ mutate }: Pick<Account, 'mutate'>, summaries: VisitSummary[]): Promise<void> {
  for (const { visit } of summaries) await mutate('completeVisit', { visit: toVisitReference(visit) });
}

export async function reopenVisits({ mutate }: Pick<Account, 'mutate'>, summaries: VisitSummary[]): Promise<void> {
  for (const { visit } of summaries) await mutate('reopenVisit', { visit: toVisitReference(visit) });
}
