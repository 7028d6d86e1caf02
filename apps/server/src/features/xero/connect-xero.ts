import { hash } from 'node:crypto';
import { addMinutes, DomainError } from '@trade-service/domain';
import type { Dependencies } from '../../dependencies.ts';
import { getXeroGateway } from '../../services/optional-services.ts';
import { createPublicToken, writeBusiness } from '../../sync/write-business.ts';
import { deleteProblems } from './save-report.ts';
import { saveTokens } from './xero-tokens.ts';

export const XERO_CALLBACK_PATH = '/xero/callback';

const CONSENT_MINUTES = 30;

/** Returns the address of Xero's consent page. Its `state` replaces any that the business was given before. */
export async function startConsent(dependencies: Dependencies, businessId: string): Promise<string> {
  const { database, clock, publicUrl } = dependencies;
  const gateway = getXeroGateway(dependencies);
  const state = createPublicToken();
  const fields = { stateHash: hash('sha256', state), expiresAt: addMinutes(clock.now(), CONSENT_MINUTES) };
  await database
    .insertInto('xeroAuthorizations')
    .values({ ...fields, businessId })
    .onConflict((conflict) => conflict.column('businessId').doUpdateSet(fields))
    .execute();
  return gateway.getConsentUrl({ state, redirectUrl: publicUrl + XERO_CALLBACK_PATH });
}

/** Deletes `state`, and returns the id of the business that it was issued to. */
export async function consumeState({ database, clock }: Dependencies, state: string): Promise<string> {
  const { businessId } = await database
    .deleteFrom('xeroAuthorizations')
    .where('stateHash', '=', hash('sha256', state))
    .where('expiresAt', '>', clock.now())
    .returning('businessId')
    .executeTakeFirstOrThrow(() => new DomainError('not_found', 'No unexpired consent has this state'));
  return businessId;
}

/** Stores the tokens for `code`. Syncing resumes if they cover the organisation that was set up, and otherwise waits. */
export async function completeConsent(
  dependencies: Dependencies,
  businessId: string,
  code: string,
): Promise<'active' | 'setup'> {
  const gateway = getXeroGateway(dependencies);
  const tokens = await gateway.exchangeCode({ code, redirectUrl: dependencies.publicUrl + XERO_CALLBACK_PATH });
  const organisations = await gateway.listOrganisations(tokens.accessToken);
  await saveTokens(dependencies, businessId, tokens);

  return writeBusiness(dependencies, businessId, async (context, transaction) => {
    const { store, createdAt } = context;
    const connection = await store.find('xeroConnections', businessId);
    const organisation = organisations.find(({ id }) => id === connection?.organisation?.id);
    if (organisation) {
      await store.update('xeroConnections', businessId, { status: 'active', organisation });
      await transaction
        .updateTable('xeroSyncStates')
        .set({ nextSyncAt: createdAt })
        .where(({ and }) => and({ businessId, organisationId: organisation.id }))
        .execute();
      return 'active';
    }

    const fields = {
      status: 'setup' as const,
      organisation: null,
      settings: null,
      lastSyncedAt: null,
      waitingCounts: {},
      delay: null,
      log: [],
    };
    await deleteProblems(context, transaction);
    if (connection) await store.update('xeroConnections', businessId, fields);
    else await store.insert('xeroConnections', { ...fields, id: businessId });
    return 'setup';
  });
}
