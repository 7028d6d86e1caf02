import type { Cursor } from '@trade-service/domain';
import { isEqual } from 'es-toolkit';
import type { Dependencies } from '../dependencies.ts';
import { getLatestCursor } from './pull-changes.ts';

// Below the idle timeout of common proxies and mobile networks.
const POLL_TIMEOUT_MS = 25_000;

/** Resolves true as soon as the business may have changed since `cursor`, and false after the timeout. */
export async function waitForChanges(
  { database, changeListener }: Dependencies,
  businessId: string,
  cursor: Cursor,
): Promise<boolean> {
  const { promise, resolve } = Promise.withResolvers<boolean>();
  // Subscribing before the read leaves no gap in which a change could be missed.
  const unsubscribe = changeListener.subscribe(businessId, () => resolve(true));
  const timer = setTimeout(() => resolve(false), POLL_TIMEOUT_MS);
  try {
    if (!isEqual(await getLatestCursor(database, businessId), cursor)) return true;
    return await promise;
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}
