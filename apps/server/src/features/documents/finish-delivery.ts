import { recordDeliveryFailure, recordDeliverySuccess, type Delivery } from '@trade-service/domain';
import { createPostgresReader } from '../../database/postgres-store.ts';
import type { Dependencies } from '../../dependencies.ts';
import { writeBusiness } from '../../sync/write-business.ts';
import type { QueuedTask } from '../../tasks/task-queue.ts';

export async function finishDelivery(
  dependencies: Dependencies,
  { businessId, deliveryId }: { businessId: string; deliveryId: string },
  failureCode: Delivery['failureCode'],
): Promise<Delivery['status']> {
  await writeBusiness(dependencies, businessId, (context) =>
    failureCode === null
      ? recordDeliverySuccess(context, deliveryId)
      : recordDeliveryFailure(context, deliveryId, failureCode),
  );
  return failureCode === null ? 'sent' : 'failed';
}

/** Marks a delivery as failed if the process that was sending it stopped, so that the owner can send again. */
export async function expireDelivery(dependencies: Dependencies, task: QueuedTask<'expireDelivery'>): Promise<void> {
  const delivery = await createPostgresReader(dependencies.database, task.businessId).find(
    'deliveries',
    task.deliveryId,
  );
  if (delivery?.status === 'sending') await finishDelivery(dependencies, task, 'delivery_failed');
}
