import { onboardingResponseSchema } from '@trade-service/domain';
import type { Account } from '../../sync/account.ts';
import { runCommand } from '../../sync/run-command.ts';

/** Returns the URL of the page on which the owner finishes connecting. The first call creates the Stripe account. */
export async function startStripeOnboarding(account: Account): Promise<string> {
  await account.sync.flush();
  const { url } = await account.api.post('/api/stripe/connect', {}, onboardingResponseSchema);
  return url;
}

export function refreshStripeStatus(account: Account): Promise<void> {
  return runCommand(account, '/api/stripe/refresh');
}

export function disconnectStripe(account: Account, options: { shouldKeepAccount: boolean }): Promise<void> {
  return runCommand(account, '/api/stripe/disconnect', options);
}

export function addPaymentLink(account: Account, invoiceId: string): Promise<void> {
  return runCommand(account, `/api/invoices/${invoiceId}/payment-link`);
}
