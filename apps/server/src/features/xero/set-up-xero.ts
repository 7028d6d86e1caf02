import { randomUUID } from 'node:crypto';
import {
  DomainError,
  type XeroAccountChoices,
  type XeroAccountsResponse,
  type XeroOrganisation,
  type XeroSettings,
  type XeroSetupRequest,
} from '@trade-service/domain';
import type { OrganisationKey } from '../../database/xero-tables.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getXeroGateway } from '../../services/optional-services.ts';
import { writeBusiness } from '../../sync/write-business.ts';
import { loadViewContext } from '../documents/load-document.ts';
import { queueRecords, restartScan } from './pending-records.ts';
import { deleteProblems, listProblems } from './save-report.ts';
import { assertAccountsExist, listAccountChoices, suggestSettings } from './suggest-settings.ts';
import { withAccessToken } from './xero-tokens.ts';

export function listOrganisations(dependencies: Dependencies, businessId: string): Promise<XeroOrganisation[]> {
  return withAccessToken(dependencies, businessId, getXeroGateway(dependencies).listOrganisations);
}

export async function loadAccounts(dependencies: Dependencies, key: OrganisationKey): Promise<XeroAccountsResponse> {
  const { choices } = await readOrganisation(dependencies, key);
  const { today } = await loadViewContext(dependencies, key.businessId);
  const state = await dependencies.database
    .selectFrom('xeroSyncStates')
    .select('settings')
    .where(({ and }) => and(key))
    .executeTakeFirst();
  const suggestedSettings = suggestSettings(choices, state?.settings ?? null, today);
  const shouldSendExpenses = suggestedSettings.expenses !== null && state?.settings.expenses !== null;
  return { choices, suggestedSettings, shouldSendExpenses };
}

/** Saves the organisation and settings, and makes a sync due. Records that are already in Xero keep their accounts. */
export async function saveSetup(
  dependencies: Dependencies,
  businessId: string,
  { organisationId, settings }: XeroSetupRequest,
): Promise<void> {
  const key = { businessId, organisationId };
  const { organisation, choices } = await readOrganisation(dependencies, key);
  assertAccountsExist(settings, choices);

  await writeBusiness(dependencies, businessId, async (context, transaction) => {
    const { store, createdAt } = context;
    const connection = await store.get('xeroConnections', businessId);
    const isSameOrganisation = connection.organisation?.id === organisationId;
    await store.update('xeroConnections', businessId, {
      status: 'active',
      organisation,
      settings,
      ...(!isSameOrganisation && { lastSyncedAt: null, waitingCounts: {}, delay: null, log: [] }),
    });
    await transaction
      .insertInto('xeroSyncStates')
      .values({ ...key, settings, startedAt: createdAt, nextSyncAt: createdAt })
      .onConflict((conflict) =>
        conflict.columns(['businessId', 'organisationId']).doUpdateSet({ settings, nextSyncAt: createdAt }),
      )
      .execute();

    if (isSameOrganisation && coversSameRecords(connection.settings, settings)) {
      await queueRecords(transaction, key, await listProblems(transaction, businessId));
    } else {
      await deleteProblems(context, transaction);
      await restartScan(transaction, key);
    }
  });
}

function coversSameRecords(previous: XeroSettings | null, { startDate, expenses }: XeroSettings): boolean {
  return previous?.startDate === startDate && (previous.expenses === null) === (expenses === null);
}

async function readOrganisation(
  dependencies: Dependencies,
  { businessId, organisationId }: OrganisationKey,
): Promise<{ organisation: XeroOrganisation; choices: XeroAccountChoices }> {
  const organisation = (await listOrganisations(dependencies, businessId)).find(({ id }) => id === organisationId);
  if (!organisation) throw new DomainError('xero_not_connected', `The consent does not cover ${organisationId}`);

  const ledger = getXeroGateway(dependencies).openLedger(organisationId, {
    authorize: (request) => withAccessToken(dependencies, businessId, request),
    withIdempotencySeed: (request) => request(randomUUID()),
  });
  const currency = await ledger.getBaseCurrency();
  if (currency !== 'AUD') throw new DomainError('xero_not_aud', `BaseCurrency is ${currency}; expected AUD`);
  return { organisation, choices: listAccountChoices(await ledger.listActiveAccounts()) };
}
