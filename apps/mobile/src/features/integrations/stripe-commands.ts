import { emptyResponseSchema, onboardingResponseSchema } from '@trade-service/domain';
import { noop } from 'es-toolkit/function';
import type { Account } from '../../sync/account.ts';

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

async function runCommand({ sync, api }: Account, path: string): Promise<void> {
  await sync.flush();
  await api.post(path, {}, emptyResponseSchema);
  // The command has succeeded; if this pull fails, a background retry brings the rows.
  await sync.flush().catch(noop);
}
