import {
  DomainError,
  insertStarterForms,
  pushRequestSchema,
  pushResponseSchema,
  runMutation,
  type PushedMutation,
} from '@trade-service/domain';
import { createTestContext } from '@trade-service/domain/testing';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { editArbitrary, makeRandomEdit } from '../../../../dev/testing/random-edits.ts';
import { test } from '../../../../dev/testing/server-test.ts';
import { TestOwner } from '../../../../dev/testing/test-owner.ts';
import { loseRequest, TestPhone } from '../../../../dev/testing/test-phone.ts';
import type { Fetch } from '../services/services.ts';

const SEED = Number(process.env.CONVERGENCE_SEED ?? 2027);
const RUN_COUNT = Number(process.env.CONVERGENCE_RUNS ?? 25);

const faultArbitrary = fc.constantFrom('none', 'none', 'loseRequest', 'loseResponse');
const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  action: fc.oneof(
    { weight: 12, arbitrary: fc.record({ type: fc.constant('edit'), edit: editArbitrary }) },
    {
      weight: 4,
      arbitrary: fc.record({ type: fc.constant('sync'), faults: fc.tuple(faultArbitrary, faultArbitrary) }),
    },
    { weight: 1, arbitrary: fc.record({ type: fc.constant('restart') }) },
  ),
});

test(
  'two phones with unreliable connections end equal to the server, with each edit applied once or reported',
  { timeout: RUN_COUNT * 12_000 },
  async ({ server }) => {
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 60, maxLength: 120 }), async (steps) => {
      const owner = await TestOwner.create(server);
      const model = await createTestContext({ business: await owner.store.get('businesses', owner.businessId) });
      await insertStarterForms(model, owner.businessId);
      const phones = [await TestPhone.create(owner), await TestPhone.create(owner)] as const;
      const appliedMutations = new Map<string, PushedMutation>();
      const fetches = createRecordingFetches(appliedMutations);
      const queuedIds = new Set<string>();

      for (const { phoneIndex, action } of steps) {
        const phone = phoneIndex === 0 ? phones[0] : phones[1];
        if (action.type === 'restart') await phone.restart();
        if (action.type === 'edit') await makeRandomEdit(phone, action.edit).catch(ignoreRefusal);
        for (const { id } of await phone.listOutbox()) queuedIds.add(id);
        if (action.type === 'sync') {
          phone.nextFetches = action.faults.map((fault) => fetches[fault]);
          await phone.sync().catch(ignoreRefusal);
        }
      }
      for (const phone of [...phones, ...phones]) {
        phone.nextFetches = [fetches.none, fetches.none];
        await phone.sync();
        phone.nextFetches = [];
      }

      const serverRows = await owner.getAllRows();
      expect(await phones[0].getAllRows()).toEqual(serverRows);
      expect(await phones[1].getAllRows()).toEqual(serverRows);

      // No edit is lost: each was applied, or is under Sync issues, and none is both.
      const issueIds = [...(await phones[0].listIssues()), ...(await phones[1].listIssues())].map(({ id }) => id);
      expect([...appliedMutations.keys(), ...issueIds].sort()).toEqual([...queuedIds].sort());

      // No edit is applied twice: running each once, in the server's order, gives the server's rows.
      for (const { name, input, createdAt } of appliedMutations.values()) {
        await runMutation(
          { ...model, business: await model.store.get('businesses', owner.businessId), createdAt },
          name,
          input,
        );
      }
      expect(maskTokens(model.store.getAllRows())).toEqual(maskTokens(serverRows));
      phones.forEach((phone) => phone.stop());
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
  },
);

/** Returns fetches that record what the server applied, in order, even when the phone never hears of it. */
function createRecordingFetches(
  appliedMutations: Map<string, PushedMutation>,
): Record<'none' | 'loseRequest' | 'loseResponse', Fetch> {
  const fetchAndRecord: Fetch = async (url, options) => {
    const response = await fetch(url, options);
    const responseText = await response.text();
    if (url.endsWith('/push') && typeof options.body === 'string') {
      const { mutations } = pushRequestSchema.parse(JSON.parse(options.body));
      const { results, failedMutationId } = pushResponseSchema.parse(JSON.parse(responseText));
      expect(failedMutationId).toBeNull();
      mutations
        .filter((_, index) => results[index]?.rejection === null)
        .forEach((mutation) => appliedMutations.set(mutation.id, mutation));
    }
    return new Response(responseText, { status: response.status });
  };
  return {
    none: fetchAndRecord,
    loseRequest,
    loseResponse: (url, options) => fetchAndRecord(url, options).then(() => loseRequest(url, options)),
  };
}

function ignoreRefusal(error: unknown): void {
  if (!(error instanceof DomainError)) throw error;
}

// Tokens are random, so the model's differ from the server's.
function maskTokens(rows: object): unknown {
  return JSON.parse(JSON.stringify(rows, (key, value: unknown) => (key.endsWith('Token') ? Boolean(value) : value)));
}
