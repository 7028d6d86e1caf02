import type { Dependencies } from '../../../apps/server/src/dependencies.ts';
import { startOnboarding } from '../../../apps/server/src/features/card-payments/stripe-connection.ts';

/** Connects a business to the fake Stripe as its owner would, by submitting the onboarding form. */
export async function connectFakeAccount(
  dependencies: Dependencies,
  businessId: string,
  choice: 'active' | 'pending' = 'active',
): Promise<void> {
  const url = await startOnboarding(dependencies, businessId);
  await (await fetch(url, { method: 'POST', body: new URLSearchParams({ choice }) })).arrayBuffer();
}
