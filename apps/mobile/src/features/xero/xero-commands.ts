import {
  onboardingResponseSchema,
  xeroAccountsResponseSchema,
  xeroOrganisationsResponseSchema,
  type XeroAccountsResponse,
  type XeroOrganisation,
  type XeroResolveRequest,
  type XeroSetupRequest,
} from '@trade-service/domain';
import type { Account } from '../../sync/account.ts';
import { runCommand } from '../../sync/run-command.ts';

/** Returns the address of Xero's consent page. */
export async function startXeroConsent({ sync, api }: Account): Promise<string> {
  await sync.flush();
  return (await api.post('/api/xero/connect', {}, onboardingResponseSchema)).url;
}

export async function fetchXeroOrganisations({ sync, api }: Account): Promise<XeroOrganisation[]> {
  await sync.flush();
  return (await api.post('/api/xero/organisations', {}, xeroOrganisationsResponseSchema)).organisations;
}

export function fetchXeroAccounts({ api }: Account, organisationId: string): Promise<XeroAccountsResponse> {
  return api.post('/api/xero/accounts', { organisationId }, xeroAccountsResponseSchema);
}

export function saveXeroSetup(account: Account, request: XeroSetupRequest): Promise<void> {
  return runCommand(account, '/api/xero/setup', request);
}

/** Also retries every problem. */
export function syncXero(account: Account): Promise<void> {
  return runCommand(account, '/api/xero/sync');
}

export function resolveXeroProblem(account: Account, request: XeroResolveRequest): Promise<void> {
  return runCommand(account, '/api/xero/resolve', request);
}

export function disconnectXero(account: Account): Promise<void> {
  return runCommand(account, '/api/xero/disconnect');
}
