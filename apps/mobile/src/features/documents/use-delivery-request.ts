import { noop } from 'es-toolkit/function';
import { useState } from 'react';
import { useAccount } from '../../sync/account-context.ts';

type RequestDelivery = <Outcome>(
  requestKey: unknown,
  post: (deliveryId: string) => Promise<Outcome>,
) => Promise<{ deliveryId: string; outcome: Outcome }>;

/**
 * Returns a function that posts a send under a delivery id, and then pulls what it changed.
 * A request that got no answer may have been delivered, so a repeat with the same `requestKey` reuses its id.
 */
export function useDeliveryRequest(): RequestDelivery {
  const { createId, sync } = useAccount();
  const [unansweredIds] = useState(() => new Map<string, string>());

  return async (requestKey, post) => {
    const key = JSON.stringify(requestKey);
    const deliveryId = unansweredIds.get(key) ?? createId();
    unansweredIds.set(key, deliveryId);
    const outcome = await post(deliveryId);
    unansweredIds.delete(key);
    // The outcome is already known; if this pull fails, a background retry brings the rows.
    await sync.flush().catch(noop);
    return { deliveryId, outcome };
  };
}
