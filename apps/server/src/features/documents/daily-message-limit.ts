import {
  DomainError,
  getMutationDate,
  limits,
  toInstant,
  type Delivery,
  type MutationContext,
} from '@trade-service/domain';
import type { Database } from '../../database/database-schema.ts';

/** Counts the attempts on `channel` since midnight in the business's time zone. Call it under the business's lock. */
export async function assertWithinDailyLimit(
  transaction: Database,
  context: MutationContext,
  channel: Delivery['channel'],
): Promise<void> {
  if (channel === 'share') return;
  const { id: businessId, timezone } = context.business;
  const { messageCount } = await transaction
    .selectFrom('deliveries')
    .select(({ fn }) => fn.countAll<number>().as('messageCount'))
    .where('businessId', '=', businessId)
    .where('createdAt', '>=', toInstant(getMutationDate(context), '00:00', timezone))
    .where('channel', '=', channel)
    .executeTakeFirstOrThrow();

  const limit = limits.dailyMessageCount[channel];
  if (messageCount >= limit) {
    throw new DomainError(`${channel}_limit_reached`, `Business ${businessId} has sent ${limit} by ${channel} today`);
  }
}
