import {
  DomainError,
  recordDeliveryFailure,
  recordDeliverySuccess,
  type Delivery,
  type StoreReader,
} from '@trade-service/domain';
import { retry } from 'es-toolkit';
import { createPostgresReader } from '../../database/postgres-store.ts';
import type { Dependencies } from '../../dependencies.ts';
import { writeBusiness } from '../../sync/write-business.ts';
import type { QueuedTask } from '../../tasks/task-queue.ts';

const RETRY_OPTIONS = { retries: 3, delay: 250, shouldRetry: (error: unknown) => !(error instanceof DomainError) };

/** Retries after a dropped connection: a sent message without its outcome would show as "Not sent", and be sent again. */
export async function finishDelivery(
  dependencies: Dependencies,
  { businessId, deliveryId }: { businessId: string; deliveryId: string },
  failureCode: Delivery['failureCode'],
): Promise<Delivery['status']> {
  const recordOutcome = (): Promise<void> =>
    writeBusiness(dependencies, businessId, async (context) => {
      if (failureCode === null) return recordDeliverySuccess(context, deliveryId);
      // An attempt whose connection dropped may have committed, and must not notify the owner twice.
      const delivery = await context.store.get('deliveries', deliveryId);
      if (delivery.failureCode !== failureCode) await recordDeliveryFailure(context, deliveryId, failureCode);
    });
  await retry(recordOutcome, RETRY_OPTIONS);
  return failureCode === null ? 'sent' : 'failed';
}

/** Marks a delivery as failed if the process that was sending it stopped, so that the owner can send again. */
export async function expireDelivery(dependencies: Dependencies, task: QueuedTask<'expireDelivery'>): Promise<void> {
  const { businessId, deliveryId } = task;
  const isSending = async (store: StoreReader): Promise<boolean> =>
    (await store.find('deliveries', deliveryId))?.status === 'sending';
  // Most deliveries have finished, and taking the lock would make every phone of the business pull.
  if (!(await isSending(createPostgresReader(dependencies.database, businessId)))) return;

  await writeBusiness(dependencies, businessId, async (context) => {
    if (await isSending(context.store)) await recordDeliveryFailure(context, deliveryId, 'delivery_failed');
  });
}
