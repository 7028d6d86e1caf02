import {
  DomainError,
  getErrorCode,
  type Delivery,
  type DeliveryOutcome,
  type Destination,
  type MutationContext,
} from '@trade-service/domain';
import type { Database } from '../../database/database-schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getServerFeatures } from '../../services/optional-services.ts';
import { writeBusiness } from '../../sync/write-business.ts';
import { assertWithinDailyLimit } from './daily-message-limit.ts';
import { finishDelivery } from './finish-delivery.ts';

export interface MessageCommand extends Pick<Delivery, 'documentTable' | 'documentId' | 'purpose'> {
  businessId: string;
  /** The idempotency key: a repeat returns the first attempt's outcome and does nothing. */
  deliveryId: string;
  destination: Destination;
  /** Runs under the business's lock, in the transaction that records the delivery. A refusal sends nothing. */
  prepare: (context: MutationContext, transaction: Database) => Promise<void>;
  /** Runs outside the lock. If it throws, the delivery is marked as failed and what `prepare` wrote stays. */
  deliver: () => Promise<void>;
}

/** The one path of every message to a client: within the daily limit, at most once, and with its outcome on record. */
export async function sendMessage(dependencies: Dependencies, command: MessageCommand): Promise<DeliveryOutcome> {
  // Checked first, so that `prepare` does not issue a document that cannot be sent.
  assertChannelAvailable(dependencies, command.destination);
  const earlierDelivery = await startDelivery(dependencies, command);
  if (earlierDelivery) return { status: earlierDelivery.status, failureCode: earlierDelivery.failureCode };

  let failureCode: Delivery['failureCode'] = null;
  try {
    await command.deliver();
  } catch (error) {
    dependencies.logger.warn({ err: error, deliveryId: command.deliveryId }, 'Delivery failed');
    failureCode = getErrorCode(error) === 'recipient_refused' ? 'recipient_refused' : 'delivery_failed';
  }
  return { status: await finishDelivery(dependencies, command, failureCode), failureCode };
}

function assertChannelAvailable(dependencies: Dependencies, { channel }: Destination): void {
  if (channel === 'sms' && !getServerFeatures(dependencies).sms) {
    throw new DomainError('sms_unavailable', 'destination.channel is sms, but smsSender is not configured');
  }
}

/** Records the delivery and returns null, unless it has been recorded before, in which case it returns that one. */
function startDelivery(dependencies: Dependencies, command: MessageCommand): Promise<Delivery | null> {
  const { businessId, deliveryId, destination, documentTable, documentId, purpose } = command;
  return writeBusiness(dependencies, businessId, async (context, transaction) => {
    const earlierDelivery = await context.store.find('deliveries', deliveryId);
    if (earlierDelivery && earlierDelivery.documentId !== documentId) {
      throw new DomainError('duplicate_id', `deliveryId ${deliveryId} belongs to another record`);
    }
    if (earlierDelivery) return earlierDelivery;

    await assertWithinDailyLimit(transaction, context, destination.channel);
    await command.prepare(context, transaction);
    await context.store.insert('deliveries', {
      ...destination,
      id: deliveryId,
      documentTable,
      documentId,
      purpose,
      status: 'sending',
      failureCode: null,
      createdAt: context.createdAt,
    });
    await context.server?.enqueueTask({ name: 'expireDelivery', deliveryId });
    return null;
  });
}
