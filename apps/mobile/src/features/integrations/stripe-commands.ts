import { onboardingResponseSchema } from '@trade-service/domain';
import type { Account } from '../../sync/account.ts';
import { runCommand } from '../../sync/run-command.ts';

/** Returns the address of Stripe's onboarding form for the business, whose account the first call creates. */
export async function startStripeOnboarding(account: Account): Promise<string> {
  await account.sync.flush();
  const { url } = await account.api.post('/api/stripe/connect', {}, onboardingResponseSchema);
  return url;
}

export function refreshStripeStatus(account: Account): Promise<void> {
  return runCommand(account, '/api/stripe/refresh');
}

export function disconnectStripe(account: Account): Promise<void> {
  return runCommand(account, '/api/stripe/disconnect');
}

export function addPaymentLink(account: Account, invoiceId: string): Promise<void> {
  return runCommand(account, `/api/invoices/${invoiceId}/payment-link`);
}
