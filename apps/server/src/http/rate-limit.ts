import { addMinutes, DomainError } from '@trade-service/domain';
import { sql } from 'kysely';
import type { Dependencies } from '../dependencies.ts';

export const RATE_LIMIT_CLEANUP_CRON = '17 * * * *';

export interface RateLimit {
  /** Names what is counted, such as `sign-in 203.0.113.7`. */
  key: string;
  maxRequestCount: number;
  windowMinutes: number;
  /** How many requests this one counts as. Defaults to 1. */
  weight?: number;
}

/** Counts one request in PostgreSQL, so that all processes share the count. Throws `rate_limited` past the limit. */
export async function consumeRateLimit(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  { key, maxRequestCount, windowMinutes, weight = 1 }: RateLimit,
): Promise<void> {
  const now = clock.now();
  const isWindowOpen = sql<boolean>`rate_limits.expires_at > ${now}`;
  const { requestCount } = await database
    .insertInto('rateLimits')
    .values({ key, requestCount: weight, expiresAt: addMinutes(now, windowMinutes) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        requestCount: sql`case when ${isWindowOpen} then rate_limits.request_count else 0 end + excluded.request_count`,
        expiresAt: sql`case when ${isWindowOpen} then rate_limits.expires_at else excluded.expires_at end`,
      }),
    )
    .returning('requestCount')
    .executeTakeFirstOrThrow();
  if (requestCount > maxRequestCount) {
    throw new DomainError('rate_limited', `More than ${maxRequestCount} requests in ${windowMinutes} minutes`);
  }
}

export async function deleteExpiredRateLimits({ database, clock }: Dependencies): Promise<void> {
  await database.deleteFrom('rateLimits').where('expiresAt', '<=', clock.now()).execute();
}
