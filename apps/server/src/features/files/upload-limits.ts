import { DomainError, getErrorCode, limits, MINUTES_PER_DAY } from '@trade-service/domain';
import type { Dependencies } from '../../dependencies.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';

/** Counts an upload before it is decoded, which bounds a business's use of the processor. */
export function consumeUploadCount(dependencies: Dependencies, businessId: string): Promise<void> {
  return consumeDailyLimit(dependencies, { key: `uploads ${businessId}`, maxRequestCount: limits.dailyUploadCount });
}

/** Counts the bytes that are about to be stored, which bounds the growth of a business's files. */
export function consumeUploadBytes(dependencies: Dependencies, businessId: string, byteCount: number): Promise<void> {
  // In kilobytes, because the counter is a 32-bit integer that refused uploads also add to.
  return consumeDailyLimit(dependencies, {
    key: `upload kilobytes ${businessId}`,
    maxRequestCount: limits.dailyUploadBytes / 1000,
    weight: Math.ceil(byteCount / 1000),
  });
}

async function consumeDailyLimit(dependencies: Dependencies, limit: Omit<RateLimit, 'windowMinutes'>): Promise<void> {
  try {
    await consumeRateLimit(dependencies, { ...limit, windowMinutes: MINUTES_PER_DAY });
  } catch (error) {
    if (getErrorCode(error) !== 'rate_limited') throw error;
    const { dailyUploadCount, dailyUploadBytes } = limits;
    throw new DomainError(
      'upload_limit_reached',
      `Over ${dailyUploadCount} uploads or ${dailyUploadBytes} bytes a day`,
    );
  }
}
