import type { Dependencies } from '../../../apps/server/src/dependencies.ts';
import { startSubscription } from '../../../apps/server/src/features/subscription/start-subscription.ts';

/** Subscribes a business on the fake Stripe as its owner would, by submitting the checkout page. */
export async function subscribeFakeCustomer(dependencies: Dependencies, businessId: string): Promise<void> {
  const url = await startSubscription(dependencies, businessId, dependencies.publicUrl);
  const body = new URLSearchParams({ choice: 'subscribe' });
  await (await fetch(url, { method: 'POST', body, redirect: 'manual' })).arrayBuffer();
}
