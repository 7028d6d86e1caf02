import {
  DomainError,
  instantSchema,
  runMutation,
  type MutationResult,
  type PushedMutation,
  type PushResponse,
} from '@trade-service/domain';
import { sql } from 'kysely';
import type { Database } from '../database/database-schema.ts';
import { isDatabaseOutage } from '../database/is-database-outage.ts';
import type { Dependencies } from '../dependencies.ts';
import { assertMutationAllowed } from './enforce-subscription.ts';
import { writeBusiness } from './write-business.ts';

/** Processes mutations in order, each at most once. A rejection blocks nothing; an unexpected error ends the batch. */
export async function pushMutations(
  dependencies: Dependencies,
  businessId: string,
  mutations: PushedMutation[],
): Promise<PushResponse> {
  const results: MutationResult[] = [];
  for (const mutation of mutations) {
    try {
      results.push(await processMutation(dependencies, businessId, mutation));
    } catch (error) {
      // The phone counts a failedMutationId against that mutation, and an outage is not its fault.
      if (isDatabaseOutage(error)) throw error;
      dependencies.logger.error({ err: error, businessId, mutationName: mutation.name }, 'Mutation failed');
      return { results, failedMutationId: mutation.id };
    }
  }
  return { results, failedMutationId: null };
}

async function processMutation(
  dependencies: Dependencies,
  businessId: string,
  mutation: PushedMutation,
): Promise<MutationResult> {
  const { id, name, input, createdAt } = mutation;
  try {
    return await writeBusiness(dependencies, businessId, async (context, transaction) => {
      const result = { id, rejection: null };
      const earlierResult = await insertResult(transaction, businessId, result);
      if (earlierResult) return earlierResult;
      const phoneContext = { ...context, createdAt: correctPhoneTime(createdAt, context.createdAt) };
      await assertMutationAllowed(dependencies, phoneContext, mutation);
      await runMutation(phoneContext, name, input);
      return result;
    });
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    // The rollback removed the mutation's writes along with its result row.
    const result = { id, rejection: { code: error.code, message: toStorableText(error.message) } };
    return (await insertResult(dependencies.database, businessId, result)) ?? result;
  }
}

/** Stores `result` and returns null, unless the mutation already has a result, which it returns instead. */
async function insertResult(
  database: Database,
  businessId: string,
  result: MutationResult,
): Promise<MutationResult | null> {
  // This runs for every mutation, and a template is quicker to build than a chain of the query builder.
  const { numAffectedRows } = await sql`
    insert into mutation_results (business_id, id, rejection) values (${businessId}, ${result.id}, ${result.rejection})
    on conflict do nothing
  `.execute(database);
  if (numAffectedRows) return null;

  return database
    .selectFrom('mutationResults')
    .select(['id', 'rejection'])
    .where('businessId', '=', businessId)
    .where('id', '=', result.id)
    .executeTakeFirstOrThrow();
}

/** Replaces a time that only a wrong phone clock could give with the server's. */
function correctPhoneTime(createdAt: string, now: string): string {
  return createdAt <= now && instantSchema.safeParse(createdAt).success ? createdAt : now;
}

// A message can quote input, and jsonb refuses NUL and unpaired surrogates.
function toStorableText(message: string): string {
  return message.slice(0, 1000).replaceAll('\0', '').toWellFormed();
}
