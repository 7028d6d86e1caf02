import { DomainError, type XeroResolveRequest } from '@trade-service/domain';
import { createPostgresReader } from '../../database/postgres-store.ts';
import type { Dependencies } from '../../dependencies.ts';
import { writeBusiness } from '../../sync/write-business.ts';
import { getPaymentPairId } from './invoices/import-payments.ts';
import { queueRecords } from './pending-records.ts';
import { listProblems } from './save-report.ts';
import { createXeroLinks } from './xero-links.ts';

/** Queues every record whose problem has not been dismissed. */
export async function retryProblems({ database }: Dependencies, businessId: string): Promise<void> {
  const connection = await createPostgresReader(database, businessId).find('xeroConnections', businessId);
  if (!connection?.organisation) return;
  const problems = (await listProblems(database, businessId)).filter(({ isDismissed }) => !isDismissed);
  await queueRecords(database, { businessId, organisationId: connection.organisation.id }, problems);
}

/** Applies the owner's choice. Unless that is to dismiss the problem, it queues the record for the next sync. */
export function resolveProblem(
  dependencies: Dependencies,
  businessId: string,
  { problemId, action }: XeroResolveRequest,
): Promise<void> {
  return writeBusiness(dependencies, businessId, async ({ store }, transaction) => {
    const problem = await store.get('xeroProblems', problemId);
    const { organisation } = await store.get('xeroConnections', businessId);
    if (!organisation) throw new DomainError('xero_not_connected', `Business ${businessId} has no organisation`);
    const { cause } = problem;
    const isAnswer = action === 'same_payment' || action === 'separate_payments';
    if (isAnswer !== (cause.code === 'possible_duplicate')) {
      throw new DomainError('stale_document', `action ${action} does not apply to cause ${cause.code}`);
    }
    if (action === 'dismiss') return store.update('xeroProblems', problemId, { isDismissed: true });

    const key = { businessId, organisationId: organisation.id };
    const links = createXeroLinks(transaction, key);
    if (cause.code === 'possible_duplicate') {
      const link = { xeroId: cause.xeroPaymentId };
      if (action === 'same_payment') await links.save('matchedPayment', cause.paymentId, link);
      else await links.save('separatePayments', getPaymentPairId(cause.paymentId, cause.xeroPaymentId), link);
      // The question is answered even if the next sync is delayed.
      await store.delete('xeroProblems', problemId);
    }
    if (cause.code === 'payment_removed') {
      await links.delete('payment', cause.paymentId);
      await links.delete('matchedPayment', cause.paymentId);
    }
    await queueRecords(transaction, key, [problem]);
  });
}
